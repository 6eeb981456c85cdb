import type { Unsubscribe } from './Unsubscribe';

/**
 * The direction opposite to gravity in g, along the phone's axes: x to the right edge, y to the
 * top edge, z out of the screen. A level phone that lies face up reads (0, 0, 1).
 */
export interface UpVector {
  x: number;
  y: number;
  z: number;
}

export interface TiltSensor {
  isAvailable(): Promise<boolean>;
  /** Runs the sensor and reports unsmoothed samples until unsubscribed. */
  watchUpVector(listener: (upVector: UpVector) => void): Unsubscribe;
}
