import BigNumber from 'bignumber.js';

export type Quantity =
  'percent' | 'mass' | 'pressure' | 'temperature' | 'voltage' | 'angle' | 'length';

export type Unit = 'percent' | 'kg' | 'bar' | 'psi' | 'C' | 'F' | 'V' | 'degree' | 'm';

export interface UnitPreferences {
  pressureUnit: 'bar' | 'psi';
  tempUnit: 'C' | 'F';
}

/** The unit in which each quantity is received, stored and judged. */
const BASE_UNITS: Record<Quantity, Unit> = {
  percent: 'percent',
  mass: 'kg',
  pressure: 'bar',
  temperature: 'C',
  voltage: 'V',
  angle: 'degree',
  length: 'm',
};

export interface FractionDigits {
  min: number;
  max: number;
}

/** The precision of a displayed reading, and of a limit that the owner sets. */
export const UNIT_PRECISIONS: Record<Unit, { reading: FractionDigits; limit: FractionDigits }> = {
  percent: { reading: { min: 0, max: 0 }, limit: { min: 0, max: 1 } },
  kg: { reading: { min: 0, max: 1 }, limit: { min: 0, max: 2 } },
  bar: { reading: { min: 1, max: 1 }, limit: { min: 1, max: 2 } },
  psi: { reading: { min: 1, max: 1 }, limit: { min: 1, max: 1 } },
  C: { reading: { min: 1, max: 1 }, limit: { min: 0, max: 1 } },
  F: { reading: { min: 1, max: 1 }, limit: { min: 0, max: 1 } },
  V: { reading: { min: 1, max: 1 }, limit: { min: 1, max: 2 } },
  degree: { reading: { min: 1, max: 1 }, limit: { min: 1, max: 1 } },
  m: { reading: { min: 1, max: 2 }, limit: { min: 0, max: 2 } },
};

const PSI_PER_BAR = 14.5038;

export function getDisplayUnit(quantity: Quantity, preferences: UnitPreferences): Unit {
  if (quantity === 'pressure') return preferences.pressureUnit;
  if (quantity === 'temperature') return preferences.tempUnit;
  return BASE_UNITS[quantity];
}

export function convertFromBaseUnit(baseValue: number, unit: Unit): number {
  if (unit === 'psi') return new BigNumber(baseValue).times(PSI_PER_BAR).toNumber();
  if (unit === 'F') return new BigNumber(baseValue).times(9).div(5).plus(32).toNumber();
  return baseValue;
}

export function convertToBaseUnit(value: number, unit: Unit): number {
  if (unit === 'psi') return new BigNumber(value).div(PSI_PER_BAR).toNumber();
  if (unit === 'F') return new BigNumber(value).minus(32).times(5).div(9).toNumber();
  return value;
}
