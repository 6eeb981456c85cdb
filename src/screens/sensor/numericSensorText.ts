import { findExceededLimit } from '../../domain/limits';
import type { LiveSensor } from '../../domain/sensor';
import { getQuantity } from '../../domain/sensorRules';
import type { Severity } from '../../domain/status';
import type { numericSensors } from '../../i18n/en/numericSensors';
import type { Formatter } from '../../i18n/formatter';

export type NumericKind = keyof typeof numericSensors;

const SEVERITIES: Severity[] = ['warning', 'critical'];

/** Names the most severe limit that the reading exceeds: "Refill now" or "Voltage low". */
export function describeStatus(sensor: LiveSensor<NumericKind>, { t }: Formatter): string {
  const { kind } = sensor;
  const limit = findExceededLimit(sensor.limits, sensor);
  if (!limit) return t(`numericSensors.${kind}.statuses.normal`);

  const quantity = getQuantity(kind, limit.field);
  return t(`numericSensors.${kind}.statuses.${quantity}.${limit.direction}.${limit.status}`, {
    defaultValue: t(`sensors.statuses.${limit.status}`),
  });
}

/** The status, or when a stale sensor was last seen. */
export function describeTileStatus(sensor: LiveSensor<NumericKind>, formatter: Formatter): string {
  return sensor.isStale
    ? formatter.formatLastSeen(sensor.lastSeen)
    : describeStatus(sensor, formatter);
}

/** "Amber below 20%, red below 10%" */
export function describeThresholds({ kind, limits }: LiveSensor, formatter: Formatter): string {
  const { t } = formatter;
  const clauses = SEVERITIES.flatMap((severity) => {
    const boundaries = limits
      .filter(({ status }) => status === severity)
      .map(({ direction, threshold, field }) =>
        t(`limitsSummary.${direction}`, {
          limit: formatter.formatLimit(threshold, getQuantity(kind, field)),
        }),
      )
      .join(t('limitsSummary.separator'));
    return boundaries === '' ? [] : [t(`limitsSummary.${severity}`, { boundaries })];
  });
  return clauses.join(', ');
}
