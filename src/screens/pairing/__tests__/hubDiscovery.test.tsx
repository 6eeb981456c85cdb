import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { CARAVAN_HUB, SIMULATED_HUBS } from '../../../../dev/simulator/simulatedHubs';
import {
  advanceClock,
  pressButton,
  pressButtonTwice,
  renderVehicleList,
} from '../../../__tests__/renderApp';
import { getPermissionName } from '../getPermissionName';
import { renderPermissionStep } from './pairingDriver';

const listHubNames = () => screen.getAllByText(/^Hub \w+$/).map((text) => text.props.children);

/** Starts a scan, and returns a function that gives the number of running scans. */
async function renderCountedScan() {
  const { phone, hubTransport } = await renderPermissionStep();
  const { startScan } = hubTransport;
  let scanCount = 0;
  hubTransport.startScan = (listener) => {
    const stopScan = startScan(listener);
    scanCount += 1;
    return () => {
      scanCount -= 1;
      stopScan();
    };
  };
  await pressButton('Continue');
  return { phone, getScanCount: () => scanCount };
}

afterEach(() => jest.restoreAllMocks());

describe('permission', () => {
  it('names the compatible vehicles before it uses Bluetooth', async () => {
    const { phone } = await renderPermissionStep();

    expect(screen.getAllByText(/from model year 2024/)).toHaveLength(2);
    expect(phone.services.stores.device.getState().bluetoothState).toBe('unknown');
  });

  it('asks once on a double tap', async () => {
    const { hubTransport } = await renderPermissionStep();
    const requestPermission = jest.spyOn(hubTransport, 'requestPermission');

    await pressButtonTwice('Continue');

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  it('explains a denial and links to the system settings', async () => {
    const { phone } = await renderPermissionStep({ radio: { permission: 'blocked' } });
    await pressButton('Continue');

    await pressButton('Open settings');

    expect(screen.getByText(/cannot find your hub/)).toBeOnTheScreen();
    expect(phone.dependencies.deviceControls.counts.openedSettings).toBe(1);
  });

  it.each([
    ['denied', 1],
    ['blocked', 0],
  ])('after the answer "%s" offers %d retry button', async (permission, expectedCount) => {
    await renderPermissionStep({ radio: { permission } });

    await pressButton('Continue');

    expect(screen.queryAllByRole('button', { name: 'Try again' })).toHaveLength(expectedCount);
  });

  it('continues once the permission is granted in the system settings', async () => {
    const { setRadioState } = await renderPermissionStep({ radio: { permission: 'blocked' } });
    await pressButton('Continue');

    await setRadioState({ permission: 'granted' });

    expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen();
  });

  it.each([
    ['ios', '17.0', 'bluetooth'],
    ['android', 30, 'location'],
    ['android', 31, 'nearbyDevices'],
  ])('on %s %s is named %s', (system, version, expectedName) => {
    jest.replaceProperty(Platform, 'OS', system);
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

    expect(getPermissionName()).toBe(expectedName);
  });
});

describe('hub list', () => {
  it('shows the name and signal strength of each hub', async () => {
    await renderPermissionStep();

    await pressButton('Continue');

    expect(listHubNames()).toEqual(['Hub 4F2A', 'Hub 91C7', 'Hub 0B33']);
    expect(screen.getByRole('button', { name: 'Hub 4F2A' })).toHaveTextContent(
      /Strong signal · -52 dBm/,
    );
  });

  it('appends a hub that appears later, although its signal is the strongest', async () => {
    const { getHub } = await renderPermissionStep();
    getHub(CARAVAN_HUB).stop();
    await pressButton('Continue');

    getHub(CARAVAN_HUB).start();
    await advanceClock(2000);

    expect(listHubNames()).toEqual(['Hub 91C7', 'Hub 0B33', 'Hub 4F2A']);
  });

  it('marks a paired hub and disables it', async () => {
    await renderVehicleList();
    await pressButton('Add vehicle');

    await pressButton('Continue');

    const row = screen.getByRole('button', { name: 'Hub 4F2A' });
    expect(row).toHaveTextContent(/Already paired as Willow/);
    expect(row).toBeDisabled();
  });
});

describe('scan', () => {
  it.each([
    [{ power: 'off' }, 'Bluetooth is off'],
    [{ power: 'unsupported' }, 'This phone has no Bluetooth LE'],
    [{ scanFailure: 'locationServicesOff' }, 'Location is off'],
    [{ scanFailure: 'scanFailed' }, 'The search did not work'],
  ])('with the radio state %j says "%s"', async (radio, expectedText) => {
    await renderPermissionStep({ radio });

    await pressButton('Continue');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('starts when Bluetooth is turned on', async () => {
    const { setRadioState } = await renderPermissionStep({ radio: { power: 'off' } });
    await pressButton('Continue');

    await setRadioState({ power: 'on' });

    expect(listHubNames()).toHaveLength(3);
  });

  it('reports that no hub was found after 15 seconds', async () => {
    const { getHub } = await renderPermissionStep();
    for (const definition of SIMULATED_HUBS) getHub(definition).stop();
    await pressButton('Continue');

    await advanceClock(15_000);

    expect(screen.getByText('No hub found')).toBeOnTheScreen();
  });

  it('restarts on request after a failure', async () => {
    const { setRadioState } = await renderPermissionStep({ radio: { scanFailure: 'scanFailed' } });
    await pressButton('Continue');
    await setRadioState({ scanFailure: null });

    await pressButton('Search again');

    expect(listHubNames()).toHaveLength(3);
  });

  it.each(['Hub 4F2A', 'Back'])('stops after a press on "%s"', async (buttonName) => {
    const { getScanCount } = await renderCountedScan();

    await pressButton(buttonName);

    expect(getScanCount()).toBe(0);
  });

  it('stops in the background', async () => {
    const { phone, getScanCount } = await renderCountedScan();

    await act(async () => phone.dependencies.appLifecycle.setForeground(false));

    expect(getScanCount()).toBe(0);
  });

  it('resumes on returning from the form', async () => {
    const { getScanCount } = await renderCountedScan();
    await pressButton('Hub 4F2A');

    await pressButton('Back');

    expect(getScanCount()).toBe(1);
  });
});
