import type { StateInterval } from '../../domain/history';
import type { LiveSensor } from '../../domain/sensor';
import { findOldestStaleTime } from '../../domain/sensorGroup';
import { hasObservedStart } from '../../domain/stateHistory';
import type { Formatter } from '../../i18n/formatter';

export function countOpen(openings: LiveSensor<'opening'>[]): number {
  return openings.filter(({ state }) => state === 'open').length;
}

/** "1 open", "All closed", or "2 of 3 closed" while only some of `openings` are reporting. */
export function describeOpenings(openings: LiveSensor<'opening'>[], { t }: Formatter): string {
  const openCount = countOpen(openings);
  if (openCount > 0) return t('openings.openCount', { count: openCount });

  const liveCount = openings.filter(({ isStale }) => !isStale).length;
  return liveCount > 0 && liveCount < openings.length
    ? t('openings.closedCount', { count: liveCount, total: openings.length })
    : t('openings.allClosed');
}

/** "last seen 09:12", or "Rear window last seen 09:12" while the others are reporting. */
export function describeStaleOpenings(
  openings: LiveSensor<'opening'>[],
  formatter: Formatter,
): string | undefined {
  const lastSeenAt = findOldestStaleTime(openings);
  if (lastSeenAt === null) return undefined;

  const lastSeen = formatter.formatLastSeen(lastSeenAt);
  const names = openings.filter(({ isStale }) => isStale).map(formatter.formatSensorName);
  if (names.length === openings.length) return lastSeen;
  return formatter.t('openings.staleGroup', {
    count: names.length,
    names: names.join(', '),
    lastSeen,
  });
}

/** "Closed since 09:05", or "Seen closed since 09:05" when it began in a gap of `intervals`. */
export function describeStateDuration(
  opening: LiveSensor<'opening'>,
  intervals: StateInterval[],
  formatter: Formatter,
): string {
  const { t } = formatter;
  const latest = intervals.at(-1);
  if (opening.isStale || latest?.state !== opening.state) {
    return formatter.formatLastSeen(opening.lastSeen);
  }
  const state = latest.state === 'open' ? 'open' : 'closed';
  return t(`openings.${hasObservedStart(intervals) ? 'since' : 'seenSince'}.${state}`, {
    time: formatter.formatTimestamp(latest.startAt),
  });
}
