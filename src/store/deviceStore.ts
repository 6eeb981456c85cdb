import { createStore, type StoreApi } from 'zustand/vanilla';

import type { BluetoothState } from '../platform/HubTransport';
import type { NotificationPermission } from '../platform/Notifier';

export interface DeviceState {
  bluetoothState: BluetoothState;
  /** Null until it has been read. */
  notificationPermission: NotificationPermission | null;
  /** True while a background write has failed and not yet succeeded on retry. */
  hasStorageError: boolean;
}

export type DeviceStore = StoreApi<DeviceState>;

export function createDeviceStore(): DeviceStore {
  return createStore<DeviceState>(() => ({
    bluetoothState: 'unknown',
    notificationPermission: null,
    hasStorageError: false,
  }));
}
