import { hasExpired, MINUTE_MS, SECOND_MS } from './time';

export type SensorState = 'open' | 'closed' | 'on' | 'off' | 'leak' | 'ok';

export interface Measurement {
  value: number | null;
  /** A battery's volts, or a level sensor's roll. */
  value2: number | null;
  state: SensorState | null;
}

export type ValueField = 'value' | 'value2';

export interface Reading extends Measurement {
  /** The phone's time of receipt. Nothing sets the hub's clock, so a frame's `ts` is ignored. */
  recordedAt: number;
}

const MAX_FRESH_AGE_MS = 10 * MINUTE_MS;

export function isStale(recordedAt: number, now: number): boolean {
  return hasExpired(recordedAt, MAX_FRESH_AGE_MS + 1, now);
}

/** `recent` while frames keep arriving, so that an unchanged reading changes nothing on screen. */
export type LastSeen = 'recent' | number;

/** Longer than the hub's one-minute repeat interval. */
const RECENT_DURATION_MS = 90 * SECOND_MS;

export function getLastSeen(recordedAt: number, now: number): LastSeen {
  return hasExpired(recordedAt, RECENT_DURATION_MS, now) ? recordedAt : 'recent';
}
