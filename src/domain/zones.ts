import { findExceededLimit, type Limit } from './limits';
import { clampToRange, type Range } from './numberField';
import type { SensorStatus } from './status';

export interface Zone extends Range {
  status: SensorStatus;
}

/** Splits a gauge's `scale` at each limit of the first value. */
export function calculateZones(limits: Limit[], scale: Range): Zone[] {
  const thresholds = limits
    .filter(({ field }) => field === 'value')
    .map(({ threshold }) => clampToRange(threshold, scale));
  const upperBounds = [...thresholds, scale.max].sort((first, second) => first - second);
  return upperBounds
    .map((max, index): Zone => {
      const min = upperBounds[index - 1] ?? scale.min;
      const exceededLimit = findExceededLimit(limits, { value: (min + max) / 2, value2: null });
      return { min, max, status: exceededLimit?.status ?? 'normal' };
    })
    .filter(({ min, max }) => max > min);
}

/** Returns the position of `value` on `scale`, from 0 to 1. */
export function calculateScaleFraction(value: number, scale: Range): number {
  return (clampToRange(value, scale) - scale.min) / (scale.max - scale.min);
}
