import type { HvacCheck } from '../../domain/hvacCheck';
import { getLastSeen, isStale } from '../../domain/reading';
import { evaluateStatus, type LiveSensor, type SensorRecord } from '../../domain/sensor';
import type { Stores } from '../../store/stores';

/** Returns the record's live state, and writes it to the store if a screen would show a change. */
export function publishSensor(
  stores: Stores,
  { sensor, reading }: SensorRecord,
  hvacCheck: HvacCheck,
  now: number,
): LiveSensor {
  const { value, value2, state, recordedAt } = reading;
  const isGuarded = stores.vehicles.findVehicle(sensor.vehicleId)?.guardMode ?? false;
  const isHvacIneffective =
    sensor.kind === 'interiorTemp' && hvacCheck.isIneffective(sensor.id, now);
  const status = isHvacIneffective ? 'warning' : evaluateStatus(sensor, reading, isGuarded);
  const lastSeen = getLastSeen(recordedAt, now);
  const isReadingStale = isStale(recordedAt, now);

  const published = stores.sensors.getList(sensor.vehicleId).find(({ id }) => id === sensor.id);
  if (
    // Saving settings always derives a new limits array.
    published?.limits === sensor.limits &&
    published.value === value &&
    published.value2 === value2 &&
    published.state === state &&
    published.status === status &&
    published.lastSeen === lastSeen &&
    published.isStale === isReadingStale &&
    published.isHvacIneffective === isHvacIneffective
  ) {
    return published;
  }

  const liveSensor = {
    value,
    value2,
    state,
    status,
    lastSeen,
    isStale: isReadingStale,
    isHvacIneffective,
    ...sensor,
  };
  stores.sensors.upsertItem(liveSensor);
  return liveSensor;
}
