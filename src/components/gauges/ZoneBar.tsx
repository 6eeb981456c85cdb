import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { findExceededLimit } from '../../domain/limits';
import { clampToRange, isInRange, type Range } from '../../domain/numberField';
import type { LiveSensor } from '../../domain/sensor';
import { calculateScaleFraction, calculateZones } from '../../domain/zones';
import { useEasedValue } from '../../hooks/useEasedValue';
import { getSensorTone, TONE_COLORS, type Tone } from '../../theme/tones';
import { usePalette } from '../../theme/usePalette';

interface ZoneSegmentProps {
  widthPercent: number;
  tone: Tone;
  isActive: boolean;
}

const ZoneSegment = memo(function ZoneSegment({
  widthPercent,
  tone,
  isActive,
}: ZoneSegmentProps): ReactNode {
  const backgroundColor = usePalette()[TONE_COLORS[tone].graphic];
  return (
    <View style={{ width: `${widthPercent}%` }}>
      <View style={[styles.segment, !isActive && styles.inactive, { backgroundColor }]} />
    </View>
  );
});

interface ZoneBarProps {
  sensor: LiveSensor;
  scale: Range;
}

/** A bar of the zones that a sensor's limits define, with a marker at its value. */
export function ZoneBar({ sensor, scale }: ZoneBarProps): ReactNode {
  const palette = usePalette();
  const { limits, isStale } = sensor;
  const value = clampToRange(sensor.value ?? scale.min, scale);
  const valueStatus = findExceededLimit(limits, { value, value2: null })?.status ?? 'normal';
  const fraction = useEasedValue(calculateScaleFraction(value, scale));
  const markerPosition = useAnimatedStyle(() => ({ left: `${fraction.get() * 100}%` }));
  const markerColors = {
    backgroundColor: isStale ? palette.onSurfaceVariant : palette.onSurface,
    borderColor: palette[TONE_COLORS[getSensorTone(sensor)].surface],
  };

  return (
    <View aria-hidden style={styles.bar}>
      {calculateZones(limits, scale).map((zone) => (
        <ZoneSegment
          key={zone.min}
          widthPercent={(100 * (zone.max - zone.min)) / (scale.max - scale.min)}
          tone={isStale ? 'neutral' : zone.status}
          isActive={!isStale && zone.status === valueStatus && isInRange(value, zone)}
        />
      ))}
      <Animated.View style={[styles.marker, markerColors, markerPosition]} />
    </View>
  );
}

const styles = StyleSheet.create({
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
  },
});
