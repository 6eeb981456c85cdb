import type { HubGattProfile } from '../../domain/hubProtocol';
import { SECOND_MS } from '../../domain/time';
import type { ConnectOptions, ConnectResult } from '../../platform/HubTransport';
import { authenticateHub } from './authenticateHub';
import { BleErrorCode, type ConnectionOptions } from './bleLibrary';
import { BluetoothError, getErrorCode } from './BluetoothError';
import type { GattConnection } from './createGattConnection';
import { createHubLink } from './createHubLink';

/** Both are enforced natively. iOS ignores `autoConnect` and waits whenever there is no timeout. */
const CONNECTION_OPTIONS: Record<ConnectOptions['mode'], ConnectionOptions> = {
  timed: { timeout: 10 * SECOND_MS },
  pending: { autoConnect: true },
};

/** Runs one attempt, and leaves `connection` open only when the hub accepts the code. */
export async function connectToHub(
  connection: GattConnection,
  profile: HubGattProfile,
  { pairingCode, mode, signal }: ConnectOptions,
  rediscovery: Promise<void>,
): Promise<ConnectResult> {
  const cancelAttempt = (): void => connection.close(BleErrorCode.OperationCancelled);
  signal.addEventListener('abort', cancelAttempt);
  if (signal.aborted) cancelAttempt();

  try {
    // Android resolves the address type once per connect, and a pending connect is not repeated.
    if (mode === 'pending') await connection.runOperation(() => rediscovery);
    await connection.open(CONNECTION_OPTIONS[mode]);

    const reply = await authenticateHub(connection, profile, pairingCode);
    if (reply?.result === 'accepted') {
      return { result: 'accepted', link: createHubLink(connection, profile) };
    }
    cancelAttempt();
    return reply ?? { result: 'incompatible' };
  } catch (error) {
    const errorCode = getErrorCode(error);
    connection.close(errorCode);
    throw new BluetoothError(errorCode);
  } finally {
    signal.removeEventListener('abort', cancelAttempt);
  }
}
