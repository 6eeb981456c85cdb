import { act, screen } from '@testing-library/react-native';

import { createDrawbarFrame, createOpeningFrame } from '../../../../dev/harness/frames';
import { setDatabaseReadOnly } from '../../../../dev/harness/phoneDatabase';
import { makeSensorsStale } from '../../../__tests__/makeSensorsStale';
import {
  advanceClock,
  openTab,
  pressButton,
  pressElement,
  renderOverview,
} from '../../../__tests__/renderApp';
import { MINUTE_MS } from '../../../domain/time';
import { darkPalette } from '../../../theme/palettes';

const getTile = () => screen.getByRole('button', { name: /^Doors & windows,/ });
const getRow = (name) => screen.getByRole('radio', { name: new RegExp(`^${name},`) });
const getGuardSwitch = () => screen.getByRole('switch', { name: 'Guard mode' });
const getAlertsSwitch = () => screen.getByRole('switch', { name: 'Alerts for this sensor' });

async function renderGuardedOverview() {
  const vehicle = await renderOverview();
  await pressElement(getGuardSwitch());
  return vehicle;
}

async function renderDetail() {
  const vehicle = await renderOverview();
  await pressElement(getTile());
  return vehicle;
}

describe('tile', () => {
  it('counts an unguarded opening and raises no alert', async () => {
    const { sendFrame, getNotifications } = await renderOverview();

    await sendFrame(createOpeningFrame('open'));

    expect(getTile()).toHaveAccessibleName('Doors & windows, 1 open');
    expect(getNotifications()).toEqual([]);
    await openTab('Alerts');
    expect(screen.getByText('No alerts')).toBeOnTheScreen();
  });

  it('turns red when a guarded door opens', async () => {
    const { sendFrame } = await renderGuardedOverview();

    await sendFrame(createOpeningFrame('open'));

    expect(getTile()).toHaveStyle({ backgroundColor: darkPalette.criticalSurface });
  });

  it.each([
    [[], 'all closed'],
    [['window-rear'], '2 of 3 closed, Rear window last seen 09:00'],
    [['window-rear', 'door-entry'], '1 of 3 closed, 2 sensors last seen 09:00'],
  ])('with %j stale, reads "%s"', async (sensorIds, expectedText) => {
    const { hub } = await renderOverview();

    await makeSensorsStale(hub, ...sensorIds);

    expect(getTile()).toHaveAccessibleName(`Doors & windows, ${expectedText}`);
  });
});

describe('guard mode', () => {
  it('notifies and lists one alert for a door that opens twice in 15 minutes', async () => {
    const { sendFrame, getNotifications } = await renderGuardedOverview();

    await sendFrame(createOpeningFrame('open'));
    await sendFrame(createOpeningFrame('closed'));
    await advanceClock(14 * MINUTE_MS);
    await sendFrame(createOpeningFrame('open'));

    expect(getNotifications()).toMatchObject([{ title: 'Willow: Entry door opened' }]);
    await openTab('Alerts');
    expect(screen.getAllByText('Entry door opened')).toHaveLength(1);
  });

  it('shows that it is armed', async () => {
    await renderGuardedOverview();

    expect(getGuardSwitch()).toBeChecked();
    expect(screen.getByText('Guard on')).toBeOnTheScreen();
  });

  it.each([
    ['the hub is not connected', ({ hub }) => hub.stop()],
    [
      'door and window alerts are off in Settings',
      ({ phone }) => phone.services.settings.setAlertToggle('openingWhileGuarded', false),
    ],
    [
      'notifications are off',
      ({ phone }) => phone.services.stores.device.setState({ notificationPermission: 'blocked' }),
    ],
  ])('turns amber and says that %s', async (reason, blockAlerts) => {
    const vehicle = await renderGuardedOverview();

    await act(async () => blockAlerts(vehicle));

    expect(getGuardSwitch()).toHaveStyle({ backgroundColor: darkPalette.warningSurface });
    expect(screen.getByText(`Cannot alert you: ${reason}`)).toBeOnTheScreen();
  });

  it('leads to Settings when a setting keeps it from alerting', async () => {
    const { phone } = await renderGuardedOverview();
    await act(async () => phone.services.settings.setAlertToggle('openingWhileGuarded', false));

    await pressButton(/Guard mode is not armed/);

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });

  it.each([
    [false, 0],
    [true, 1],
  ])('without openings and with guardMode %s, shows %d switches', async (isOn, expectedCount) => {
    const { sendFrame, setGuardMode } = await renderOverview({ hubMode: 'scripted' });
    await sendFrame(createDrawbarFrame(78));

    await act(async () => setGuardMode(isOn));

    expect(screen.queryAllByRole('switch')).toHaveLength(expectedCount);
  });
});

describe('detail', () => {
  it('starts on the opening that is open', async () => {
    const { sendFrame } = await renderOverview();
    await sendFrame(createOpeningFrame('open', 'window-rear'));

    await pressElement(getTile());

    expect(getRow('Rear window')).toBeChecked();
  });

  it('shows the time of a change at once', async () => {
    const { sendFrame } = await renderDetail();
    await advanceClock(MINUTE_MS);

    await sendFrame(createOpeningFrame('open'));
    await advanceClock(0);

    expect(getRow('Entry door')).toHaveTextContent(/Open since 09:01/);
  });

  it('does not claim to know when a state began before the first reading', async () => {
    await renderDetail();

    expect(getRow('Entry door')).toHaveTextContent(/Seen closed since 09:00/);
  });

  it('opens the readings of the selected opening', async () => {
    await renderDetail();

    await pressElement(getRow('Front window'));
    await pressButton('All readings');

    expect(screen.getByText('Willow · Front window')).toBeOnTheScreen();
  });

  it('turns off the alerts of the selected opening only', async () => {
    const { sendFrame, getAlerts } = await renderDetail();
    await pressElement(getGuardSwitch());
    await pressElement(getRow('Front window'));

    await pressElement(getAlertsSwitch());
    await sendFrame(createOpeningFrame('open', 'window-front'));
    await sendFrame(createOpeningFrame('open', 'door-entry'));
    await advanceClock(0);

    expect(getAlerts()).toMatchObject([{ sensorId: 'door-entry' }]);
    expect(getRow('Front window')).toHaveTextContent(/alerts off/);
  });

  it('keeps alerts on, and says so, when the change cannot be saved', async () => {
    const { phone } = await renderDetail();
    await setDatabaseReadOnly(phone, true);

    await pressElement(getAlertsSwitch());

    expect(getAlertsSwitch()).toBeChecked();
    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
  });

  it('removes a stale opening and keeps the others', async () => {
    const { hub } = await renderOverview();
    await makeSensorsStale(hub, 'window-rear');
    await pressElement(getTile());

    await pressButton('Remove sensor');
    await pressButton('Remove');

    expect(getTile()).toHaveAccessibleName('Doors & windows, all closed');
  });
});
