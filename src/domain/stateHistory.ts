import { MAX_READING_INTERVAL_MS, type StateInterval, type TimeSpan } from './history';
import { getLastSeen, type Reading, type SensorState } from './reading';

/** Returns the parts of `intervals` from `startAt` on. */
export function clipIntervals(intervals: StateInterval[], startAt: number): StateInterval[] {
  return intervals
    .filter(({ endAt }) => endAt >= startAt)
    .map((interval) => ({ ...interval, startAt: Math.max(interval.startAt, startAt) }));
}

/**
 * Adds the live `reading`, which may not be stored, to `intervals`. A recent reading's state lasts
 * to the end of `span`.
 */
export function appendLatestState(
  intervals: StateInterval[],
  span: TimeSpan,
  reading: Reading | undefined,
): StateInterval[] {
  if (!reading?.state) return intervals;
  const { state, recordedAt } = reading;
  const last = intervals.at(-1);
  if (recordedAt < (last?.endAt ?? span.startAt) || recordedAt > span.endAt) return intervals;

  const endAt = getLastSeen(recordedAt, span.endAt) === 'recent' ? span.endAt : recordedAt;
  const latest = { state, startAt: recordedAt, endAt };
  if (!last || recordedAt - last.endAt > MAX_READING_INTERVAL_MS) return [...intervals, latest];

  const earlierIntervals = intervals.slice(0, -1);
  return last.state === state
    ? [...earlierIntervals, { ...last, endAt }]
    : [...earlierIntervals, { ...last, endAt: recordedAt }, latest];
}

/** Returns whether the last interval starts with an observed change, and not after a gap. */
export function hasObservedStart(intervals: StateInterval[]): boolean {
  const previous = intervals.at(-2);
  return previous !== undefined && previous.endAt === intervals.at(-1)?.startAt;
}

/** Returns when each episode of `state` started. A gap in the readings ends no episode. */
export function listEpisodeStartTimes(intervals: StateInterval[], state: SensorState): number[] {
  return intervals
    .filter((interval, index) => interval.state === state && intervals[index - 1]?.state !== state)
    .map(({ startAt }) => startAt);
}
