import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { PRESSED_OPACITY, radii, spacing, TOUCH_TARGET_SIZE } from '../theme/metrics';
import { LIMITED_FONT_SCALE } from '../theme/typography';
import { AppText } from './AppText';

interface SegmentedControlProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Stretches the segments. Beside a title, Yoga would let stretching segments fill the row. */
  isFullWidth?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isFullWidth,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [
              styles.target,
              isFullWidth && styles.stretched,
              pressed && styles.pressed,
            ]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="labelStrong"
                color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
                isCentered
                maxFontSizeMultiplier={LIMITED_FONT_SCALE}
              >
                {option.label}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.button,
    backgroundColor: palette.background,
  },
  target: {
    flexShrink: 1,
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: spacing.xs,
  },
  stretched: { flexGrow: 1 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selected: { backgroundColor: palette.surfaceRaised, borderColor: palette.outline },
  pressed: { opacity: PRESSED_OPACITY },
}));
