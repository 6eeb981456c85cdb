import type { Repositories } from '../../database/repositories';
import type { AlertEvent } from '../../domain/alertEvent';
import { createHvacCheck, HVAC_CHECK_WINDOW_MS, type HvacCheck } from '../../domain/hvacCheck';
import { isStale } from '../../domain/reading';
import type { SensorRecord } from '../../domain/sensor';
import type { Vehicle } from '../../domain/vehicle';

/** The state from which monitoring of one vehicle starts. */
export interface VehicleData {
  vehicle: Vehicle;
  sensorRecords: SensorRecord[];
  alerts: AlertEvent[];
  hvacCheck: HvacCheck;
}

/** Replays recent climate readings, so that a restart does not hide a failing heater. */
async function restoreHvacCheck(
  repositories: Repositories,
  sensorRecords: SensorRecord[],
): Promise<HvacCheck> {
  const hvacCheck = createHvacCheck();
  const now = Date.now();
  const isRunning = sensorRecords.some(
    ({ reading }) => reading.state === 'on' && !isStale(reading.recordedAt, now),
  );
  if (!isRunning) return hvacCheck;

  const span = { startAt: now - 2 * HVAC_CHECK_WINDOW_MS, endAt: now };
  for (const { sensor } of sensorRecords) {
    if (sensor.kind !== 'hvac' && sensor.kind !== 'interiorTemp') continue;
    const readings = await repositories.readings.listReadings(sensor, span);
    for (const reading of readings) hvacCheck.addReading(sensor, reading);
  }
  return hvacCheck;
}

export async function loadVehicleData(
  repositories: Repositories,
  vehicle: Vehicle,
): Promise<VehicleData> {
  const sensorRecords = await repositories.sensors.listSensorRecords(vehicle.id);
  return {
    vehicle,
    sensorRecords,
    alerts: await repositories.alerts.listActiveAlerts(vehicle.id),
    hvacCheck: await restoreHvacCheck(repositories, sensorRecords),
  };
}
