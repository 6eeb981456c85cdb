import type { Sensor } from '../../domain/sensor';
import type { SensorKind } from '../../domain/sensorRules';

/** Returns one sensor id for each tile of `kinds`, in the order of `kinds` and then of `sensors`. */
export function listTileSensorIds(sensors: Sensor[], kinds: SensorKind[]): string[] {
  return kinds.flatMap((kind) => {
    // The interior tile shows the heater and the air conditioning.
    if (kind === 'hvac' && sensors.some((sensor) => sensor.kind === 'interiorTemp')) return [];

    const sensorIds = sensors.filter((sensor) => sensor.kind === kind).map(({ id }) => id);
    const hasSharedTile = kind === 'tyre' || kind === 'opening';
    return hasSharedTile ? sensorIds.slice(0, 1) : sensorIds;
  });
}
