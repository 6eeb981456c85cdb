import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle, G, Path, Text as SvgText } from 'react-native-svg';

import type { Range } from '../../domain/numberField';
import type { LiveSensor } from '../../domain/sensor';
import { getQuantity } from '../../domain/sensorRules';
import { calculateScaleFraction, calculateZones } from '../../domain/zones';
import { useEasedValue } from '../../hooks/useEasedValue';
import { useFormatter } from '../../hooks/useStores';
import { getSensorTone, TONE_COLORS } from '../../theme/tones';
import { fontFamilies, textStyles } from '../../theme/typography';
import { usePalette } from '../../theme/usePalette';
import {
  calculateDialPoint,
  calculateSweepLength,
  createArcPath,
  createTicksPath,
  DIAL_HEIGHT,
  DIAL_WIDTH,
  getLabelAnchor,
} from './dialGeometry';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const TRACK_RADIUS = 100;
const ZONE_RADIUS = 117;
const LABEL_RADIUS = 130;
const ZONE_GAP_FRACTION = 0.006;
const TRACK_LENGTH = calculateSweepLength(TRACK_RADIUS);
const TRACK_PATH = createArcPath(0, 1, TRACK_RADIUS);
const TICKS_PATH = createTicksPath(25, 85);

/** A longer number is set smaller, so that it stays inside the ticks. */
const MAX_FULL_SIZE_LENGTH = 4;

interface DialProps {
  sensor: LiveSensor;
  scale: Range;
}

/** A sensor's value inside an arc, ringed by the zones of its limits. */
export function Dial({ sensor, scale }: DialProps): ReactNode {
  const formatter = useFormatter();
  const palette = usePalette();
  const tone = getSensorTone(sensor);
  const colors = TONE_COLORS[tone];
  const quantity = getQuantity(sensor.kind, 'value');
  const numberText = formatter.formatReadingNumber(sensor);
  const { fontSize } =
    numberText.length > MAX_FULL_SIZE_LENGTH ? textStyles.heroValue : textStyles.dialValue;

  const fraction = useEasedValue(calculateScaleFraction(sensor.value ?? scale.min, scale));
  const fillProps = useAnimatedProps(() => ({
    strokeDashoffset: TRACK_LENGTH * (1 - fraction.get()),
  }));
  const markerProps = useAnimatedProps(() => {
    const { x, y } = calculateDialPoint(fraction.get(), TRACK_RADIUS);
    return { cx: x, cy: y };
  });

  return (
    <View
      accessible
      role="img"
      aria-label={formatter.formatSpokenReading(sensor)}
      style={styles.dial}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${DIAL_WIDTH} ${DIAL_HEIGHT}`}>
        {calculateZones(sensor.limits, scale).map(({ min, max, status }) => {
          const startFraction = calculateScaleFraction(min, scale);
          const endFraction = calculateScaleFraction(max, scale);
          const label = calculateDialPoint(startFraction, LABEL_RADIUS);
          return (
            <G key={min}>
              <Path
                d={createArcPath(
                  startFraction + ZONE_GAP_FRACTION,
                  endFraction - ZONE_GAP_FRACTION,
                  ZONE_RADIUS,
                )}
                stroke={palette[TONE_COLORS[tone === 'neutral' ? tone : status].graphic]}
                strokeWidth={4}
                strokeLinecap="round"
                fill="none"
              />
              <SvgText
                x={label.x}
                y={label.y + 4}
                textAnchor={getLabelAnchor(startFraction)}
                fontFamily={fontFamilies.medium}
                fontSize={12}
                fill={palette.onSurfaceVariant}
              >
                {formatter.formatLimitNumber(min, quantity)}
              </SvgText>
            </G>
          );
        })}
        <G fill="none" strokeLinecap="round" strokeWidth={14}>
          <Path
            d={TICKS_PATH}
            stroke={palette.onSurfaceVariant}
            strokeOpacity={0.5}
            strokeWidth={1.2}
          />
          <Path d={TRACK_PATH} stroke={palette.onSurfaceVariant} strokeOpacity={0.18} />
          <AnimatedPath
            d={TRACK_PATH}
            stroke={palette[colors.graphic]}
            strokeDasharray={[TRACK_LENGTH, 2 * TRACK_LENGTH]}
            animatedProps={fillProps}
          />
        </G>
        <AnimatedCircle
          r={10}
          fill={palette.onSurface}
          stroke={palette[colors.surface]}
          strokeWidth={3}
          animatedProps={markerProps}
        />
        <SvgText
          x={DIAL_WIDTH / 2}
          y={162}
          textAnchor="middle"
          fontFamily={fontFamilies.bold}
          fontSize={fontSize}
          letterSpacing={-2}
          fill={palette[colors.value]}
        >
          {numberText}
        </SvgText>
        <SvgText
          x={DIAL_WIDTH / 2}
          y={188}
          textAnchor="middle"
          fontFamily={fontFamilies.medium}
          fontSize={17}
          fill={palette.onSurfaceVariant}
        >
          {formatter.formatUnit(quantity)}
        </SvgText>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { width: '100%', aspectRatio: DIAL_WIDTH / DIAL_HEIGHT },
});
