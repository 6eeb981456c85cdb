import { MAX_SENSOR_ID_LENGTH } from './hubProtocol';
import { parseJson } from './json';
import { clampToRange, isInRange } from './numberField';
import type { Measurement, Reading } from './reading';
import type { FrameField } from './rules/SensorRule';
import { isSensorKind, SENSOR_RULES, type SensorKind } from './sensorRules';

export interface Frame extends Measurement {
  sensorId: string;
  kind: SensorKind;
}

/** Why a line was dropped. It is logged in place of the line's content. */
export type DropReason =
  | 'lineTooLong'
  | 'invalidJson'
  | 'invalidSensorId'
  | 'unknownKind'
  | 'invalidValue'
  | 'invalidState'
  | 'kindChanged'
  | 'tooManySensors';

function parseValue(rawValue: unknown, field: FrameField | undefined): number | null {
  if (!field || typeof rawValue !== 'number' || !isInRange(rawValue, field)) return null;
  return field.clampRange ? clampToRange(rawValue, field.clampRange) : rawValue;
}

/** Parses one line from the hub. Unknown fields and invalid optional fields are ignored. */
export function parseFrame(line: string): Frame | DropReason {
  const json = parseJson(line);
  if (typeof json !== 'object' || json === null) return 'invalidJson';

  const { s: sensorId, k: kind, v, v2, st } = json as Record<string, unknown>;
  if (typeof sensorId !== 'string' || sensorId === '' || sensorId.length > MAX_SENSOR_ID_LENGTH) {
    return 'invalidSensorId';
  }
  if (!isSensorKind(kind)) return 'unknownKind';

  const format = SENSOR_RULES[kind].frame;
  const value = parseValue(v, format.value);
  if (value === null && format.value && !format.value.isOptional) return 'invalidValue';

  const state = format.states?.find((validState) => validState === st) ?? null;
  if (state === null && format.states) return 'invalidState';

  return { sensorId, kind, value, value2: parseValue(v2, format.value2), state };
}

export function createReading(
  frame: Frame,
  previousReading: Reading | undefined,
  recordedAt: number,
): Reading {
  const lastRoll = frame.kind === 'level' ? (previousReading?.value2 ?? null) : null;
  return { value: frame.value, value2: frame.value2 ?? lastRoll, state: frame.state, recordedAt };
}
