import { useId, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { ClipPath, Defs, G, Path } from 'react-native-svg';

import { calculateScaleFraction } from '../../domain/zones';
import { useEasedValue } from '../../hooks/useEasedValue';
import { getSensorTone, TONE_COLORS } from '../../theme/tones';
import { usePalette } from '../../theme/usePalette';
import { createFillPath, VESSEL_HEIGHT, VESSEL_WIDTH } from './vesselGeometry';
import { VesselLimitMarks } from './VesselLimitMarks';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** A tank, bottle, battery or thermometer, filled to the sensor's value, with its limits beside it. */
export function VesselGauge({
  sensor,
  shape,
  scale,
}: ComponentProps<typeof VesselLimitMarks>): ReactNode {
  const palette = usePalette();
  const clipId = useId();
  const fillColor = palette[TONE_COLORS[getSensorTone(sensor)].graphic];
  const fraction = useEasedValue(calculateScaleFraction(sensor.value ?? scale.min, scale));
  const rearWaveProps = useAnimatedProps(() => ({ d: createFillPath(shape, fraction.get(), -1) }));
  const frontWaveProps = useAnimatedProps(() => ({ d: createFillPath(shape, fraction.get(), 1) }));

  return (
    <View aria-hidden style={styles.gauge}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${VESSEL_WIDTH} ${VESSEL_HEIGHT}`}>
        <G
          stroke={palette.onSurfaceVariant}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d={shape.fittingsPath} fill={palette.surfaceVariant} fillRule="evenodd" />
          <Path d={shape.bodyPath} fill={palette.background} />
        </G>
        <Defs>
          <ClipPath id={clipId}>
            <Path d={shape.contentPath} />
          </ClipPath>
        </Defs>
        <G clipPath={`url(#${clipId})`}>
          <AnimatedPath fill={fillColor} fillOpacity={0.35} animatedProps={rearWaveProps} />
          <AnimatedPath fill={fillColor} animatedProps={frontWaveProps} />
        </G>
        {shape.symbolPath !== undefined && (
          <Path
            d={shape.symbolPath}
            fill={palette.surfaceVariant}
            stroke={palette.onSurfaceVariant}
            strokeWidth={1.5}
            strokeLinejoin="round"
          />
        )}
        <VesselLimitMarks sensor={sensor} shape={shape} scale={scale} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { width: '100%', aspectRatio: VESSEL_WIDTH / VESSEL_HEIGHT },
});
