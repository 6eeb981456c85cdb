import type { ValueField } from '../../domain/reading';
import { evaluateStatus, type LiveSensor } from '../../domain/sensor';

/** Returns `sensor` as judged by the limits of `field` alone: its charge or its voltage. */
export function selectField(
  sensor: LiveSensor<'battery'>,
  field: ValueField,
): LiveSensor<'battery'> {
  const fieldSensor = { ...sensor, limits: sensor.limits.filter((limit) => limit.field === field) };
  return { ...fieldSensor, status: evaluateStatus(fieldSensor, sensor, false) };
}
