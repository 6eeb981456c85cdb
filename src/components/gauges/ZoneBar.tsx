import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Limit } from '../../domain/limits';
import type { Range } from '../../domain/numberField';
import { calculateScaleFraction, calculateZones } from '../../domain/zones';
import { useEasedValue } from '../../hooks/useEasedValue';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { TONE_COLORS, type Tone } from '../../theme/tones';
import { usePalette } from '../../theme/usePalette';

interface ZoneSegmentsProps extends Range {
  limits: Limit[];
  tone: Tone;
}

const ZoneSegments = memo(function ZoneSegments({
  limits,
  tone,
  ...scale
}: ZoneSegmentsProps): ReactNode {
  const palette = usePalette();
  const styles = useStyles();
  return calculateZones(limits, scale).map(({ min, max, status }) => {
    const backgroundColor = palette[TONE_COLORS[tone === 'neutral' ? tone : status].graphic];
    return (
      <View key={min} style={{ flex: (100 * (max - min)) / (scale.max - scale.min) }}>
        <View style={[styles.segment, status !== tone && styles.inactive, { backgroundColor }]} />
      </View>
    );
  });
});

interface ZoneBarProps {
  value: number;
  limits: Limit[];
  scale: Range;
  tone: Tone;
}

/** A bar of the zones that `limits` define, with a marker at `value`. */
export function ZoneBar({ value, limits, scale, tone }: ZoneBarProps): ReactNode {
  const palette = usePalette();
  const styles = useStyles();
  const fraction = useEasedValue(calculateScaleFraction(value, scale));
  const markerPosition = useAnimatedStyle(() => ({ left: `${fraction.get() * 100}%` }));
  return (
    <View aria-hidden style={styles.bar}>
      <ZoneSegments limits={limits} tone={tone} {...scale} />
      <Animated.View
        style={[styles.marker, { borderColor: palette[TONE_COLORS[tone].surface] }, markerPosition]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  bar: { flexDirection: 'row', alignItems: 'center', height: 24 },
  segment: { height: 8, marginHorizontal: 1, borderRadius: 4 },
  inactive: { opacity: 0.4 },
  marker: {
    position: 'absolute',
    top: 0,
    width: 10,
    height: 24,
    marginLeft: -5,
    borderRadius: 5,
    borderWidth: 2,
    backgroundColor: palette.onSurface,
  },
}));
