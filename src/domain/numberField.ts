import { roundDecimal } from './decimal';
import {
  convertFromBaseUnit,
  convertToBaseUnit,
  UNIT_PRECISIONS,
  type Quantity,
  type Unit,
} from './units';

export interface Range {
  min: number;
  max: number;
}

/** A number with its valid range, in the base unit of `quantity`. */
export interface NumberField extends Range {
  quantity: Quantity;
  isOptional?: boolean;
}

export function isInRange(value: number, range: Range): boolean {
  return value >= range.min && value <= range.max;
}

export function clampToRange(value: number, range: Range): number {
  return Math.min(range.max, Math.max(range.min, value));
}

/** Converts `range` to `unit`, rounded inwards so that both displayed bounds are valid input. */
export function getDisplayRange(range: Range, unit: Unit): Range {
  const fractionDigits = UNIT_PRECISIONS[unit].limit.max;
  return {
    min: roundDecimal(convertFromBaseUnit(range.min, unit), fractionDigits, 'ceiling'),
    max: roundDecimal(convertFromBaseUnit(range.max, unit), fractionDigits, 'floor'),
  };
}

const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;
const GROUPED_THOUSANDS_PATTERN = /^([1-9])[.,'’\s](\d{3})$/;

/**
 * Parses `text`, typed in `unit`, into the base unit. Returns null for an empty optional field,
 * and `invalid` for anything that is not a number within the field's range.
 */
export function parseNumberField(
  text: string,
  field: NumberField,
  unit: Unit,
): number | null | 'invalid' {
  const trimmedText = text.trim();
  if (trimmedText === '' && field.isOptional) return null;

  // "1,200" is unambiguous in a field that accepts 1200 and rejects 1.2.
  const ungroupedText =
    field.max >= 1000 ? trimmedText.replace(GROUPED_THOUSANDS_PATTERN, '$1$2') : trimmedText;
  const decimalText = ungroupedText.replace(',', '.').replace('−', '-');
  if (!DECIMAL_PATTERN.test(decimalText)) return 'invalid';

  const baseValue = convertToBaseUnit(Number(decimalText), unit);
  return isInRange(baseValue, field) ? baseValue : 'invalid';
}
