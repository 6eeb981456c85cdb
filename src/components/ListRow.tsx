import type { ReactNode } from 'react';
import { Pressable, View, type AccessibilityProps } from 'react-native';

import { useHasLargeText } from '../hooks/useHasLargeText';
import { createThemedStyles } from '../theme/createThemedStyles';
import { spacing } from '../theme/metrics';
import type { ColorName } from '../theme/palettes';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface ListRowProps extends AccessibilityProps {
  title: string;
  description?: string;
  icon?: IconName;
  iconColor?: ColorName;
  titleColor?: ColorName;
  /** Defaults to a chevron when the row is pressable. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  description,
  icon,
  iconColor,
  titleColor,
  onPress,
  isDisabled,
  trailing = onPress && <Icon name="chevron-right" />,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const content = (
    <>
      {icon && !hasLargeText && <Icon name={icon} color={iconColor} />}
      <View style={styles.text}>
        <AppText variant="bodyMedium" color={titleColor}>
          {title}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" color="onSurfaceVariant">
            {description}
          </AppText>
        )}
      </View>
      {trailing}
    </>
  );

  if (!onPress) {
    return (
      <View {...accessibilityProps} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={title}
      accessibilityHint={description}
      {...accessibilityProps}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    minHeight: 56,
    paddingVertical: 10,
    paddingHorizontal: spacing.card,
  },
  text: { flex: 1, gap: 2 },
  pressed: { backgroundColor: palette.surfaceVariant },
}));
