import { subtractDecimal } from './decimal';
import { isStale, type Reading } from './reading';
import type { Sensor } from './sensor';
import { MINUTE_MS } from './time';

export const HVAC_CHECK_WINDOW_MS = 30 * MINUTE_MS;
const MIN_PROGRESS_CELSIUS = 0.5;
const THERMOSTAT_TOLERANCE_CELSIUS = 1;

/** A period in which a device was on, with one target and without going stale. */
interface HvacRun {
  position: string | null;
  targetCelsius: number;
  startedAt: number;
  lastSeenAt: number;
}

/** An interior sensor's changes since it was last stale, back to the start of the window. */
interface TemperatureLog {
  changes: { celsius: number; recordedAt: number }[];
  lastSeenAt: number;
}

export interface HvacCheck {
  /** Records a reading of an `hvac` or `interiorTemp` sensor, and ignores other kinds. */
  addReading(sensor: Sensor, reading: Reading): void;
  isIneffective(interiorSensorId: string, now: number): boolean;
}

function hasMissedProgress(run: HvacRun, earlierCelsius: number, currentCelsius: number): boolean {
  const offsetCelsius = subtractDecimal(currentCelsius, run.targetCelsius);
  const isThermostatHolding =
    Math.abs(offsetCelsius) <= THERMOSTAT_TOLERANCE_CELSIUS ||
    (run.position === 'heater' && offsetCelsius > 0) ||
    (run.position === 'ac' && offsetCelsius < 0);
  if (isThermostatHolding) return false;

  const earlierDistanceCelsius = Math.abs(earlierCelsius - run.targetCelsius);
  return subtractDecimal(earlierDistanceCelsius, Math.abs(offsetCelsius)) < MIN_PROGRESS_CELSIUS;
}

/** Tracks whether one vehicle's heater or air conditioning moves the interior towards its target. */
export function createHvacCheck(): HvacCheck {
  const runs = new Map<string, HvacRun>();
  const logs = new Map<string, TemperatureLog>();

  function addDeviceReading(
    { id, position }: Sensor,
    targetCelsius: number,
    { state, recordedAt }: Reading,
  ): void {
    const run = runs.get(id);
    if (state !== 'on') {
      runs.delete(id);
    } else if (run?.targetCelsius === targetCelsius && !isStale(run.lastSeenAt, recordedAt)) {
      run.lastSeenAt = recordedAt;
    } else {
      runs.set(id, { position, targetCelsius, startedAt: recordedAt, lastSeenAt: recordedAt });
    }
  }

  function addTemperature(sensorId: string, celsius: number, recordedAt: number): void {
    const log = logs.get(sensorId);
    const changes = log && !isStale(log.lastSeenAt, recordedAt) ? log.changes : [];
    if (changes.at(-1)?.celsius !== celsius) changes.push({ celsius, recordedAt });
    while (changes[1] && changes[1].recordedAt <= recordedAt - HVAC_CHECK_WINDOW_MS)
      changes.shift();
    logs.set(sensorId, { changes, lastSeenAt: recordedAt });
  }

  return {
    addReading(sensor, reading) {
      if ('targetCelsius' in sensor.thresholds) {
        addDeviceReading(sensor, reading.value ?? sensor.thresholds.targetCelsius, reading);
      } else if (sensor.kind === 'interiorTemp' && reading.value !== null) {
        addTemperature(sensor.id, reading.value, reading.recordedAt);
      }
    },

    isIneffective(interiorSensorId, now) {
      const log = logs.get(interiorSensorId);
      if (!log || isStale(log.lastSeenAt, now)) return false;

      const windowStartAt = now - HVAC_CHECK_WINDOW_MS;
      const firstIndexInWindow = log.changes.findIndex(
        ({ recordedAt }) => recordedAt > windowStartAt,
      );
      const current = log.changes.at(-1);
      const earlier = firstIndexInWindow === -1 ? current : log.changes[firstIndexInWindow - 1];
      if (!earlier || !current) return false;

      return [...runs.values()].some(
        (run) =>
          run.startedAt <= windowStartAt &&
          !isStale(run.lastSeenAt, now) &&
          hasMissedProgress(run, earlier.celsius, current.celsius),
      );
    },
  };
}
