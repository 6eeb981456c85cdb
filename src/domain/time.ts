export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/**
 * Returns whether `timestamp` is at least `durationMs` old. A `timestamp` after `now` means that
 * the phone's clock was set back, and counts as expired.
 */
export function hasExpired(timestamp: number, durationMs: number, now: number): boolean {
  return timestamp > now || now - timestamp >= durationMs;
}
