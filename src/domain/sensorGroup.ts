import type { LiveSensor } from './sensor';

/** Returns the sensor that a tile of several sensors selects when its detail opens. */
export function findMostUrgentSensor(sensors: LiveSensor[]): LiveSensor | undefined {
  const liveSensors = sensors.filter(({ isStale }) => !isStale);
  return (
    liveSensors.find(({ status }) => status === 'critical') ??
    liveSensors.find(({ status, state }) => status === 'warning' || state === 'open') ??
    sensors.find(({ isStale }) => isStale)
  );
}

/** Returns the time of the oldest stale reading, or null when no sensor is stale. */
export function findOldestStaleTime(sensors: LiveSensor[]): number | null {
  const timestamps = sensors.flatMap(({ isStale, lastSeen }) =>
    isStale && lastSeen !== 'recent' ? [lastSeen] : [],
  );
  return timestamps.length > 0 ? Math.min(...timestamps) : null;
}
