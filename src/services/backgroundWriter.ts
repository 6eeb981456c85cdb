import type { CrashReporter } from '../platform/CrashReporter';
import type { DeviceStore } from '../store/deviceStore';

type Write = () => Promise<void>;

/** Persists state that is already in effect, so that a full disk never delays or stops an alarm. */
export interface BackgroundWriter {
  /**
   * Runs `write`. A failure sets `hasStorageError`, and the write is retried after the next
   * success, unless a newer write with the same `key` has replaced it.
   */
  enqueueWrite(key: string, write: Write): void;
}

export function createBackgroundWriter(
  deviceStore: DeviceStore,
  crashReporter: CrashReporter,
): BackgroundWriter {
  const latestWrites = new Map<string, Write>();
  const failedWrites = new Map<string, Write>();

  function handleSuccess(key: string, write: Write): void {
    if (latestWrites.get(key) === write) latestWrites.delete(key);
    if (failedWrites.size > 0) {
      for (const [failedKey, failedWrite] of [...failedWrites])
        enqueueWrite(failedKey, failedWrite);
    } else if (latestWrites.size === 0 && deviceStore.getState().hasStorageError) {
      deviceStore.setState({ hasStorageError: false });
    }
  }

  function handleFailure(key: string, write: Write, error: unknown): void {
    if (latestWrites.get(key) === write) failedWrites.set(key, write);
    if (deviceStore.getState().hasStorageError) return;
    deviceStore.setState({ hasStorageError: true });
    crashReporter.reportError(error, 'storage.write');
  }

  function enqueueWrite(key: string, write: Write): void {
    latestWrites.set(key, write);
    failedWrites.delete(key);
    write().then(
      () => handleSuccess(key, write),
      (error) => handleFailure(key, write, error),
    );
  }

  return { enqueueWrite };
}
