import type { BluetoothPermission, HubTransport } from '../platform/HubTransport';
import type { ServiceContext } from './serviceContext';

export interface BluetoothService extends Pick<HubTransport, 'startScan'> {
  /**
   * Keeps `bluetoothState` current from now on. It prompts on iOS, so it runs only once the owner
   * has a vehicle or has asked to add one.
   */
  watchState(): void;
  requestPermission(): Promise<BluetoothPermission>;
}

export function createBluetoothService({ hubTransport, stores }: ServiceContext): BluetoothService {
  let isWatching = false;

  function watchState(): void {
    if (isWatching) return;
    isWatching = true;
    hubTransport.watchState((bluetoothState) => stores.device.setState({ bluetoothState }));
  }

  return {
    watchState,
    startScan: (listener) => hubTransport.startScan(listener),

    async requestPermission() {
      const permission = await hubTransport.requestPermission();
      watchState();
      return permission;
    },
  };
}
