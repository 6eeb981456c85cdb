import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInputProps } from 'react-native';

import { countNicknameCharacters, MAX_NICKNAME_LENGTH } from '../../domain/vehicle';
import { spacing } from '../../theme/metrics';
import { FieldError } from './FieldError';
import { TextField } from './TextField';

interface NicknameFieldProps extends Pick<
  TextInputProps,
  'autoFocus' | 'editable' | 'onChangeText' | 'onSubmitEditing'
> {
  text: string;
  /** An empty field is an error only once its form has been submitted. */
  hasSubmitted: boolean;
}

export function NicknameField({
  text,
  hasSubmitted,
  ...inputProps
}: NicknameFieldProps): ReactNode {
  const { t } = useTranslation();
  const length = countNicknameCharacters(text);
  const hasError = length > MAX_NICKNAME_LENGTH || (hasSubmitted && length === 0);

  return (
    <View style={styles.field}>
      <TextField
        {...inputProps}
        label={t('vehicles.nickname.label')}
        placeholder={t('vehicles.nickname.placeholder')}
        suffix={t('vehicles.nickname.counter', { length, max: MAX_NICKNAME_LENGTH })}
        value={text}
        hasError={hasError}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      {hasError && (
        <FieldError message={t('vehicles.nickname.error', { max: MAX_NICKNAME_LENGTH })} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
