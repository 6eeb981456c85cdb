import type { NumberField, Range } from '../../domain/numberField';
import { SENSOR_RULES } from '../../domain/sensorRules';
import type { NumericKind } from './numericSensorText';

/** Returns the range that readings are clamped to, or else the range in which limits can be set. */
export function getGaugeScale(kind: NumericKind): Range {
  const { frame, thresholdFields } = SENSOR_RULES[kind];
  if (frame.value?.clampRange) return frame.value.clampRange;

  const fields = Object.values<NumberField>(thresholdFields);
  return {
    min: Math.min(...fields.map(({ min }) => min)),
    max: Math.max(...fields.map(({ max }) => max)),
  };
}
