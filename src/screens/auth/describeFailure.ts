import type { TFunction } from 'i18next';

import type { ApiFailure } from '../../api/ApiOutcome';

/** Rounds up, so that a retry after the stated delay is accepted. */
function formatRetryDelay(t: TFunction, delaySeconds: number): string {
  if (delaySeconds < 60) return t('auth.retryDelay.seconds', { count: delaySeconds });
  const minuteCount = Math.ceil(delaySeconds / 60);
  if (minuteCount === 60) return t('auth.retryDelay.hour');
  return t('auth.retryDelay.minutes', { count: minuteCount });
}

/** Returns what went wrong and what the owner can do about it. */
export function describeFailure(t: TFunction, failure: ApiFailure): string {
  return failure.result === 'rateLimited'
    ? t('auth.failures.rateLimited', { delay: formatRetryDelay(t, failure.retryAfterSeconds) })
    : t(`auth.failures.${failure.result}`);
}
