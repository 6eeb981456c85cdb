import type { Stat } from '../../components/StatRow';
import type { StateInterval } from '../../domain/history';
import { HOUR_MS, MINUTE_MS } from '../../domain/time';
import type { Formatter } from '../../i18n/formatter';

const DEVICE_STATES = ['on', 'off'] as const;

/** How long a heater or air conditioner was on, and how long it was off. */
export function listRunTimeStats(intervals: StateInterval[], { t }: Formatter): Stat[] {
  return DEVICE_STATES.map((state) => {
    const durationMs = intervals
      .filter((interval) => interval.state === state)
      .reduce((totalMs, { startAt, endAt }) => totalMs + endAt - startAt, 0);
    const hours = Math.floor(durationMs / HOUR_MS);
    const minutes = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
    return {
      label: t(`climate.runTime.${state}`),
      value: t(hours > 0 ? 'climate.runTime.hours' : 'climate.runTime.minutes', { hours, minutes }),
    };
  });
}
