import { findExceededLimit } from '../../domain/limits';
import type { LiveSensor } from '../../domain/sensor';
import { getQuantity } from '../../domain/sensorRules';
import type { numericSensors } from '../../i18n/en/numericSensors';
import type { Formatter } from '../../i18n/formatter';

export type NumericKind = keyof typeof numericSensors;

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
