/** In degrees. Positive `pitch` is front low; positive `roll` is right side low. */
export interface TiltAngles {
  pitch: number;
  roll: number;
}

export type LevelSource = 'hub' | 'phone';

/**
 * The direction opposite to gravity in g, along the phone's axes: x to the right edge, y to the
 * top edge, z out of the screen. A level phone that lies face up reads (0, 0, 1).
 */
export interface UpVector {
  x: number;
  y: number;
  z: number;
}

const DEGREES_PER_RADIAN = 180 / Math.PI;

/** Returns the vehicle's tilt for a phone that lies face up with its top edge to the front. */
export function calculateTiltAngles({ x, y, z }: UpVector): TiltAngles {
  return {
    pitch: -Math.atan2(y, Math.hypot(x, z)) * DEGREES_PER_RADIAN,
    roll: -Math.atan2(x, Math.hypot(y, z)) * DEGREES_PER_RADIAN,
  };
}
