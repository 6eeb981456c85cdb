import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ActivityIndicator, TouchableRipple } from 'react-native-paper';

import { createThemedStyles } from '../theme/createThemedStyles';
import { BUTTON_HEIGHT, radii, spacing, TOUCH_TARGET_SIZE } from '../theme/metrics';
import { type ColorName, createTint } from '../theme/palettes';
import { LIMITED_FONT_SCALE } from '../theme/typography';
import { usePalette } from '../theme/usePalette';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'link' | 'plain';

const VARIANT_COLORS: Record<ButtonVariant, { text: ColorName; fill?: ColorName }> = {
  primary: { text: 'onPrimary', fill: 'primary' },
  secondary: { text: 'onSurface', fill: 'surface' },
  danger: { text: 'onAlarm', fill: 'alarm' },
  link: { text: 'primary' },
  plain: { text: 'onSurfaceVariant' },
};

interface AppButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isPending?: boolean;
  isDisabled?: boolean;
}

/** Built on `TouchableRipple` so that `label` wraps: Paper's `Button` truncates it to one line. */
export function AppButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  isPending = false,
  isDisabled = false,
}: AppButtonProps): ReactNode {
  const palette = usePalette();
  const styles = useStyles();
  const { text, fill } = VARIANT_COLORS[variant];
  const isDimmed = isDisabled && !isPending;
  const color = isDimmed ? 'onSurfaceVariant' : text;

  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      rippleColor={createTint(palette[text])}
      onPress={() => onPress()}
      style={[
        styles.button,
        fill && [styles.filled, { backgroundColor: palette[isDimmed ? 'surfaceVariant' : fill] }],
        variant === 'secondary' && styles.outlined,
      ]}
    >
      <View style={styles.content}>
        {isPending && <ActivityIndicator aria-hidden size={18} color={palette[color]} />}
        {!isPending && icon && <Icon name={icon} color={color} />}
        <AppText
          variant="bodyStrong"
          color={color}
          isCentered
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </TouchableRipple>
  );
}

const useStyles = createThemedStyles((palette) => ({
  button: { justifyContent: 'center', minHeight: TOUCH_TARGET_SIZE, borderRadius: radii.button },
  filled: { minHeight: BUTTON_HEIGHT },
  outlined: { borderWidth: 1, borderColor: palette.outline },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.gap,
  },
  label: { flexShrink: 1 },
}));
