import { useEffect, useState } from 'react';

import { hasExpired, SECOND_MS } from '../../domain/time';
import { useIsVisible } from '../../hooks/useIsVisible';
import { useServices } from '../../hooks/useServices';
import { useDeviceState } from '../../hooks/useStores';
import type { DiscoveredHub, ScanFailure } from '../../platform/HubTransport';
import { upsertHub } from './discoveredHubs';

const FIRST_HUB_TIMEOUT_MS = 15 * SECOND_MS;

/** A hub advertises many times a second, which is too fast to read. */
const HUB_UPDATE_INTERVAL_MS = SECOND_MS;

export type HubScanFailure = ScanFailure | 'noneFound';

interface HubScan {
  hubs: DiscoveredHub[];
  isScanning: boolean;
  failure: HubScanFailure | null;
  restartScan: () => void;
}

/** Scans while Bluetooth is on and the calling screen is visible, until there is a `failure`. */
export function useHubScan(): HubScan {
  const { bluetooth } = useServices();
  const isVisible = useIsVisible();
  const isBluetoothOn = useDeviceState('bluetoothState') === 'on';
  const [hubs, setHubs] = useState<DiscoveredHub[]>([]);
  const [failure, setFailure] = useState<HubScanFailure | null>(null);
  const isScanning = isVisible && isBluetoothOn && failure === null;
  const hasHubs = hubs.length > 0;

  useEffect(() => {
    if (!isScanning) return undefined;
    const updateTimesByHubId = new Map<string, number>();
    return bluetooth.startScan({
      onFailure: setFailure,
      onHub(hub) {
        const now = Date.now();
        if (!hasExpired(updateTimesByHubId.get(hub.id) ?? 0, HUB_UPDATE_INTERVAL_MS, now)) return;
        updateTimesByHubId.set(hub.id, now);
        setHubs((current) => upsertHub(current, hub));
      },
    });
  }, [bluetooth, isScanning]);

  useEffect(() => {
    if (!isScanning || hasHubs) return undefined;
    const timer = setTimeout(() => setFailure('noneFound'), FIRST_HUB_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [hasHubs, isScanning]);

  return { hubs, isScanning, failure, restartScan: () => setFailure(null) };
}
