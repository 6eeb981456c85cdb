import type { Vehicle } from '../../domain/vehicle';
import type { ConnectResult } from '../../platform/HubTransport';
import { getPairingCodeKey } from '../pairingCodeKey';
import type { ServiceContext } from '../serviceContext';

export type AttemptResult = ConnectResult | { result: 'codeMissing' } | { result: 'failed' };

/** Makes one connection attempt, and never rejects. */
export async function connectWithStoredCode(
  context: ServiceContext,
  vehicle: Vehicle,
  signal: AbortSignal,
): Promise<AttemptResult> {
  const { secureStorage, hubTransport, appLifecycle, crashReporter } = context;
  try {
    const pairingCode = await secureStorage.getItem(getPairingCodeKey(vehicle.id));
    if (pairingCode === null) return { result: 'codeMissing' };
    if (signal.aborted) return { result: 'failed' };

    // Timers stop in the background, so there the system waits for the hub.
    const mode = appLifecycle.isForeground() ? 'timed' : 'pending';
    // A hub that is out of range is routine, and appears as the vehicle's connection state.
    return await hubTransport
      .connect(vehicle.hubId, { pairingCode, mode, signal })
      .catch(() => ({ result: 'failed' }));
  } catch (error) {
    crashReporter.reportError(error, 'pairingCode.read');
    return { result: 'failed' };
  }
}
