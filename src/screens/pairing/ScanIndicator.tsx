import { useEffect, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Icon } from '../../components/Icon';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/metrics';
import { createTint } from '../../theme/palettes';

const MAX_DIAMETER = 190;
/** Leaves room for the first hubs on a short screen. */
const MAX_WINDOW_HEIGHT_SHARE = 0.23;
const PULSE_TIMING = { duration: 2000, easing: Easing.out(Easing.quad) };

/** With reduced motion the animation jumps to its end, where the ring is transparent. */
function PulseRing(): ReactNode {
  const styles = useStyles();
  const progress = useSharedValue(0);
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: 0.8 * (1 - progress.get()),
    transform: [{ scale: 0.5 + 0.5 * progress.get() }],
  }));

  useEffect(() => {
    progress.set(withRepeat(withTiming(1, PULSE_TIMING), -1));
  }, [progress]);

  return <Animated.View style={[styles.ring, styles.outerRing, pulseStyle]} />;
}

export function ScanIndicator({ isScanning }: { isScanning: boolean }): ReactNode {
  const styles = useStyles();
  const diameter = Math.min(MAX_DIAMETER, useWindowDimensions().height * MAX_WINDOW_HEIGHT_SHARE);
  return (
    <View style={[styles.indicator, { width: diameter, height: diameter }]}>
      <View style={[styles.ring, styles.outerRing]} />
      <View style={[styles.ring, styles.middleRing]} />
      <View style={[styles.ring, styles.innerRing]} />
      {isScanning && <PulseRing />}
      <Icon name="bluetooth" size={40} color="secondary" />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  indicator: { alignItems: 'center', justifyContent: 'center', marginVertical: spacing.card },
  ring: {
    position: 'absolute',
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: palette.secondary,
    backgroundColor: createTint(palette.secondary),
  },
  outerRing: { inset: 0, opacity: 0.2 },
  middleRing: { inset: '13%', opacity: 0.4 },
  innerRing: { inset: '25%', opacity: 0.7 },
}));
