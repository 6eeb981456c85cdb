import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { FieldError } from '../../components/form/FieldError';
import { TextField } from '../../components/form/TextField';
import { Icon } from '../../components/Icon';
import { spacing } from '../../theme/metrics';
import { LIMITED_FONT_SCALE } from '../../theme/typography';

const ICON_SIZE = 20;

interface EmailFieldProps {
  text: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

export function EmailField({ text, error, onChangeText, onSubmit }: EmailFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <AppText variant="label" color="onSurfaceVariant" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
        {t('auth.email.label')}
      </AppText>
      <View>
        <TextField
          label={t('auth.email.label')}
          placeholder={t('auth.email.placeholder')}
          value={text}
          hasError={error !== undefined}
          keyboardType="email-address"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
          onChangeText={onChangeText}
          onSubmitEditing={() => onSubmit()}
          contentStyle={styles.input}
        />
        {/* Paper's TextInput.Icon is a button, and this icon does nothing. */}
        <View style={styles.icon}>
          <Icon name="email-outline" size={ICON_SIZE} />
        </View>
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  input: { marginLeft: ICON_SIZE + spacing.gap },
  icon: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: spacing.gutter,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
