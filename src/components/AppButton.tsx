import type { ReactNode } from 'react';
import { Button } from 'react-native-paper';

import { createThemedStyles } from '../theme/createThemedStyles';
import { BUTTON_HEIGHT, radii, spacing, TOUCH_TARGET_SIZE } from '../theme/metrics';
import type { ColorName } from '../theme/palettes';
import { LIMITED_FONT_SCALE } from '../theme/typography';
import { usePalette } from '../theme/usePalette';
import type { IconName } from './Icon';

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
  return (
    <Button
      mode={fill ? 'contained' : 'text'}
      buttonColor={fill && palette[fill]}
      textColor={palette[text]}
      icon={icon}
      loading={isPending}
      disabled={isDisabled || isPending}
      accessibilityLabel={label}
      maxFontSizeMultiplier={LIMITED_FONT_SCALE}
      onPress={() => onPress()}
      style={[styles.button, variant === 'secondary' && styles.outlined]}
      contentStyle={fill ? styles.filledContent : styles.textContent}
      labelStyle={fill && !icon && !isPending && styles.wideLabel}
    >
      {label}
    </Button>
  );
}

const useStyles = createThemedStyles((palette) => ({
  button: { borderRadius: radii.button },
  outlined: { borderWidth: 1, borderColor: palette.outline },
  filledContent: { minHeight: BUTTON_HEIGHT },
  // Paper's wider margins make room for an icon, and truncate a long label on a small phone.
  wideLabel: { marginHorizontal: spacing.gap },
  textContent: { minHeight: TOUCH_TARGET_SIZE },
}));
