import type { DiscoveredHub } from '../../platform/HubTransport';

const MIN_STRONG_RSSI_DBM = -65;
const MIN_FAIR_RSSI_DBM = -80;

export type SignalStrength = 'strong' | 'fair' | 'weak' | 'unknown';

export function getSignalStrength(rssi: number | null): SignalStrength {
  // Bluetooth reports 127 when it has no measurement.
  if (rssi === null || rssi >= 0) return 'unknown';
  if (rssi >= MIN_STRONG_RSSI_DBM) return 'strong';
  return rssi >= MIN_FAIR_RSSI_DBM ? 'fair' : 'weak';
}

/** Keeps `hubs` in order of discovery, so that no row moves while the owner is tapping it. */
export function upsertHub(hubs: DiscoveredHub[], hub: DiscoveredHub): DiscoveredHub[] {
  if (!hubs.some(({ id }) => id === hub.id)) return [...hubs, hub];
  // Only some of a hub's advertisements carry its name.
  return hubs.map((knownHub) =>
    knownHub.id === hub.id ? { ...hub, name: hub.name ?? knownHub.name } : knownHub,
  );
}
