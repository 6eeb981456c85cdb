import type { LiveSensor } from '../../domain/sensor';

/** A stale `ok` says nothing about the present, while a stale `leak` still counts as one. */
export function getGasLeakCondition({
  state,
  isStale,
}: LiveSensor<'gasLeak'>): 'ok' | 'unknown' | 'leak' | 'staleLeak' {
  if (state === 'leak') return isStale ? 'staleLeak' : 'leak';
  return isStale ? 'unknown' : 'ok';
}
