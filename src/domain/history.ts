import { subtractDecimal } from './decimal';
import type { Limit } from './limits';
import type { Reading, SensorState, ValueField } from './reading';
import type { SensorStatus } from './status';
import { DAY_MS, hasExpired, HOUR_MS, MINUTE_MS } from './time';

export const RETENTION_MS = 7 * DAY_MS;
export const MAX_BUCKET_COUNT = 300;

/** A reporting sensor's stored readings are up to two minutes apart; a longer period is a gap. */
export const MAX_READING_INTERVAL_MS = 3 * MINUTE_MS;

export const HISTORY_DURATIONS_MS = { hour: HOUR_MS, day: DAY_MS, week: RETENTION_MS };
export type HistoryPeriod = keyof typeof HISTORY_DURATIONS_MS;

/** Both ends are inclusive. */
export interface TimeSpan {
  startAt: number;
  endAt: number;
}

/** The extremes of consecutive readings, from the time of the first to that of the last. */
export interface HistoryBucket extends TimeSpan {
  min: number;
  max: number;
}

export interface StateInterval extends TimeSpan {
  state: SensorState;
}

export interface ReadingWithStatus {
  reading: Reading;
  status: SensorStatus;
}

function hasMovedByHysteresis(
  { field, hysteresis }: Limit,
  reading: Reading,
  storedReading: Reading,
): boolean {
  const value = reading[field];
  const storedValue = storedReading[field];
  if (value === null || storedValue === null) return false;
  return Math.abs(subtractDecimal(value, storedValue)) >= hysteresis;
}

/** The write policy: returns whether `latest` differs enough from the last stored reading. */
export function isWriteDue(
  latest: ReadingWithStatus,
  stored: ReadingWithStatus,
  limits: Limit[],
): boolean {
  return (
    latest.status !== stored.status ||
    latest.reading.state !== stored.reading.state ||
    hasExpired(stored.reading.recordedAt, MINUTE_MS, latest.reading.recordedAt) ||
    limits.some((limit) => hasMovedByHysteresis(limit, latest.reading, stored.reading))
  );
}

/** Groups `buckets`, which are in time order, into runs without a gap. */
export function splitAtGaps(buckets: HistoryBucket[]): HistoryBucket[][] {
  const segments: HistoryBucket[][] = [];
  let previousEndAt = -Infinity;
  for (const bucket of buckets) {
    if (bucket.startAt - previousEndAt > MAX_READING_INTERVAL_MS) segments.push([]);
    segments.at(-1)?.push(bucket);
    previousEndAt = bucket.endAt;
  }
  return segments;
}

/** Adds the live reading, which the write policy may not have stored, and extends `span` to it. */
export function appendLatestReading(
  buckets: HistoryBucket[],
  span: TimeSpan,
  reading: Reading | undefined,
  field: ValueField,
): { buckets: HistoryBucket[]; span: TimeSpan } {
  const value = reading?.[field] ?? null;
  const earliestAt = buckets.at(-1)?.endAt ?? span.startAt;
  const latestAt = span.endAt + MAX_READING_INTERVAL_MS;
  if (
    !reading ||
    value === null ||
    reading.recordedAt < earliestAt ||
    reading.recordedAt > latestAt
  ) {
    return { buckets, span };
  }
  const { recordedAt } = reading;
  return {
    buckets: [...buckets, { startAt: recordedAt, endAt: recordedAt, min: value, max: value }],
    span: { startAt: span.startAt, endAt: Math.max(span.endAt, recordedAt) },
  };
}
