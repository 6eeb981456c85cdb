import type { HubGattProfile } from '../../domain/hubProtocol';
import type { HubLink } from '../../platform/HubTransport';
import { BleErrorCode } from './bleLibrary';
import type { GattConnection } from './createGattConnection';

function decodeBase64(value: string): Uint8Array {
  return Uint8Array.from(atob(value), (character) => character.charCodeAt(0));
}

export function createHubLink(connection: GattConnection, profile: HubGattProfile): HubLink {
  let isClosedByCaller = false;

  return {
    subscribe(listener) {
      void connection.closed.then(() => {
        if (!isClosedByCaller) listener.onDisconnect();
      });
      if (connection.isClosed()) return;

      const monitor = connection.manager.monitorCharacteristicForDevice(
        connection.hubId,
        profile.serviceUuid,
        profile.framesCharacteristicUuid,
        (error, characteristic) => {
          // Any error ends the monitor, and a link without frames must not look connected.
          if (error) connection.close(error.errorCode);
          if (connection.isClosed() || !characteristic?.value) return;
          listener.onData(decodeBase64(characteristic.value));
        },
      );
      connection.addSubscription(monitor);
    },

    close() {
      isClosedByCaller = true;
      connection.close(BleErrorCode.OperationCancelled);
    },
  };
}
