import type { Reading } from '../domain/reading';
import type { Sensor, SensorIdentity, SensorSettings } from '../domain/sensor';
import { assertValidThresholds, type SensorKind } from '../domain/sensorRules';
import type { MonitoringService } from './monitoring/monitoringService';
import type { ServiceContext } from './serviceContext';

export interface SensorService {
  /** Saves `settings` and judges the last reading by them. On rejection nothing has changed. */
  saveSettings<Kind extends SensorKind>(
    sensor: Sensor<Kind>,
    settings: SensorSettings<Kind>,
  ): Promise<void>;
  /** Deletes the sensor with its readings. Its alerts stay. */
  removeSensor(sensor: Sensor): Promise<void>;
  /** Returns the latest reading with its exact time, which the store omits while it is recent. */
  getLatestReading(sensor: SensorIdentity): Reading | undefined;
}

export function createSensorService(
  { repositories }: ServiceContext,
  monitoring: MonitoringService,
): SensorService {
  return {
    async saveSettings(sensor, settings) {
      assertValidThresholds(sensor.kind, settings.thresholds);
      await repositories.sensors.saveSettings(sensor, settings);
      monitoring.findMonitor(sensor.vehicleId)?.sensors.applySettings(sensor.id, settings);
    },

    async removeSensor(sensor) {
      await repositories.sensors.deleteSensor(sensor);
      monitoring.findMonitor(sensor.vehicleId)?.sensors.removeSensor(sensor.id);
    },

    getLatestReading: ({ vehicleId, id }) =>
      monitoring.findMonitor(vehicleId)?.sensors.getLatestReading(id),
  };
}
