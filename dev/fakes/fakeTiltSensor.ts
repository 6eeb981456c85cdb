import { createStore, type StoreApi } from 'zustand/vanilla';

import type { TiltAngles, UpVector } from '../../src/domain/level';
import type { TiltSensor } from '../../src/platform/TiltSensor';

const SAMPLE_INTERVAL_MS = 100;

interface TiltState extends TiltAngles {
  isAvailable: boolean;
}

export interface FakeTiltSensor extends TiltSensor {
  store: StoreApi<TiltState>;
  isRunning(): boolean;
}

function calculateUpVector({ pitch, roll }: TiltAngles): UpVector {
  const x = -Math.sin((roll * Math.PI) / 180);
  const y = -Math.sin((pitch * Math.PI) / 180);
  return { x, y, z: Math.sqrt(Math.max(0, 1 - x * x - y * y)) };
}

export function createFakeTiltSensor(): FakeTiltSensor {
  const store = createStore<TiltState>(() => ({ isAvailable: true, pitch: 1.2, roll: -0.8 }));
  const timers = new Set<ReturnType<typeof setInterval>>();
  return {
    store,
    isRunning: () => timers.size > 0,
    isAvailable: async () => store.getState().isAvailable,

    watchUpVector(listener) {
      const timer = setInterval(
        () => listener(calculateUpVector(store.getState())),
        SAMPLE_INTERVAL_MS,
      );
      timers.add(timer);
      return () => {
        clearInterval(timer);
        timers.delete(timer);
      };
    },
  };
}
