import { z } from 'zod/v3';

// The GATT profile in this module is assumed, and unconfirmed on real hardware:
// one service, a pairing characteristic (write the 6 ASCII digits, then read the reply)
// and a frames characteristic (notify).

export interface HubGattProfile {
  serviceUuid: string;
  pairingCharacteristicUuid: string;
  framesCharacteristicUuid: string;
}

export const pairingReplySchema = z.discriminatedUnion('result', [
  z.object({ result: z.literal('accepted') }),
  z.object({ result: z.literal('refused'), remainingAttemptCount: z.number() }),
  z.object({ result: z.literal('locked'), retryAfterSeconds: z.number() }),
]);

export type PairingReply = z.infer<typeof pairingReplySchema>;
export type PairingRejection = Exclude<PairingReply, { result: 'accepted' }>;

export const MAX_LINE_BYTES = 1024;
export const MAX_SENSOR_ID_LENGTH = 64;
export const MAX_SENSORS_PER_VEHICLE = 100;
