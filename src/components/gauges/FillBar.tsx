import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useEasedValue } from '../../hooks/useEasedValue';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { TONE_COLORS, type Tone } from '../../theme/tones';
import { usePalette } from '../../theme/usePalette';

interface FillBarProps {
  percent: number;
  tone: Tone;
  orientation: 'horizontal' | 'vertical';
}

export function FillBar({ percent, tone, orientation }: FillBarProps): ReactNode {
  const styles = useStyles();
  const backgroundColor = usePalette()[TONE_COLORS[tone].graphic];
  const easedPercent = useEasedValue(percent);
  const fillSize = useAnimatedStyle(() =>
    orientation === 'vertical'
      ? { height: `${easedPercent.get()}%` }
      : { width: `${easedPercent.get()}%` },
  );
  return (
    <View aria-hidden style={[styles.track, styles[orientation]]}>
      <Animated.View style={[{ backgroundColor }, fillSize]} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  track: { overflow: 'hidden', backgroundColor: palette.outline },
  horizontal: { flexDirection: 'row', height: 8, borderRadius: 4 },
  vertical: { justifyContent: 'flex-end', width: '18%', maxWidth: 18, height: 64, borderRadius: 7 },
}));
