import { Platform, type TextInputProps } from 'react-native';

import type { NumberFieldControl } from '../../hooks/useNumberForm';

/** The decimal pad has no minus key. */
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

type NumberInputProps = Pick<
  TextInputProps,
  | 'value'
  | 'onChangeText'
  | 'onBlur'
  | 'keyboardType'
  | 'returnKeyType'
  | 'selectTextOnFocus'
  | 'autoCorrect'
>;

export function getNumberInputProps({
  field,
  text,
  setText,
  revealError,
}: NumberFieldControl): NumberInputProps {
  return {
    value: text,
    onChangeText: setText,
    onBlur: revealError,
    keyboardType: field.min < 0 ? SIGNED_KEYBOARD_TYPE : 'decimal-pad',
    returnKeyType: 'done',
    selectTextOnFocus: true,
    autoCorrect: false,
  };
}
