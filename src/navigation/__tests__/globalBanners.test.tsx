import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createGasLeakFrame } from '../../../dev/harness/frames';
import { setDatabaseReadOnly } from '../../../dev/harness/phoneDatabase';
import { MOTORHOME_HUB } from '../../../dev/simulator/simulatedHubs';
import {
  advanceClock,
  openTab,
  pressButton,
  renderOverview,
  renderVehicleList,
} from '../../__tests__/renderApp';

const queryGasBanner = (nickname) => screen.queryByText(`Gas leak in ${nickname}`);
const queryStorageBanner = () => screen.queryByText('Cannot save to this phone');

describe('a gas leak in a second vehicle', () => {
  async function renderLeakingVehicleList() {
    const { phone, getHub } = await renderVehicleList();
    const hub = getHub(MOTORHOME_HUB);
    await act(() => phone.pairHub(hub, 'Blue Van', 'motorhome'));
    await act(async () => hub.sendFrame(createGasLeakFrame('leak')));
  }

  it.each([
    ['the vehicle list', []],
    ['Add vehicle', ['Add vehicle']],
    ['Settings', ['Settings']],
    ['its own overview', [/^Blue Van/]],
    ["the first vehicle's limits editor", [/^Willow/, /^Drawbar load,/, 'Edit limits']],
    ["the first vehicle's readings", [/^Willow/, /^Drawbar load,/, 'All readings']],
    ['the measuring guide', [/^Willow/, /^Drawbar load,/, 'How to measure']],
  ])('shows its banner on %s', async (_screenName, buttonNames) => {
    await renderLeakingVehicleList();

    for (const buttonName of buttonNames) await pressButton(buttonName);

    expect(queryGasBanner('Blue Van')).toBeOnTheScreen();
  });

  it.each(['Overview', 'Level', 'Alerts', 'Settings'])(
    "shows its banner on the first vehicle's %s tab",
    async (tabName) => {
      await renderLeakingVehicleList();
      await pressButton(/^Willow/);

      await openTab(tabName);

      expect(queryGasBanner('Blue Van')).toBeOnTheScreen();
    },
  );

  it.each([
    'Drawbar load',
    'Fresh water',
    'Gas leak',
    'Battery',
    'Tyres',
    'Interior',
    'Doors & windows',
  ])("shows its banner on the first vehicle's %s detail", async (tileName) => {
    await renderLeakingVehicleList();
    await pressButton(/^Willow/);

    await pressButton(new RegExp(`^${tileName},`));

    expect(queryGasBanner('Blue Van')).toBeOnTheScreen();
  });

  it("shows its banner on the first vehicle's dimensions editor", async () => {
    await renderLeakingVehicleList();
    await pressButton(/^Willow/);
    await openTab('Level');

    await pressButton('Edit dimensions');

    expect(queryGasBanner('Blue Van')).toBeOnTheScreen();
  });
});

it('keeps the gas banner after the alert is acknowledged', async () => {
  const { sendFrame } = await renderOverview();
  await sendFrame(createGasLeakFrame('leak'));
  await openTab('Alerts');

  await pressButton(/^Gas leak detected/);

  expect(queryGasBanner('Willow')).toBeOnTheScreen();
});

it('removes the gas banner once the sensor reports no leak', async () => {
  const { sendFrame } = await renderVehicleList();
  await sendFrame(createGasLeakFrame('leak'));

  await sendFrame(createGasLeakFrame('ok'));

  expect(queryGasBanner('Willow')).not.toBeOnTheScreen();
});

it('announces a gas leak once to a screen reader while several screens are mounted', async () => {
  const { sendFrame } = await renderOverview();
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  await sendFrame(createGasLeakFrame('leak'));

  expect(announce.mock.calls).toEqual([
    [expect.stringMatching(/^Gas leak in Willow\. Get everyone out/)],
  ]);
});

describe('a gas leak while database writes fail', () => {
  async function renderFailedWrite() {
    const vehicle = await renderOverview();
    await setDatabaseReadOnly(vehicle.phone, true);
    await vehicle.sendFrame(createGasLeakFrame('leak'));
    await openTab('Alerts');
    return vehicle;
  }

  it('shows the storage banner beside the gas banner', async () => {
    await renderFailedWrite();

    expect(queryStorageBanner()).toBeOnTheScreen();
    expect(queryGasBanner('Willow')).toBeOnTheScreen();
  });

  it('still sounds and lists the alarm', async () => {
    const { getNotifications } = await renderFailedWrite();

    expect(getNotifications()).toMatchObject([{ severity: 'critical', isSilent: false }]);
    expect(screen.getByRole('button', { name: /^Gas leak detected/ })).toBeOnTheScreen();
  });

  it('removes the storage banner once writes succeed again', async () => {
    const { phone, sendFrame } = await renderFailedWrite();
    await setDatabaseReadOnly(phone, false);

    await sendFrame(createGasLeakFrame('ok'));
    await advanceClock(0);

    expect(queryStorageBanner()).not.toBeOnTheScreen();
  });
});
