/** Returns the secure storage key of a vehicle's pairing code. */
export function getPairingCodeKey(vehicleId: string): string {
  return `pairingCode.${vehicleId}`;
}
