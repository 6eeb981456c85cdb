import { Platform } from 'react-native';

import { createNativeError, HUB_ID, PROFILE } from './fakeBleModule';
import { advanceClock, BleErrorCode, flushPromises, setUpTransport } from './setUpTransport';

const LOW_LATENCY_SCAN_MODE = 2;

function startScan(transport) {
  const listener = { onHub: jest.fn(), onFailure: jest.fn() };
  return { ...listener, stopScan: transport.startScan(listener) };
}

it('scans for the hub service with repeated, low-latency results', () => {
  const { nativeModule, transport } = setUpTransport();

  startScan(transport);

  expect(nativeModule.startDeviceScan).toHaveBeenCalledWith([PROFILE.serviceUuid], {
    allowDuplicates: true,
    scanMode: LOW_LATENCY_SCAN_MODE,
  });
});

it.each([
  [{ localName: 'Hub 4F2A', name: 'Cached', rssi: -60 }, 'Hub 4F2A', -60],
  [{ name: 'Cached' }, 'Cached', null],
  [{}, null, null],
])('reports the advertisement %j with the name %j', (advertisement, name, rssi) => {
  const { hub, transport } = setUpTransport();
  const { onHub } = startScan(transport);

  hub.sendAdvertisement(advertisement);

  expect(onHub.mock.calls).toEqual([[{ id: HUB_ID, name, rssi }]]);
});

it('shares one native scan until the last listener stops', async () => {
  const { radio, transport } = setUpTransport();
  const scans = [startScan(transport), startScan(transport)];
  await advanceClock(60_000);

  const activeScanCounts = scans.map(({ stopScan }) => {
    stopScan();
    return radio.activeScanCount;
  });

  expect(activeScanCounts).toEqual([1, 0]);
});

it.each([
  [6_999, 1],
  [7_000, 2],
])('%i ms after an immediate restart, has started %i native scans', async (elapsedMs, count) => {
  const { nativeModule, transport } = setUpTransport();
  startScan(transport).stopScan();

  startScan(transport);
  await advanceClock(elapsedMs);

  expect(nativeModule.startDeviceScan).toHaveBeenCalledTimes(count);
});

it('never starts a delayed scan that was stopped', async () => {
  const { nativeModule, transport } = setUpTransport();
  startScan(transport).stopScan();

  startScan(transport).stopScan();
  await advanceClock(60_000);

  expect(nativeModule.startDeviceScan).toHaveBeenCalledTimes(1);
});

it.each([
  [BleErrorCode.LocationServicesDisabled, 'locationServicesOff'],
  [BleErrorCode.ScanStartFailed, 'scanFailed'],
])('ends the scan on errorCode %i with %s', (errorCode, failure) => {
  const { hub, radio, transport } = setUpTransport();
  const { onHub, onFailure } = startScan(transport);

  radio.failScan(errorCode);
  hub.sendAdvertisement();

  expect(onFailure.mock.calls).toEqual([[failure]]);
  expect(onHub).not.toHaveBeenCalled();
});

it('reports a scan start that rejects', async () => {
  const { nativeModule, transport } = setUpTransport();
  nativeModule.startDeviceScan.mockRejectedValue(createNativeError(BleErrorCode.ScanStartFailed));

  const { onFailure } = startScan(transport);
  await flushPromises();

  expect(onFailure.mock.calls).toEqual([['scanFailed']]);
});

describe('rediscovery', () => {
  const isAndroid = Platform.OS === 'android';

  it('scans briefly after a failed connect, on Android only', async () => {
    const { hub, radio, nativeModule, startAttempt } = setUpTransport();
    hub.isInRange = false;

    startAttempt();
    await advanceClock(20_000);

    expect(nativeModule.startDeviceScan).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
    expect(radio.activeScanCount).toBe(0);
  });

  it('does not scan after an aborted attempt', async () => {
    const { nativeModule, startAttempt } = setUpTransport();

    startAttempt().abort();
    await flushPromises();

    expect(nativeModule.startDeviceScan).not.toHaveBeenCalled();
  });

  it('scans between power-on and a pending connect, on Android only', async () => {
    const { hub, radio, transport, runAttempt } = setUpTransport();
    transport.watchState(jest.fn());
    radio.setState('PoweredOff');

    radio.setState('PoweredOn');
    await runAttempt({ mode: 'pending' });
    const initialState = { isScanning: radio.activeScanCount > 0, isConnected: hub.isConnected };
    await advanceClock(10_000);

    expect(initialState).toEqual({ isScanning: isAndroid, isConnected: !isAndroid });
    expect(hub.isConnected).toBe(true);
  });

  it('leaves a pairing scan running', async () => {
    const { hub, radio, transport, startAttempt } = setUpTransport();
    hub.isInRange = false;
    startScan(transport);

    startAttempt();
    await advanceClock(60_000);

    expect(radio.activeScanCount).toBe(1);
  });
});
