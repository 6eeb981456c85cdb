import { SECOND_MS } from '../../domain/time';
import type { CrashReporter } from '../../platform/CrashReporter';
import {
  BleErrorCode,
  type BleManager,
  type ConnectionOptions,
  State,
  type Subscription,
} from './bleLibrary';
import { BluetoothError, getErrorCode } from './BluetoothError';

/** iOS settles a cancellation only when the system confirms the disconnection. */
const RELEASE_TIMEOUT_MS = 5 * SECOND_MS;

/** A cancellation rejects with one of these when no established link remains. */
const NO_LINK_ERROR_CODES = [
  BleErrorCode.OperationCancelled,
  BleErrorCode.DeviceNotConnected,
  BleErrorCode.DeviceDisconnected,
  BleErrorCode.BluetoothPoweredOff,
  BleErrorCode.BluetoothResetting,
];

/**
 * One connection to one hub, from the attempt to its release. The library addresses a connection
 * by device id alone, so this object keeps its operations and events apart from the next one's.
 */
export interface GattConnection {
  manager: BleManager;
  hubId: string;
  /** Resolves with the cause when either side closes the connection. */
  closed: Promise<BleErrorCode>;
  /** Resolves when the next connection to this hub may open. */
  released: Promise<void>;
  isClosed(): boolean;
  open(options: ConnectionOptions): Promise<void>;
  /** Rejects as soon as the connection closes, and never starts `operation` after that. */
  runOperation<Result>(operation: () => Promise<Result>): Promise<Result>;
  /** Removes `subscription` when the connection closes. */
  addSubscription(subscription: Subscription): void;
  /** Idempotent. */
  close(cause: BleErrorCode): void;
}

export function createGattConnection(
  manager: BleManager,
  hubId: string,
  previousRelease: Promise<void>,
  crashReporter: CrashReporter,
): GattConnection {
  let isClosed = false;
  let isConnecting = false;
  let resolveClosed: (cause: BleErrorCode) => void;
  const closed = new Promise<BleErrorCode>((resolve) => {
    resolveClosed = resolve;
  });

  function close(cause: BleErrorCode): void {
    isClosed = true;
    resolveClosed(cause);
  }

  function addSubscription(subscription: Subscription): void {
    void closed.then(() => subscription.remove());
  }

  function runOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const rejection = closed.then((cause) => Promise.reject(new BluetoothError(cause)));
    return isClosed ? rejection : Promise.race([operation(), rejection]);
  }

  async function connectToDevice(options: ConnectionOptions): Promise<void> {
    isConnecting = true;
    try {
      await manager.connectToDevice(hubId, options);
    } finally {
      isConnecting = false;
    }
  }

  async function open(options: ConnectionOptions): Promise<void> {
    addSubscription(
      manager.onStateChange((state) => {
        if (state !== State.PoweredOn) close(BleErrorCode.BluetoothPoweredOff);
      }),
    );
    await runOperation(() => previousRelease);
    await runOperation(() => connectToDevice(options));
    // A disconnection event before this point belongs to an earlier connection or a failed connect.
    addSubscription(
      manager.onDeviceDisconnected(hubId, () => close(BleErrorCode.DeviceDisconnected)),
    );
  }

  async function cancelConnection(): Promise<void> {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const timeout = new Promise((resolve) => {
      timer = setTimeout(resolve, RELEASE_TIMEOUT_MS);
    });
    try {
      await Promise.race([manager.cancelDeviceConnection(hubId), timeout]);
    } catch (error) {
      const errorCode = getErrorCode(error);
      if (NO_LINK_ERROR_CODES.includes(errorCode)) return;
      crashReporter.reportError(new BluetoothError(errorCode), 'bluetooth.disconnect');
    } finally {
      clearTimeout(timer);
    }
  }

  const released = Promise.all([closed, previousRelease]).then(async () => {
    await cancelConnection();
    // On Android, connectToDevice awaits a state query first, so a cancellation can overtake it.
    if (isConnecting) await cancelConnection();
  });

  return {
    manager,
    hubId,
    closed,
    released,
    isClosed: () => isClosed,
    open,
    runOperation,
    addSubscription,
    close,
  };
}
