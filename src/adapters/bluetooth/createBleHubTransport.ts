import { Platform } from 'react-native';

import type { HubGattProfile } from '../../domain/hubProtocol';
import type { AppLifecycle } from '../../platform/AppLifecycle';
import type { CrashReporter } from '../../platform/CrashReporter';
import type { HubTransport } from '../../platform/HubTransport';
import { BleErrorCode, BleManager, State } from './bleLibrary';
import { BluetoothError, getErrorCode } from './BluetoothError';
import { connectToHub } from './connectToHub';
import { createGattConnection, type GattConnection } from './createGattConnection';
import { createScanner } from './createScanner';
import { createStateMonitor } from './createStateMonitor';

export function createBleHubTransport(
  profile: HubGattProfile,
  appLifecycle: AppLifecycle,
  crashReporter: CrashReporter,
): HubTransport {
  const connections = new Map<string, GattConnection>();
  const scanner = createScanner(getManager, profile.serviceUuid, crashReporter);
  let manager: BleManager | undefined;
  let powerOnRediscovery = Promise.resolve();

  /** Lazy, because iOS prompts for permission when the manager is created. */
  function getManager(): BleManager {
    if (manager) return manager;

    manager = new BleManager({
      restoreStateIdentifier: 'hitchlight-hubs',
      // Restoration drops subscriptions, so restored hubs take the ordinary connect sequence.
      restoreStateFunction: () => undefined,
    });
    manager.onStateChange((state) => {
      if (state === State.PoweredOn) powerOnRediscovery = rediscoverHubs();
    });
    return manager;
  }

  /** After Bluetooth restarts, Android reaches a random address only once a scan has seen it. */
  async function rediscoverHubs(): Promise<void> {
    if (Platform.OS === 'android') await scanner.rediscoverHubs();
  }

  return {
    ...createStateMonitor(getManager, appLifecycle, crashReporter),
    startScan: scanner.startScan,

    async connect(hubId, options) {
      const previousConnection = connections.get(hubId);
      // A second connectToDevice would drop the live connection.
      if (previousConnection && !previousConnection.isClosed()) {
        throw new BluetoothError(BleErrorCode.DeviceAlreadyConnected);
      }
      const previousRelease = previousConnection?.released ?? Promise.resolve();
      const connection = createGattConnection(getManager(), hubId, previousRelease, crashReporter);
      connections.set(hubId, connection);

      try {
        return await connectToHub(connection, profile, options, powerOnRediscovery);
      } catch (error) {
        const isPoweredOff = getErrorCode(error) === BleErrorCode.BluetoothPoweredOff;
        if (!options.signal.aborted && !isPoweredOff) void rediscoverHubs();
        throw error;
      }
    },
  };
}
