import { roundDecimal, subtractDecimal } from './decimal';

/** In degrees. Positive `pitch` is front low; positive `roll` is right side low. */
export interface TiltAngles {
  pitch: number;
  roll: number;
}

/** `roll` is null until the hub has sent a frame that has one. */
export interface MeasuredAngles {
  pitch: number;
  roll: number | null;
}

export type LevelSource = 'hub' | 'phone';

export type LevelStatus = 'level' | 'tilted' | 'unknown';

/**
 * The direction opposite to gravity in g, along the phone's axes: x to the right edge, y to the
 * top edge, z out of the screen. A level phone that lies face up reads (0, 0, 1).
 */
export interface UpVector {
  x: number;
  y: number;
  z: number;
}

export const DEGREES_PER_RADIAN = 180 / Math.PI;
export const TOLERANCE_DEGREES = 0.5;

const NO_REFERENCE: TiltAngles = { pitch: 0, roll: 0 };

/** Returns the vehicle's tilt for a phone that lies face up with its top edge to the front. */
export function calculateTiltAngles({ x, y, z }: UpVector): TiltAngles {
  return {
    pitch: -Math.atan2(y, Math.hypot(x, z)) * DEGREES_PER_RADIAN,
    roll: -Math.atan2(x, Math.hypot(y, z)) * DEGREES_PER_RADIAN,
  };
}

/** Rounds to the displayed 0.1°, so that an angle's number and its status always agree. */
export function roundAngle(degrees: number): number {
  return roundDecimal(degrees, 1);
}

/** Returns the rounded angles, relative to `reference`, that are displayed and judged. */
export function applyReference(
  { pitch, roll }: MeasuredAngles,
  reference: TiltAngles = NO_REFERENCE,
): MeasuredAngles {
  return {
    pitch: roundAngle(subtractDecimal(pitch, reference.pitch)),
    roll: roll === null ? null : roundAngle(subtractDecimal(roll, reference.roll)),
  };
}

export function getAxisStatus(degrees: number | null): LevelStatus {
  if (degrees === null) return 'unknown';
  return Math.abs(degrees) <= TOLERANCE_DEGREES ? 'level' : 'tilted';
}

/** A vehicle is level only when both axes are known to be. */
export function getLevelStatus({ pitch, roll }: MeasuredAngles): LevelStatus {
  return getAxisStatus(pitch) === 'tilted' ? 'tilted' : getAxisStatus(roll);
}

/** Returns the magnitude of the angle that is further from level. */
export function getSteepestDegrees({ pitch, roll }: MeasuredAngles): number {
  return Math.max(Math.abs(pitch), Math.abs(roll ?? 0));
}
