import type { AlertType } from './alertEvent';
import { addDecimal, roundDecimal } from './decimal';
import type { Measurement, ValueField } from './reading';
import { isMoreSevere, type Severity } from './status';

/** A strict comparison: a value equal to `threshold` is within the boundary. */
export interface Boundary {
  direction: 'above' | 'below';
  threshold: number;
}

/** One definition for a tile's status, a gauge's zones, a chart's lines and an alert. */
export interface Limit extends Boundary {
  field: ValueField;
  status: Severity | 'advisory';
  alertType: AlertType;
  hysteresis: number;
  /** A value at or past this one is back within the limit by at least `hysteresis`. */
  recoveryThreshold: number;
}

export function createLimit(
  definition: Omit<Limit, 'field' | 'recoveryThreshold'>,
  field: ValueField = 'value',
): Limit {
  const { direction, threshold, hysteresis } = definition;
  const recoveryThreshold = addDecimal(threshold, direction === 'above' ? -hysteresis : hysteresis);
  return { ...definition, field, recoveryThreshold };
}

export function isBeyond(
  value: number | null,
  direction: Boundary['direction'],
  threshold: number,
): boolean {
  if (value === null) return false;
  return direction === 'above' ? value > threshold : value < threshold;
}

/** Returns the most severe limit that `measurement` exceeds, and the first one among equals. */
export function findExceededLimit(
  limits: Limit[],
  measurement: Pick<Measurement, ValueField>,
): Limit | undefined {
  let worstLimit: Limit | undefined;
  for (const limit of limits) {
    const isExceeded = isBeyond(measurement[limit.field], limit.direction, limit.threshold);
    if (isExceeded && isMoreSevere(limit.status, worstLimit?.status)) worstLimit = limit;
  }
  return worstLimit;
}

/**
 * Rounds `value` without moving it across a boundary as displayed with `thresholdFractionDigits`,
 * so that the number agrees with its status: 100.04 becomes 100.1 when the maximum is 100.
 */
export function roundWithinBoundaries(
  value: number,
  fractionDigits: number,
  boundaries: Boundary[],
  thresholdFractionDigits: number,
): number {
  const nearest = roundDecimal(value, fractionDigits);
  for (const { direction, threshold } of boundaries) {
    const isExceeded = isBeyond(value, direction, threshold);
    const displayedThreshold = roundDecimal(threshold, thresholdFractionDigits);
    if (isBeyond(nearest, direction, displayedThreshold) === isExceeded) continue;

    const outwardStep = (direction === 'above' ? 1 : -1) / 10 ** fractionDigits;
    return addDecimal(nearest, isExceeded ? outwardStep : -outwardStep);
  }
  return nearest;
}
