import type { TFunction } from 'i18next';

import type { UnitPreferences } from '../domain/units';
import { createNumberFormatter, type NumberFormatter } from './numberFormatter';
import { createSensorNameFormatter, type SensorNameFormatter } from './sensorNameFormatter';
import { createTimeFormatter, type TimeFormatter } from './timeFormatter';

/** Turns values into text, identically for screens and notifications. */
export interface Formatter extends NumberFormatter, TimeFormatter, SensorNameFormatter {
  t: TFunction;
  startOfToday: number;
}

export function createFormatter(
  t: TFunction,
  locale: string,
  units: UnitPreferences,
  startOfToday: number,
): Formatter {
  return {
    t,
    startOfToday,
    ...createNumberFormatter(t, locale, units),
    ...createTimeFormatter(t, locale, startOfToday),
    ...createSensorNameFormatter(t),
  };
}
