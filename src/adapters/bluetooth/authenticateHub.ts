import {
  type HubGattProfile,
  type PairingReply,
  pairingReplySchema,
} from '../../domain/hubProtocol';
import { parseJson } from '../../domain/json';
import { SECOND_MS } from '../../domain/time';
import { BleErrorCode } from './bleLibrary';
import { getErrorCode } from './BluetoothError';
import type { GattConnection } from './createGattConnection';

/** Fills one link-layer packet. Android 13 can lose packets at the maximum of 517. */
const REQUESTED_MTU_BYTES = 247;
const HANDSHAKE_TIMEOUT_MS = 15 * SECOND_MS;

async function requestMtu({ manager, hubId, runOperation }: GattConnection): Promise<void> {
  // The hub splits frames to fit any MTU, so a refusal costs only throughput.
  await runOperation(() =>
    manager.requestMTUForDevice(hubId, REQUESTED_MTU_BYTES).catch(() => undefined),
  );
}

async function hasGattProfile(
  { manager, hubId, runOperation }: GattConnection,
  profile: HubGattProfile,
): Promise<boolean> {
  await runOperation(() => manager.discoverAllServicesAndCharacteristicsForDevice(hubId));
  try {
    const characteristics = await runOperation(() =>
      manager.characteristicsForDevice(hubId, profile.serviceUuid),
    );
    const uuids = characteristics.map(({ uuid }) => uuid);
    return [profile.pairingCharacteristicUuid, profile.framesCharacteristicUuid].every((uuid) =>
      uuids.includes(uuid.toLowerCase()),
    );
  } catch (error) {
    if (getErrorCode(error) === BleErrorCode.ServiceNotFound) return false;
    throw error;
  }
}

async function sendPairingCode(
  { manager, hubId, runOperation }: GattConnection,
  { serviceUuid, pairingCharacteristicUuid: uuid }: HubGattProfile,
  pairingCode: string,
): Promise<PairingReply | null> {
  await runOperation(() =>
    manager.writeCharacteristicWithResponseForDevice(hubId, serviceUuid, uuid, btoa(pairingCode)),
  );
  const { value } = await runOperation(() =>
    manager.readCharacteristicForDevice(hubId, serviceUuid, uuid),
  );
  return pairingReplySchema.safeParse(parseJson(atob(value ?? ''))).data ?? null;
}

/** Returns the hub's reply, or null when the device lacks `profile` or its reply is unreadable. */
export async function authenticateHub(
  connection: GattConnection,
  profile: HubGattProfile,
  pairingCode: string,
): Promise<PairingReply | null> {
  const timer = setTimeout(
    () => connection.close(BleErrorCode.OperationTimedOut),
    HANDSHAKE_TIMEOUT_MS,
  );
  try {
    await requestMtu(connection);
    if (!(await hasGattProfile(connection, profile))) return null;
    return await sendPairingCode(connection, profile, pairingCode);
  } finally {
    clearTimeout(timer);
  }
}
