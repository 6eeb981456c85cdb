import { multiplyDecimal } from '../decimal';
import { createLimit } from '../limits';
import type { SensorRule } from './SensorRule';

export type DrawbarThresholds = { maxKg: number; ladenWeightKg: number | null };

/** UK advice is a drawbar load of 5–7 % of the laden weight. */
export const RECOMMENDED_LADEN_SHARE = { min: 0.05, max: 0.07 };

/** A load of 25 kg satisfies German law (§ 44 StVZO) at any laden weight. */
const LOWEST_MIN_KG = 25;

export function calculateMinKg({ maxKg, ladenWeightKg }: DrawbarThresholds): number {
  const ladenShareKg = multiplyDecimal(ladenWeightKg ?? 0, RECOMMENDED_LADEN_SHARE.min);
  return Math.min(Math.max(LOWEST_MIN_KG, ladenShareKg), multiplyDecimal(maxKg, 0.8));
}

function calculateWarningKg({ maxKg }: DrawbarThresholds): number {
  return multiplyDecimal(maxKg, 0.9);
}

const LIMIT = { alertType: 'drawbarHigh', hysteresis: 2 } as const;

export const drawbarRule: SensorRule<DrawbarThresholds> = {
  frame: { value: { quantity: 'mass', min: -100, max: 500 } },
  alertTypes: ['drawbarHigh'],
  defaultThresholds: { maxKg: 100, ladenWeightKg: null },
  thresholdFields: {
    maxKg: { quantity: 'mass', min: 25, max: 150 },
    ladenWeightKg: { quantity: 'mass', min: 300, max: 3500, isOptional: true },
  },
  deriveLimits: (thresholds) => [
    // Advisory only, because a caravan on its steadies reads light for weeks.
    createLimit({
      ...LIMIT,
      status: 'advisory',
      direction: 'below',
      threshold: calculateMinKg(thresholds),
    }),
    createLimit({
      ...LIMIT,
      status: 'warning',
      direction: 'above',
      threshold: calculateWarningKg(thresholds),
    }),
    createLimit({ ...LIMIT, status: 'critical', direction: 'above', threshold: thresholds.maxKg }),
  ],
};
