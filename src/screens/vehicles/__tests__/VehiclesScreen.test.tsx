import { act, screen } from '@testing-library/react-native';

import {
  createDrawbarFrame,
  createGasLeakFrame,
  createValueFrame,
} from '../../../../dev/harness/frames';
import { SENSORLESS_HUB } from '../../../../dev/simulator/simulatedHubs';
import { makeSensorsStale } from '../../../__tests__/makeSensorsStale';
import {
  advanceClock,
  createPhone,
  fillField,
  pressButton,
  pressButtonTwice,
  renderApp,
  renderVehicleList,
} from '../../../__tests__/renderApp';
import { MINUTE_MS } from '../../../domain/time';

const getCard = () => screen.getByRole('button', { name: /^Willow/ });

it('shows the empty state and the Add button on a fresh install', async () => {
  const { phone } = await createPhone();
  await phone.signIn();

  await renderApp(phone);

  expect(screen.getByText("No vehicle yet – add your vehicle's sensor hub")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add vehicle' })).toBeOnTheScreen();
});

it('shows a banner while Bluetooth is off', async () => {
  const { phone } = await renderVehicleList();

  await act(async () => phone.dependencies.hubTransport.radio.setState({ power: 'off' }));

  expect(screen.getByText('Turn on Bluetooth to see live values')).toBeOnTheScreen();
});

describe('a card', () => {
  it('reads as one phrase', async () => {
    await renderVehicleList();

    expect(getCard()).toHaveAccessibleName(
      'Willow, Caravan, All readings normal, Connected, Updated just now',
    );
  });

  it('counts new alerts', async () => {
    const { sendFrame } = await renderVehicleList();

    await sendFrame(createDrawbarFrame(108));
    await sendFrame(createValueFrame('freshTank', 15));

    expect(getCard()).toHaveTextContent(/2 new alerts/);
  });

  it.each([
    [15, /Critical: Drawbar load/],
    [5, /Critical: 2 sensors/],
  ])(
    'shows the worst status after acknowledgement, with water at %d %%',
    async (percent, expectedText) => {
      const { sendFrame, acknowledgeAlerts } = await renderVehicleList();
      await sendFrame(createDrawbarFrame(108));
      await sendFrame(createValueFrame('freshTank', percent));

      await act(async () => acknowledgeAlerts());

      expect(getCard()).toHaveTextContent(expectedText);
    },
  );

  it('says that a hub without sensors has no readings', async () => {
    await renderVehicleList({ definition: SENSORLESS_HUB });

    expect(getCard()).toHaveAccessibleName(/No readings yet, Connected, No update yet$/);
  });

  it('does not present the readings of a disconnected hub as current', async () => {
    const { hub } = await renderVehicleList();

    await act(async () => hub.stop());

    expect(getCard()).toHaveAccessibleName(/Last readings normal, Not connected/);
  });

  it('shows stale readings as out of date, with the time of the last update', async () => {
    const { hub } = await renderVehicleList();
    await act(async () => hub.stop());

    await advanceClock(11 * MINUTE_MS);

    expect(getCard()).toHaveAccessibleName(/Readings out of date, Not connected, Updated 09:00$/);
  });

  it('counts a stale sensor among live ones', async () => {
    const { hub } = await renderVehicleList();

    await makeSensorsStale(hub, 'gasLeak');

    expect(getCard()).toHaveTextContent(/1 reading out of date/);
  });

  it('keeps a stale gas leak critical', async () => {
    const { sendFrame, acknowledgeAlerts } = await renderVehicleList();
    await sendFrame(createGasLeakFrame('leak'));
    await act(async () => acknowledgeAlerts());

    await advanceClock(11 * MINUTE_MS);

    expect(getCard()).toHaveTextContent(/Critical: Gas leak/);
  });
});

describe('a vehicle whose stored code is refused', () => {
  const NOTICE_NAME = /^Re-enter the code for Willow/;

  async function renderCodeForm() {
    const { hub } = await renderVehicleList();
    hub.store.setState({ pairingCode: '654321' });
    await act(async () => hub.stop());
    hub.start();
    await advanceClock(MINUTE_MS);
    await pressButton(NOTICE_NAME);
    return hub;
  }

  it('connects with the new code', async () => {
    await renderCodeForm();
    fillField('Pairing code', '654321');

    await pressButton('Pair');

    expect(getCard()).toHaveTextContent(/Connected/);
    expect(screen.queryByText(NOTICE_NAME)).toBeNull();
  });

  it('stays on the form after another wrong code', async () => {
    await renderCodeForm();
    fillField('Pairing code', '111111');

    await pressButton('Pair');

    expect(screen.getByText('Code not accepted')).toBeOnTheScreen();
  });

  it('uses one attempt on a double tap', async () => {
    const hub = await renderCodeForm();
    const authenticate = jest.spyOn(hub, 'authenticate');
    fillField('Pairing code', '111111');

    await pressButtonTwice('Pair');

    expect(authenticate).toHaveBeenCalledTimes(1);
  });
});
