import type { TFunction } from 'i18next';

import { roundDecimal, subtractDecimal } from '../domain/decimal';
import { roundWithinBoundaries } from '../domain/limits';
import type { ValueField } from '../domain/reading';
import type { LiveSensor } from '../domain/sensor';
import { getQuantity } from '../domain/sensorRules';
import {
  convertFromBaseUnit,
  getDisplayUnit,
  UNIT_PRECISIONS,
  type FractionDigits,
  type Quantity,
  type Unit,
  type UnitPreferences,
} from '../domain/units';

/** A numeric reading with the limits that its rounding must not cross. */
type NumericReading = Pick<LiveSensor, 'kind' | 'limits' | ValueField>;

/** Takes values in base units, and formats them in the owner's units and the phone's locale. */
export interface NumberFormatter {
  getUnit(quantity: Quantity): Unit;
  /** "kg" */
  formatUnit(quantity: Quantity): string;
  /** "1,200", with no conversion. */
  formatNumber(value: number, fractionDigits?: FractionDigits): string;
  /** "78" and "mass" give "78 kg". */
  appendUnit(numberText: string, quantity: Quantity): string;
  /** "20.5" */
  formatReadingNumber(reading: NumericReading, field?: ValueField): string;
  /** "20.5 °C" */
  formatReading(reading: NumericReading, field?: ValueField): string;
  /** "20.5 degrees Celsius", for screen readers. */
  formatSpokenReading(reading: NumericReading, field?: ValueField): string;
  /** The distance of the displayed `value` from `threshold`, without the unit: "8". */
  formatMarginNumber(reading: NumericReading, threshold: number): string;
  /** "22" */
  formatLimitNumber(baseValue: number, quantity: Quantity): string;
  /** "22 °C" */
  formatLimit(baseValue: number, quantity: Quantity): string;
  /** "1200" or "82,5": text that `parseNumberField` accepts. */
  formatInput(baseValue: number, quantity: Quantity): string;
}

export function createNumberFormatter(
  t: TFunction,
  locale: string,
  units: UnitPreferences,
): NumberFormatter {
  // Constructing an Intl format is slow, so it happens here and not while raising an alert.
  const createFormat = (minimumFractionDigits: number): Intl.NumberFormat =>
    new Intl.NumberFormat(locale, { minimumFractionDigits, maximumFractionDigits: 2 });
  const plainFormat = createFormat(0);
  const decimalFormat = createFormat(1);
  const decimalSeparator = decimalFormat.format(0).includes(',') ? ',' : '.';

  const getUnit = (quantity: Quantity): Unit => getDisplayUnit(quantity, units);

  function formatNumber(value: number, { min, max }: FractionDigits = { min: 0, max: 2 }): string {
    return (min === 0 ? plainFormat : decimalFormat).format(roundDecimal(value, max));
  }

  function appendUnit(numberText: string, quantity: Quantity): string {
    return t(`units.${getUnit(quantity)}.amount`, { number: numberText });
  }

  function roundReading(reading: NumericReading, field: ValueField, unit: Unit): number {
    const boundaries = reading.limits
      .filter((limit) => limit.field === field)
      .map(({ direction, threshold }) => ({
        direction,
        threshold: convertFromBaseUnit(threshold, unit),
      }));
    const value = convertFromBaseUnit(reading[field] ?? 0, unit);
    const precision = UNIT_PRECISIONS[unit];
    return roundWithinBoundaries(value, precision.reading.max, boundaries, precision.limit.max);
  }

  function formatReadingNumber(reading: NumericReading, field: ValueField = 'value'): string {
    if (reading[field] === null) return t('common.noValue');
    const unit = getUnit(getQuantity(reading.kind, field));
    return formatNumber(roundReading(reading, field, unit), UNIT_PRECISIONS[unit].reading);
  }

  function formatLimitNumber(baseValue: number, quantity: Quantity): string {
    const unit = getUnit(quantity);
    return formatNumber(convertFromBaseUnit(baseValue, unit), UNIT_PRECISIONS[unit].limit);
  }

  return {
    getUnit,
    formatNumber,
    appendUnit,
    formatReadingNumber,
    formatLimitNumber,
    formatUnit: (quantity) => t(`units.${getUnit(quantity)}.symbol`),
    formatLimit: (baseValue, quantity) =>
      appendUnit(formatLimitNumber(baseValue, quantity), quantity),

    formatReading: (reading, field = 'value') =>
      appendUnit(formatReadingNumber(reading, field), getQuantity(reading.kind, field)),

    formatSpokenReading(reading, field = 'value') {
      const unit = getUnit(getQuantity(reading.kind, field));
      return t(`units.${unit}.spoken`, { number: formatReadingNumber(reading, field) });
    },

    formatMarginNumber(reading, threshold) {
      const unit = getUnit(getQuantity(reading.kind, 'value'));
      const margin = subtractDecimal(
        roundReading(reading, 'value', unit),
        convertFromBaseUnit(threshold, unit),
      );
      return formatNumber(Math.abs(margin), UNIT_PRECISIONS[unit].limit);
    },

    formatInput(baseValue, quantity) {
      const unit = getUnit(quantity);
      const { min, max } = UNIT_PRECISIONS[unit].limit;
      const value = roundDecimal(convertFromBaseUnit(baseValue, unit), max);
      const text = Number.isInteger(value) ? value.toFixed(min) : String(value);
      return text.replace('.', decimalSeparator);
    },
  };
}
