import { getSteepestDegrees, TOLERANCE_DEGREES, type MeasuredAngles } from '../../domain/level';

// Lengths are in SVG units, with the origin at the centre of the gauge and the front at the top.

export const GAUGE_RADIUS = 128;
export const GAUGE_VIEW_BOX = `${-GAUGE_RADIUS} ${-GAUGE_RADIUS} ${2 * GAUGE_RADIUS} ${2 * GAUGE_RADIUS}`;
export const TARGET_RADIUS = 38;
export const BUBBLE_RADIUS = 22;

// The bubble rests either clear of the target ring or well across it, so that no position is ambiguous.
const MAX_LEVEL_DISTANCE = TARGET_RADIUS - BUBBLE_RADIUS - 2;
const MIN_TILTED_DISTANCE = TARGET_RADIUS - BUBBLE_RADIUS / 2;
const MAX_TILTED_DISTANCE = 72;

/** The excess tilt that moves the bubble 63 % of the way to `MAX_TILTED_DISTANCE`. */
const SATURATION_DEGREES = 2;

function calculateBubbleDistance(steepestDegrees: number): number {
  const excessDegrees = steepestDegrees - TOLERANCE_DEGREES;
  if (excessDegrees <= 0) return (MAX_LEVEL_DISTANCE * steepestDegrees) / TOLERANCE_DEGREES;

  const fraction = 1 - Math.exp(-excessDegrees / SATURATION_DEGREES);
  return MIN_TILTED_DISTANCE + fraction * (MAX_TILTED_DISTANCE - MIN_TILTED_DISTANCE);
}

/**
 * Returns the bubble's centre, on the vehicle's high side. Its distance follows the steeper axis
 * alone, because the tolerance applies to each axis while the target is round.
 */
export function calculateBubblePosition(angles: MeasuredAngles): { x: number; y: number } {
  const distance = calculateBubbleDistance(getSteepestDegrees(angles));
  const directionRadians = Math.atan2(angles.pitch, -(angles.roll ?? 0));
  return { x: distance * Math.cos(directionRadians), y: distance * Math.sin(directionRadians) };
}
