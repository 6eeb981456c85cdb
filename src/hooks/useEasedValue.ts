import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

const TIMING = { duration: 300, easing: Easing.out(Easing.cubic) };

/** Follows `target` on the UI thread. The first value is immediate, as is any with reduced motion. */
export function useEasedValue(target: number): SharedValue<number> {
  const easedValue = useSharedValue(target);
  useEffect(() => {
    easedValue.set(withTiming(target, TIMING));
  }, [easedValue, target]);
  return easedValue;
}
