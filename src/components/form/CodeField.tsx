import { useState, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from 'react-native-paper';

import { CODE_LENGTH, extractCodeDigits } from '../../domain/credentials';
import type { AppTheme } from '../../theme/appTheme';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/metrics';
import { LIMITED_FONT_SCALE } from '../../theme/typography';
import { AppText } from '../AppText';

interface CodeFieldProps extends Omit<TextInputProps, 'value' | 'onChangeText'> {
  label: string;
  code: string;
  hasError: boolean;
  onChangeCode: (code: string) => void;
}

/** Six boxes over one input, so that paste, autofill and screen readers see a single field. */
export function CodeField({
  label,
  code,
  hasError,
  onChangeCode,
  ...inputProps
}: CodeFieldProps): ReactNode {
  const { colorScheme } = useTheme<AppTheme>();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(code.length, CODE_LENGTH - 1) : null;

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index === activeIndex && styles.activeBox,
              hasError && styles.errorBox,
            ]}
          >
            <AppText variant="tileValue" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
              {code[index]}
            </AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        keyboardType="number-pad"
        keyboardAppearance={colorScheme}
        {...inputProps}
        value={code}
        onChangeText={(text) => onChangeCode(extractCodeDigits(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  activeBox: { borderWidth: 2, borderColor: palette.secondary },
  errorBox: { borderWidth: 2, borderColor: palette.critical },
  // iOS delivers no touch to a view whose opacity is 0.01 or less.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.02,
    color: 'transparent',
    // The text has almost no width, so that a tap on any box puts the caret after the last digit.
    fontSize: 1,
  },
}));
