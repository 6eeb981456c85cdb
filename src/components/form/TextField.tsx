import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TextInput, type TextInputProps, useTheme } from 'react-native-paper';

import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import type { AppTheme } from '../../theme/appTheme';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { BUTTON_HEIGHT, radii, spacing } from '../../theme/metrics';
import { LIMITED_FONT_SCALE } from '../../theme/typography';
import { AppText } from '../AppText';

interface TextFieldProps extends Omit<TextInputProps, 'label' | 'error'> {
  /** For screen readers. The caller shows the visible label and a `FieldError`. */
  label: string;
  hasError?: boolean;
  /** A unit or a character count. Unlike `TextInput.Affix`, it also shows in an empty field. */
  suffix?: string;
}

export function TextField({
  label,
  hasError,
  suffix,
  style,
  contentStyle,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { palette, colorScheme } = useTheme<AppTheme>();
  const styles = useStyles();
  const [suffixWidth, handleSuffixLayout] = useLayoutWidth();
  const hasSuffix = suffix !== undefined;
  return (
    <View>
      <TextInput
        mode="outlined"
        keyboardAppearance={colorScheme}
        accessibilityLabel={label}
        error={hasError}
        activeOutlineColor={palette.secondary}
        outlineStyle={styles.outline}
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        {...inputProps}
        style={[styles.input, style]}
        contentStyle={[hasSuffix && { paddingRight: suffixWidth }, contentStyle]}
      />
      {hasSuffix && (
        <View onLayout={handleSuffixLayout} style={styles.suffix}>
          <AppText color="onSurfaceVariant" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
            {suffix}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  input: { height: BUTTON_HEIGHT, backgroundColor: palette.surface },
  outline: { borderRadius: radii.button },
  suffix: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    justifyContent: 'center',
    paddingLeft: spacing.xs,
    paddingRight: spacing.gap,
    pointerEvents: 'none',
  },
}));
