import { SECOND_MS } from '../../domain/time';
import type { CrashReporter } from '../../platform/CrashReporter';
import type { ScanListener } from '../../platform/HubTransport';
import type { Unsubscribe } from '../../platform/Unsubscribe';
import { BleErrorCode, type BleManager, ScanMode } from './bleLibrary';
import { BluetoothError, getErrorCode } from './BluetoothError';

/** Android refuses a sixth scan start within 30 s. */
const MIN_START_INTERVAL_MS = 7 * SECOND_MS;
/** Longer than `MIN_START_INTERVAL_MS`, so that a delayed scan still runs. */
const REDISCOVERY_DURATION_MS = 10 * SECOND_MS;

export interface Scanner {
  startScan(listener: ScanListener): Unsubscribe;
  /** Runs a short scan that refills the system's address cache. Never rejects. */
  rediscoverHubs(): Promise<void>;
}

/** Shares one native scan among all listeners, because the library leaks a second one. */
export function createScanner(
  getManager: () => BleManager,
  serviceUuid: string,
  crashReporter: CrashReporter,
): Scanner {
  const listeners = new Set<ScanListener>();
  let isScanning = false;
  let canStart = true;

  function updateNativeScan(): void {
    if (listeners.size > 0 && !isScanning && canStart) startNativeScan();
    if (listeners.size === 0 && isScanning) stopNativeScan();
  }

  function startNativeScan(): void {
    isScanning = true;
    canStart = false;
    setTimeout(() => {
      canStart = true;
      updateNativeScan();
    }, MIN_START_INTERVAL_MS);

    const options = { allowDuplicates: true, scanMode: ScanMode.LowLatency };
    getManager()
      .startDeviceScan([serviceUuid], options, (error, device) => {
        if (!device) return failScan(error);
        // `localName` is in the advertisement; `name` can be an outdated cached value.
        const hub = { id: device.id, name: device.localName ?? device.name, rssi: device.rssi };
        listeners.forEach((listener) => listener.onHub(hub));
      })
      .catch(failScan);
  }

  function stopNativeScan(): void {
    isScanning = false;
    getManager()
      .stopDeviceScan()
      .catch((error: unknown) =>
        crashReporter.reportError(new BluetoothError(getErrorCode(error)), 'bluetooth.stopScan'),
      );
  }

  function failScan(error: unknown): void {
    const isLocationOff = getErrorCode(error) === BleErrorCode.LocationServicesDisabled;
    const failedListeners = [...listeners];
    listeners.clear();
    updateNativeScan();
    for (const listener of failedListeners) {
      listener.onFailure(isLocationOff ? 'locationServicesOff' : 'scanFailed');
    }
  }

  function startScan(listener: ScanListener): Unsubscribe {
    listeners.add(listener);
    updateNativeScan();
    return () => {
      listeners.delete(listener);
      updateNativeScan();
    };
  }

  function rediscoverHubs(): Promise<void> {
    return new Promise((resolve) => {
      const stopScan = startScan({ onHub: () => undefined, onFailure: () => resolve() });
      setTimeout(() => {
        stopScan();
        resolve();
      }, REDISCOVERY_DURATION_MS);
    });
  }

  return { startScan, rediscoverHubs };
}
