import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useEasedValue } from '../../hooks/useEasedValue';

interface TiltedViewProps {
  clockwiseDegrees: number;
  children: ReactNode;
}

export function TiltedView({ clockwiseDegrees, children }: TiltedViewProps): ReactNode {
  const degrees = useEasedValue(clockwiseDegrees);
  const style = useAnimatedStyle(() => ({
    transform: [{ rotate: `${degrees.get().toFixed(2)}deg` }],
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
