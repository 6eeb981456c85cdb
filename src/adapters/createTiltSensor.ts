import { Accelerometer } from 'expo-sensors';
import { Platform } from 'react-native';

import type { TiltSensor } from '../platform/TiltSensor';

const SAMPLE_INTERVAL_MS = 50;

export function createTiltSensor(): TiltSensor {
  // At rest, iOS reports gravity and Android reports the reaction to it.
  const sign = Platform.OS === 'ios' ? -1 : 1;

  return {
    isAvailable: () => Accelerometer.isAvailableAsync(),

    watchUpVector(listener) {
      Accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
      const subscription = Accelerometer.addListener(({ x, y, z }) =>
        listener({ x: sign * x, y: sign * y, z: sign * z }),
      );
      return () => subscription.remove();
    },
  };
}
