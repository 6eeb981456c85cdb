import { findExceededLimit } from './limits';
import type { LiveSensor, Sensor } from './sensor';

/** The left and the right position of each axle. */
export const AXLES = {
  front: ['FL', 'FR'],
  single: ['L', 'R'],
  rear: ['RL', 'RR'],
} as const;

export type Axle = keyof typeof AXLES;

const AXLE_NAMES: Axle[] = ['front', 'single', 'rear'];

/** Returns undefined for a position such as a spare wheel's. */
function findAxle(tyre: Sensor): Axle | undefined {
  return AXLE_NAMES.find((axle) => AXLES[axle].some((position) => position === tyre.position));
}

/** Returns the vehicle's axles from the front. A front axle implies a rear one, and the reverse. */
export function listAxles(tyres: Sensor[]): Axle[] {
  const reportedAxles = tyres.map(findAxle);
  const hasTwoAxles = reportedAxles.includes('front') || reportedAxles.includes('rear');
  return AXLE_NAMES.filter((axle) =>
    axle === 'single' ? reportedAxles.includes(axle) : hasTwoAxles,
  );
}

export function getTyreZone(tyre: LiveSensor<'tyre'>): 'veryLow' | 'low' | 'ok' | 'high' {
  const limit = findExceededLimit(tyre.limits, tyre);
  if (!limit) return 'ok';
  if (limit.direction === 'above') return 'high';
  return limit.status === 'critical' ? 'veryLow' : 'low';
}

/** The tyres that a saved target applies to. */
export type TargetScope = 'tyre' | 'axle' | 'all';

/** Returns the members of `tyres`, apart from `tyre`, that `scope` covers. */
export function listOtherTyresInScope<Tyre extends Sensor>(
  tyre: Tyre,
  tyres: Tyre[],
  scope: TargetScope,
): Tyre[] {
  const otherTyres = tyres.filter(({ id }) => id !== tyre.id);
  if (scope === 'all') return otherTyres;

  const axle = findAxle(tyre);
  return scope === 'axle' && axle ? otherTyres.filter((other) => findAxle(other) === axle) : [];
}

/** Returns the scopes that cover different sets of tyres, the narrowest first. */
export function listTargetScopes(tyre: Sensor, tyres: Sensor[]): TargetScope[] {
  if (tyres.length < 2) return ['tyre'];
  const hasDistinctAxle = tyres.length > 2 && listOtherTyresInScope(tyre, tyres, 'axle').length > 0;
  return hasDistinctAxle ? ['tyre', 'axle', 'all'] : ['tyre', 'all'];
}

/** Returns the widest scope that overwrites no other tyre's saved target. */
export function getInitialTargetScope(tyre: Sensor, tyres: Sensor[]): TargetScope {
  const unsavedScopes = listTargetScopes(tyre, tyres).filter((scope) =>
    listOtherTyresInScope(tyre, tyres, scope).every((other) => !other.hasSavedThresholds),
  );
  return unsavedScopes.at(-1) ?? 'tyre';
}
