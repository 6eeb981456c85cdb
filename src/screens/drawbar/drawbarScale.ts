import type { Range } from '../../domain/numberField';
import type { DrawbarThresholds } from '../../domain/rules/drawbarRule';

/** The gauges extend a quarter past the maximum, so that an overload has room to show. */
export function getDrawbarScale({ maxKg }: DrawbarThresholds): Range {
  return { min: 0, max: maxKg * 1.25 };
}
