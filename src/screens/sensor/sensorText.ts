import type { LiveSensor, Sensor } from '../../domain/sensor';
import { getQuantity } from '../../domain/sensorRules';
import type { Severity } from '../../domain/status';
import type { Formatter } from '../../i18n/formatter';

const SEVERITIES: Severity[] = ['warning', 'critical'];

/** Keeps a number and its unit on one line. */
export function preventLineBreak(amountText: string): string {
  return amountText.replace(' ', '\u00A0');
}

/** Returns `statusLabel`, or when a stale sensor was last seen. */
export function describeStatusOrAge(
  sensor: LiveSensor,
  statusLabel: string,
  formatter: Formatter,
): string {
  return sensor.isStale ? formatter.formatLastSeen(sensor.lastSeen) : statusLabel;
}

/** "Amber below 20%, red below 10%" */
export function describeLimits({ kind, limits }: Sensor, formatter: Formatter): string {
  const { t } = formatter;
  const clauses = SEVERITIES.flatMap((severity) => {
    const boundaries = limits
      .filter(({ status }) => status === severity)
      .map(({ direction, threshold, field }) =>
        t(`limitsSummary.${direction}`, {
          limit: preventLineBreak(formatter.formatLimit(threshold, getQuantity(kind, field))),
        }),
      )
      .join(t('limitsSummary.separator'));
    return boundaries === '' ? [] : [t(`limitsSummary.${severity}`, { boundaries })];
  });
  return clauses.join(', ');
}
