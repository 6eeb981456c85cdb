import { subtractDecimal } from '../decimal';
import { createLimit } from '../limits';
import type { NumberField } from '../numberField';
import type { FrameField, SensorRule } from './SensorRule';

export type InteriorThresholds = { minCelsius: number; maxCelsius: number };

/** `targetCelsius` applies while the device's frames carry no target. */
export type HvacThresholds = { targetCelsius: number };

export const MIN_TEMPERATURE_SPAN_CELSIUS = 5;

const FRAME_FIELD: FrameField = { quantity: 'temperature', min: -50, max: 80 };
const THRESHOLD_FIELD: NumberField = { quantity: 'temperature', min: -20, max: 50 };
const LIMIT = { alertType: 'tempOutOfRange', status: 'warning', hysteresis: 1 } as const;

export const interiorTempRule: SensorRule<InteriorThresholds> = {
  frame: { value: FRAME_FIELD },
  alertTypes: ['tempOutOfRange'],
  defaultThresholds: { minCelsius: 5, maxCelsius: 35 },
  thresholdFields: { minCelsius: THRESHOLD_FIELD, maxCelsius: THRESHOLD_FIELD },
  findConflict: ({ minCelsius, maxCelsius }) =>
    subtractDecimal(maxCelsius, minCelsius) >= MIN_TEMPERATURE_SPAN_CELSIUS
      ? null
      : 'temperaturesTooClose',
  deriveLimits: ({ minCelsius, maxCelsius }) => [
    createLimit({ ...LIMIT, direction: 'below', threshold: minCelsius }),
    createLimit({ ...LIMIT, direction: 'above', threshold: maxCelsius }),
  ],
};

export const hvacRule: SensorRule<HvacThresholds> = {
  frame: { states: ['on', 'off'], value: { ...FRAME_FIELD, isOptional: true } },
  alertTypes: [],
  defaultThresholds: { targetCelsius: 21 },
  thresholdFields: { targetCelsius: { quantity: 'temperature', min: 5, max: 35 } },
  deriveLimits: () => [],
};
