import type { AlertEvent } from '../domain/alertEvent';
import type { Database } from '../platform/Database';

/** Both list methods return the most recently created event first. */
export interface AlertRepository {
  listAlerts(vehicleId: string): Promise<AlertEvent[]>;
  /** Returns what the alert rules need: unacknowledged events and each sensor and type's latest. */
  listActiveAlerts(vehicleId: string): Promise<AlertEvent[]>;
  /** Inserts or updates `event`, and does nothing once its vehicle is deleted. */
  saveAlert(event: AlertEvent): Promise<void>;
}

interface AlertRow extends Omit<AlertEvent, 'acknowledged' | 'thresholds'> {
  acknowledged: number;
  thresholdsJson: string;
}

function parseRow({ acknowledged, thresholdsJson, ...columns }: AlertRow): AlertEvent {
  return {
    ...columns,
    acknowledged: acknowledged === 1,
    thresholds: JSON.parse(thresholdsJson) as AlertEvent['thresholds'],
  };
}

const IS_ACTIVE = `acknowledged = 0 OR sequence_number IN
  (SELECT MAX(sequence_number) FROM alerts WHERE vehicle_id = ?1 GROUP BY hub_sensor_id, type)`;

export function createAlertRepository(database: Database): AlertRepository {
  async function queryAlerts(vehicleId: string, conditionSql: string): Promise<AlertEvent[]> {
    const rows = await database.query<AlertRow>(
      `SELECT id, vehicle_id AS vehicleId, hub_sensor_id AS sensorId, sensor_kind AS sensorKind,
         type, severity, raised_at AS raisedAt, notified_at AS notifiedAt, acknowledged,
         value, value2, thresholds_json AS thresholdsJson
       FROM alerts WHERE vehicle_id = ?1 AND (${conditionSql}) ORDER BY sequence_number DESC`,
      [vehicleId],
    );
    return rows.map(parseRow);
  }

  return {
    listAlerts: (vehicleId) => queryAlerts(vehicleId, 'TRUE'),

    listActiveAlerts: (vehicleId) => queryAlerts(vehicleId, IS_ACTIVE),

    saveAlert: (event) =>
      database.run(
        `INSERT INTO alerts (vehicle_id, id, hub_sensor_id, sensor_kind, type, severity, raised_at,
           notified_at, acknowledged, value, value2, thresholds_json)
         SELECT id, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ? FROM vehicles WHERE id = ?
         ON CONFLICT (id) DO UPDATE SET
           severity = excluded.severity, notified_at = excluded.notified_at,
           acknowledged = excluded.acknowledged, value = excluded.value, value2 = excluded.value2,
           thresholds_json = excluded.thresholds_json`,
        [
          event.id,
          event.sensorId,
          event.sensorKind,
          event.type,
          event.severity,
          event.raisedAt,
          event.notifiedAt,
          Number(event.acknowledged),
          event.value,
          event.value2,
          JSON.stringify(event.thresholds),
          event.vehicleId,
        ],
      ),
  };
}
