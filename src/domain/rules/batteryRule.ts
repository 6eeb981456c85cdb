import { createLimit } from '../limits';
import { PERCENT_FRAME_FIELD, PERCENT_HYSTERESIS, type SensorRule } from './SensorRule';

export type BatteryThresholds = {
  warningPercent: number;
  criticalPercent: number;
  criticalVolts: number;
};

const CHARGE_LIMIT = {
  alertType: 'batteryLow',
  direction: 'below',
  hysteresis: PERCENT_HYSTERESIS,
} as const;
const VOLTAGE_LIMIT = { ...CHARGE_LIMIT, hysteresis: 0.2 };

export const batteryRule: SensorRule<BatteryThresholds> = {
  frame: {
    value: PERCENT_FRAME_FIELD,
    value2: { quantity: 'voltage', min: 0, max: 36, isOptional: true },
  },
  alertTypes: ['batteryLow'],
  defaultThresholds: { warningPercent: 30, criticalPercent: 15, criticalVolts: 11.8 },
  thresholdFields: {
    warningPercent: { quantity: 'percent', min: 1, max: 90 },
    criticalPercent: { quantity: 'percent', min: 1, max: 90 },
    criticalVolts: { quantity: 'voltage', min: 10, max: 13 },
  },
  findConflict: ({ warningPercent, criticalPercent }) =>
    criticalPercent < warningPercent ? null : 'criticalNotBelowWarning',
  deriveLimits: ({ warningPercent, criticalPercent, criticalVolts }) => [
    createLimit({ ...CHARGE_LIMIT, status: 'warning', threshold: warningPercent }),
    createLimit({ ...CHARGE_LIMIT, status: 'critical', threshold: criticalPercent }),
    createLimit({ ...VOLTAGE_LIMIT, status: 'critical', threshold: criticalVolts }, 'value2'),
  ],
};
