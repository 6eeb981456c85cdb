import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import type { MeasuredAngles } from '../../domain/level';
import { useEasedValue } from '../../hooks/useEasedValue';
import { darkPalette } from '../../theme/palettes';
import { TONE_COLORS, type Tone } from '../../theme/tones';
import { usePalette } from '../../theme/usePalette';
import { BUBBLE_RADIUS, calculateBubblePosition, GAUGE_VIEW_BOX } from './bubbleGeometry';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const GLOW_RADIUS = 2 * BUBBLE_RADIUS;
const HIGHLIGHT_OFFSET = -7;

interface BubbleProps {
  angles: MeasuredAngles;
  tone: Tone;
}

/** A layer over `GaugeFace`, so that the face is not redrawn while the bubble moves. */
export function Bubble({ angles, tone }: BubbleProps): ReactNode {
  const palette = usePalette();
  const colorName = TONE_COLORS[tone].status;
  // The light palette's status colours are for text, and its amber looks brown as a fill.
  const color = darkPalette[colorName];
  const position = calculateBubblePosition(angles);
  const x = useEasedValue(position.x);
  const y = useEasedValue(position.y);
  const centerProps = useAnimatedProps(() => ({ cx: x.get(), cy: y.get() }));
  const highlightProps = useAnimatedProps(() => ({
    cx: x.get() + HIGHLIGHT_OFFSET,
    cy: y.get() + HIGHLIGHT_OFFSET,
  }));

  return (
    <Svg width="100%" height="100%" viewBox={GAUGE_VIEW_BOX} style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient id="bubbleGlow">
          <Stop offset={0.45} stopColor={color} stopOpacity={0.34} />
          <Stop offset={0.7} stopColor={color} stopOpacity={0.1} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <AnimatedCircle r={GLOW_RADIUS} fill="url(#bubbleGlow)" animatedProps={centerProps} />
      <AnimatedCircle
        r={BUBBLE_RADIUS}
        fill={color}
        stroke={palette[colorName]}
        animatedProps={centerProps}
      />
      <AnimatedCircle r={5} fill={palette.onAlarm} opacity={0.55} animatedProps={highlightProps} />
    </Svg>
  );
}
