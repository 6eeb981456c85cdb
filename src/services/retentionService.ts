import { RETENTION_MS } from '../domain/history';
import { hasExpired, HOUR_MS } from '../domain/time';
import type { ServiceContext } from './serviceContext';

export interface RetentionService {
  /** Prunes on the first call, and then at most once an hour. */
  pruneReadingsIfDue(now: number): void;
}

export function createRetentionService({
  repositories,
  runDetached,
}: ServiceContext): RetentionService {
  let lastPrunedAt = -Infinity;

  return {
    pruneReadingsIfDue(now) {
      if (!hasExpired(lastPrunedAt, HOUR_MS, now)) return;
      lastPrunedAt = now;
      // The span extends into the future, so that correcting the phone's clock costs no history.
      const span = { startAt: now - RETENTION_MS, endAt: now + RETENTION_MS };
      runDetached('readings.prune', () => repositories.readings.deleteReadingsOutside(span));
    },
  };
}
