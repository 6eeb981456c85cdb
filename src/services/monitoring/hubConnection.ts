import { hasExpired, SECOND_MS } from '../../domain/time';
import type { ConnectionState, Vehicle } from '../../domain/vehicle';
import type { HubLink } from '../../platform/HubTransport';
import type { ServiceContext } from '../serviceContext';
import { connectWithStoredCode, type AttemptResult } from './connectWithStoredCode';

const RETRY_INTERVAL_MS = 30 * SECOND_MS;

/** Prevents a busy loop, and fits in the 10 s that iOS grants after a Bluetooth event. */
const MIN_ATTEMPT_INTERVAL_MS = 5 * SECOND_MS;

interface HubConnectionListener {
  onStateChange(state: ConnectionState): void;
  /** The stored code is missing or was refused. Retries stop, because they would lock the hub. */
  onCodeRequired(): void;
  /** Returns the consumer of a new link's bytes. */
  createDataHandler(): (chunk: Uint8Array) => void;
}

/** Keeps one vehicle's hub connected. */
export interface HubConnection {
  /** Replaces the current attempt with a new one, unless the hub is connected. */
  restartAttempt(): void;
  /** Continues on a link that pairing has authenticated. */
  adoptLink(link: HubLink): void;
  close(): void;
}

export function createHubConnection(
  context: ServiceContext,
  vehicle: Vehicle,
  listener: HubConnectionListener,
): HubConnection {
  const { stores, appLifecycle, runDetached } = context;
  let activeLink: HubLink | null = null;
  let attempt: AbortController | null = null;
  let attemptStartedAt = Date.now();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isCodeRequired = false;

  function cancelAttempt(): void {
    clearTimeout(retryTimer);
    attempt?.abort();
    attempt = null;
  }

  function restartAttempt(): void {
    if (activeLink || isCodeRequired) return;
    cancelAttempt();
    const { bluetoothState } = stores.device.getState();
    if (bluetoothState !== 'on') {
      if (bluetoothState !== 'unknown') listener.onStateChange('disconnected');
      return;
    }

    attempt = new AbortController();
    attemptStartedAt = Date.now();
    const { signal } = attempt;
    runDetached('hub.connect', async () => {
      const outcome = await connectWithStoredCode(context, vehicle, signal);
      if (!signal.aborted) handleOutcome(outcome);
      else if (outcome.result === 'accepted') outcome.link.close();
    });
  }

  /** Starts the next attempt `intervalMs` after the start of the last one. */
  function scheduleAttempt(intervalMs: number): void {
    const now = Date.now();
    if (hasExpired(attemptStartedAt, intervalMs, now)) restartAttempt();
    else retryTimer = setTimeout(restartAttempt, attemptStartedAt + intervalMs - now);
  }

  function handleOutcome(outcome: AttemptResult): void {
    attempt = null;
    if (outcome.result === 'accepted') {
      adoptLink(outcome.link);
      return;
    }
    listener.onStateChange('disconnected');
    if (outcome.result === 'refused' || outcome.result === 'codeMissing') {
      isCodeRequired = true;
      listener.onCodeRequired();
    } else if (outcome.result === 'locked') {
      // The lock counts from the reply; a pending attempt may have started hours before it.
      const lockDurationMs = outcome.retryAfterSeconds * SECOND_MS;
      retryTimer = setTimeout(restartAttempt, Math.max(lockDurationMs, RETRY_INTERVAL_MS));
    } else {
      scheduleAttempt(appLifecycle.isForeground() ? RETRY_INTERVAL_MS : MIN_ATTEMPT_INTERVAL_MS);
    }
  }

  function adoptLink(link: HubLink): void {
    cancelAttempt();
    activeLink?.close();
    activeLink = link;
    isCodeRequired = false;
    listener.onStateChange('connected');
    link.subscribe({
      onData: listener.createDataHandler(),
      onDisconnect() {
        activeLink = null;
        listener.onStateChange('disconnected');
        scheduleAttempt(MIN_ATTEMPT_INTERVAL_MS);
      },
    });
  }

  const stopWatchingForeground = appLifecycle.watchForeground(restartAttempt);
  const stopWatchingBluetooth = stores.device.subscribe((state, previousState) => {
    if (state.bluetoothState !== previousState.bluetoothState) restartAttempt();
  });

  return {
    restartAttempt,
    adoptLink,
    close() {
      stopWatchingForeground();
      stopWatchingBluetooth();
      cancelAttempt();
      activeLink?.close();
    },
  };
}
