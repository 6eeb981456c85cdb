import type { ValueField } from '../../domain/reading';
import { evaluateStatus, type LiveSensor } from '../../domain/sensor';
import type { SensorKind } from '../../domain/sensorRules';

/** Returns `sensor` as judged by the limits of `field` alone, such as a battery's voltage. */
export function selectField<Kind extends SensorKind>(
  sensor: LiveSensor<Kind>,
  field: ValueField,
): LiveSensor<Kind> {
  const fieldSensor = { ...sensor, limits: sensor.limits.filter((limit) => limit.field === field) };
  return { ...fieldSensor, status: evaluateStatus(fieldSensor, sensor, false) };
}
