import type { UpVector } from '../domain/level';
import type { Unsubscribe } from './Unsubscribe';

export interface TiltSensor {
  isAvailable(): Promise<boolean>;
  /** Runs the sensor and reports unsmoothed samples until unsubscribed. */
  watchUpVector(listener: (upVector: UpVector) => void): Unsubscribe;
}
