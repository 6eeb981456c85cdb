import type { AlertedSeverities } from '../domain/alertEvent';
import type { Reading } from '../domain/reading';
import {
  createSensor,
  type Sensor,
  type SensorRecord,
  type SensorSettings,
} from '../domain/sensor';
import type { SensorKind } from '../domain/sensorRules';
import type { Database } from '../platform/Database';

/** Both save methods insert a missing sensor, and do nothing once its vehicle is deleted. */
export interface SensorRepository {
  listSensorRecords(vehicleId: string): Promise<SensorRecord[]>;
  saveSettings(sensor: Sensor, settings: SensorSettings): Promise<void>;
  saveAlertedSeverities(sensor: Sensor, alertedSeverities: AlertedSeverities): Promise<void>;
  /** Deletes the sensor with its readings. Its alerts stay. */
  deleteSensor(sensor: Sensor): Promise<void>;
}

interface SensorRow extends Reading {
  id: string;
  kind: SensorKind;
  settingsJson: string | null;
  alertedSeveritiesJson: string;
}

function parseRow(
  vehicleId: string,
  { id, kind, settingsJson, alertedSeveritiesJson, ...reading }: SensorRow,
): SensorRecord {
  const settings = settingsJson === null ? null : (JSON.parse(settingsJson) as SensorSettings);
  return {
    sensor: createSensor({ vehicleId, id }, kind, settings),
    reading,
    alertedSeverities: JSON.parse(alertedSeveritiesJson) as AlertedSeverities,
  };
}

export function createSensorRepository(database: Database): SensorRepository {
  function upsertJson(
    sensor: Sensor,
    column: 'settings_json' | 'alerted_severities_json',
    value: object,
  ): Promise<void> {
    return database.run(
      `INSERT INTO sensors (vehicle_id, hub_sensor_id, kind, ${column})
       SELECT id, ?, ?, ? FROM vehicles WHERE id = ?
       ON CONFLICT (vehicle_id, hub_sensor_id) DO UPDATE SET ${column} = excluded.${column}`,
      [sensor.id, sensor.kind, JSON.stringify(value), sensor.vehicleId],
    );
  }

  return {
    async listSensorRecords(vehicleId) {
      const rows = await database.query<SensorRow>(
        `SELECT hub_sensor_id AS id, kind, settings_json AS settingsJson,
           alerted_severities_json AS alertedSeveritiesJson,
           value, value2, state, recorded_at AS recordedAt
         FROM sensors JOIN readings ON readings.id = sensors.latest_reading_id
         WHERE vehicle_id = ? ORDER BY sensors.sensor_key`,
        [vehicleId],
      );
      return rows.map((row) => parseRow(vehicleId, row));
    },

    saveSettings: (sensor, { thresholds, enabled }) =>
      upsertJson(sensor, 'settings_json', { thresholds, enabled }),

    saveAlertedSeverities: (sensor, alertedSeverities) =>
      upsertJson(sensor, 'alerted_severities_json', alertedSeverities),

    deleteSensor: ({ vehicleId, id }) =>
      database.run('DELETE FROM sensors WHERE vehicle_id = ? AND hub_sensor_id = ?', [
        vehicleId,
        id,
      ]),
  };
}
