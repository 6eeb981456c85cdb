import { roundDecimal } from './decimal';
import {
  DEGREES_PER_RADIAN,
  getAxisStatus,
  getSteepestDegrees,
  type MeasuredAngles,
} from './level';
import type { NumberField } from './numberField';
import type { VehicleDimensions } from './vehicle';

const CENTIMETERS_PER_METER = 100;

/** No ramp corrects a steeper angle, and the tangent diverges towards 90°. */
const MAX_CORRECTABLE_DEGREES = 15;

export const DIMENSION_FIELDS: Record<keyof VehicleDimensions, NumberField> = {
  trackMeters: { quantity: 'length', min: 1, max: 3 },
  wheelbaseMeters: { quantity: 'length', min: 1.5, max: 8 },
};

type Side = 'left' | 'right';
type End = 'front' | 'rear';

export type MotorhomeWheel = 'FL' | 'FR' | 'RL' | 'RR';

interface CaravanLifts {
  lowSide: Side | null;
  wheelLiftCm: number;
  /** The coupling's travel once the low wheel is on its ramp. Negative is down. */
  frontLiftCm: number;
}

interface MotorhomeLifts {
  lowEnd: End | null;
  lowSide: Side | null;
  /** Relative to the highest wheel, whose lift is 0. */
  wheelLiftsCm: Record<MotorhomeWheel, number>;
}

/** Has the sign of `degrees`. An axis that is within tolerance or unknown counts as zero. */
function calculateLiftCm(degrees: number | null, distanceMeters: number): number {
  if (degrees === null || getAxisStatus(degrees) === 'level') return 0;
  return distanceMeters * CENTIMETERS_PER_METER * Math.tan(degrees / DEGREES_PER_RADIAN);
}

function getLowSide(rightLiftCm: number): Side | null {
  if (rightLiftCm === 0) return null;
  return rightLiftCm > 0 ? 'right' : 'left';
}

function getLowEnd(frontLiftCm: number): End | null {
  if (frontLiftCm === 0) return null;
  return frontLiftCm > 0 ? 'front' : 'rear';
}

export function isTooSteep(angles: MeasuredAngles): boolean {
  return getSteepestDegrees(angles) > MAX_CORRECTABLE_DEGREES;
}

export function calculateCaravanLifts(
  { pitch, roll }: MeasuredAngles,
  { trackMeters, wheelbaseMeters }: VehicleDimensions,
): CaravanLifts {
  const rightLiftCm = calculateLiftCm(roll, trackMeters);
  const rampHeightCm = Math.abs(rightLiftCm);
  // A ramp under one wheel lifts the axle's centre by half its height, and the coupling must follow.
  const frontLiftCm = calculateLiftCm(pitch, wheelbaseMeters) + rampHeightCm / 2;
  return {
    lowSide: getLowSide(rightLiftCm),
    wheelLiftCm: roundDecimal(rampHeightCm, 0),
    frontLiftCm: roundDecimal(frontLiftCm, 0),
  };
}

export function calculateMotorhomeLifts(
  { pitch, roll }: MeasuredAngles,
  { trackMeters, wheelbaseMeters }: VehicleDimensions,
): MotorhomeLifts {
  const frontLiftCm = calculateLiftCm(pitch, wheelbaseMeters);
  const rightLiftCm = calculateLiftCm(roll, trackMeters);
  const frontCm = Math.max(0, frontLiftCm);
  const rearCm = Math.max(0, -frontLiftCm);
  const rightCm = Math.max(0, rightLiftCm);
  const leftCm = Math.max(0, -rightLiftCm);
  return {
    lowEnd: getLowEnd(frontLiftCm),
    lowSide: getLowSide(rightLiftCm),
    wheelLiftsCm: {
      FL: Math.round(frontCm + leftCm),
      FR: Math.round(frontCm + rightCm),
      RL: Math.round(rearCm + leftCm),
      RR: Math.round(rearCm + rightCm),
    },
  };
}
