import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getDisplayRange, parseNumberField, type NumberField } from '../domain/numberField';
import { UNIT_PRECISIONS } from '../domain/units';
import { useFormatter } from './useStores';

/** One field of a form. `value` is in the base unit, and `text` in the owner's unit. */
export interface NumberFieldControl {
  field: NumberField;
  /** The last valid value. */
  value: number | null;
  text: string;
  error: string | null;
  setText: (text: string) => void;
  setValue: (baseValue: number) => void;
  /** Shows the error, if there is one. It stays hidden while the owner is still typing. */
  revealError: () => void;
}

export interface NumberForm<Values> {
  /** The last valid value of each field. An untouched field keeps its exact initial value. */
  values: Values;
  hasChanges: boolean;
  getControl: (name: keyof Values) => NumberFieldControl;
  setValues: (values: Values) => void;
  /** Shows every error, and returns whether there is none. */
  validateFields: () => boolean;
}

interface TypedInput {
  text: string;
  isValid: boolean;
  isErrorShown: boolean;
}

export function useNumberForm<Values extends Record<string, number | null>>(
  fields: Record<keyof Values, NumberField>,
  initialValues: Values,
): NumberForm<Values> {
  type Name = keyof Values;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [values, setValues] = useState(initialValues);
  const [inputs, setInputs] = useState<Partial<Record<Name, TypedInput>>>({});
  const names: Name[] = Object.keys(fields);
  const invalidNames = names.filter((name) => inputs[name]?.isValid === false);

  function formatValue(name: Name, value: number | null = null): string {
    return value === null ? '' : formatter.formatInput(value, fields[name].quantity);
  }

  function formatRangeError(field: NumberField): string {
    const unit = formatter.getUnit(field.quantity);
    const { min, max } = getDisplayRange(field, unit);
    const { limit: digits } = UNIT_PRECISIONS[unit];
    return t('editor.rangeError', {
      min: formatter.formatNumber(min, digits),
      max: formatter.appendUnit(formatter.formatNumber(max, digits), field.quantity),
    });
  }

  function setText(name: Name, text: string): void {
    const field = fields[name];
    // The initial text may be rounded, so parsing it would change a value that the owner kept.
    const value =
      text === formatValue(name, initialValues[name])
        ? initialValues[name]
        : parseNumberField(text, field, formatter.getUnit(field.quantity));
    const isValid = value !== 'invalid';
    setInputs((current) => ({ ...current, [name]: { text, isValid, isErrorShown: false } }));
    if (isValid) setValues((current) => ({ ...current, [name]: value }));
  }

  function revealError(name: Name): void {
    setInputs((current) => ({
      ...current,
      [name]: current[name] && { ...current[name], isErrorShown: true },
    }));
  }

  return {
    values,
    hasChanges:
      invalidNames.length > 0 || names.some((name) => values[name] !== initialValues[name]),

    getControl(name) {
      const input = inputs[name];
      return {
        field: fields[name],
        value: values[name] ?? null,
        text: input?.text ?? formatValue(name, values[name]),
        error: input?.isErrorShown && !input.isValid ? formatRangeError(fields[name]) : null,
        setText: (text) => setText(name, text),
        setValue: (baseValue) => setText(name, formatValue(name, baseValue)),
        revealError: () => revealError(name),
      };
    },

    setValues(newValues) {
      setValues(newValues);
      setInputs({});
    },

    validateFields() {
      invalidNames.forEach(revealError);
      return invalidNames.length === 0;
    },
  };
}
