import { createLimit } from '../limits';
import type { NumberField } from '../numberField';
import { PERCENT_FRAME_FIELD, PERCENT_HYSTERESIS, type SensorRule } from './SensorRule';

export type TankThresholds = { warningPercent: number; criticalPercent: number };
export type GasLevelThresholds = { warningPercent: number };

const TANK_THRESHOLD_FIELD: NumberField = { quantity: 'percent', min: 1, max: 99 };

function createTankRule(
  direction: 'above' | 'below',
): Omit<SensorRule<TankThresholds>, 'defaultThresholds'> {
  const limit = { alertType: 'tankLow', direction, hysteresis: PERCENT_HYSTERESIS } as const;
  return {
    frame: { value: PERCENT_FRAME_FIELD },
    alertTypes: ['tankLow'],
    thresholdFields: {
      warningPercent: TANK_THRESHOLD_FIELD,
      criticalPercent: TANK_THRESHOLD_FIELD,
    },
    deriveLimits: ({ warningPercent, criticalPercent }) => [
      createLimit({ ...limit, status: 'warning', threshold: warningPercent }),
      createLimit({ ...limit, status: 'critical', threshold: criticalPercent }),
    ],
  };
}

export const freshTankRule: SensorRule<TankThresholds> = {
  ...createTankRule('below'),
  defaultThresholds: { warningPercent: 20, criticalPercent: 10 },
  findConflict: ({ warningPercent, criticalPercent }) =>
    criticalPercent < warningPercent ? null : 'criticalNotBelowWarning',
};

/** The waste tank runs low on free capacity, so its limits are upper limits. */
export const wasteTankRule: SensorRule<TankThresholds> = {
  ...createTankRule('above'),
  defaultThresholds: { warningPercent: 80, criticalPercent: 90 },
  findConflict: ({ warningPercent, criticalPercent }) =>
    criticalPercent > warningPercent ? null : 'criticalNotAboveWarning',
};

export const gasLevelRule: SensorRule<GasLevelThresholds> = {
  frame: { value: PERCENT_FRAME_FIELD },
  alertTypes: ['gasLow'],
  defaultThresholds: { warningPercent: 15 },
  thresholdFields: { warningPercent: { quantity: 'percent', min: 1, max: 90 } },
  deriveLimits: ({ warningPercent }) => [
    createLimit({
      alertType: 'gasLow',
      status: 'warning',
      direction: 'below',
      threshold: warningPercent,
      hysteresis: PERCENT_HYSTERESIS,
    }),
  ],
};
