export interface ForegroundServiceNotification {
  title: string;
  body: string;
}

/** Keeps the process and its timers running with the screen off. */
export interface ForegroundService {
  /** Idempotent. Call it only in the foreground and with Bluetooth permission granted. */
  start(notification: ForegroundServiceNotification): Promise<void>;
  /** Idempotent. */
  stop(): Promise<void>;
}
