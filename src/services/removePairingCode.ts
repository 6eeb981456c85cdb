import { getPairingCodeKey } from './pairingCodeKey';
import type { ServiceContext } from './serviceContext';

export function removePairingCode(
  { backgroundWriter, secureStorage }: ServiceContext,
  vehicleId: string,
): void {
  const key = getPairingCodeKey(vehicleId);
  backgroundWriter.enqueueWrite(key, () => secureStorage.removeItem(key));
}
