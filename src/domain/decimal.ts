import BigNumber from 'bignumber.js';

// Binary floating point puts 4.5 × 1.15 just below 5.175, which would misjudge a reading at the limit.

export function addDecimal(value: number, addend: number): number {
  return new BigNumber(value).plus(addend).toNumber();
}

export function multiplyDecimal(value: number, factor: number): number {
  return new BigNumber(value).times(factor).toNumber();
}

const ROUNDING_MODES = {
  nearest: BigNumber.ROUND_HALF_UP,
  floor: BigNumber.ROUND_FLOOR,
  ceiling: BigNumber.ROUND_CEIL,
};

/** Rounds `value` to `fractionDigits`, and never returns negative zero. */
export function roundDecimal(
  value: number,
  fractionDigits: number,
  mode: keyof typeof ROUNDING_MODES = 'nearest',
): number {
  return new BigNumber(value).decimalPlaces(fractionDigits, ROUNDING_MODES[mode]).toNumber() || 0;
}

const DIFFERENCE_SCALE = 1e9;

/** Returns `value - subtrahend` without floating-point residue, cheaply enough for every frame. */
export function subtractDecimal(value: number, subtrahend: number): number {
  return Math.round((value - subtrahend) * DIFFERENCE_SCALE) / DIFFERENCE_SCALE;
}
