import {
  MAX_BUCKET_COUNT,
  MAX_READING_INTERVAL_MS,
  type HistoryBucket,
  type StateInterval,
  type TimeSpan,
} from '../domain/history';
import type { Reading, ValueField } from '../domain/reading';
import type { SensorIdentity } from '../domain/sensor';
import type { Database } from '../platform/Database';

export interface StoredReading extends Reading {
  id: number;
}

export interface ReadingQueries {
  /** Returns at most `MAX_BUCKET_COUNT` buckets, oldest first. */
  listBuckets(sensor: SensorIdentity, field: ValueField, span: TimeSpan): Promise<HistoryBucket[]>;
  /** Returns the periods of unchanged state, oldest first. A gap in the readings ends a period. */
  listStateIntervals(sensor: SensorIdentity, span: TimeSpan): Promise<StateInterval[]>;
  /** Returns every reading in `span`, oldest first. */
  listReadings(sensor: SensorIdentity, span: TimeSpan): Promise<StoredReading[]>;
  /** Returns up to `rowCount` readings, newest first, that are older than `cursor`. */
  listReadingPage(
    sensor: SensorIdentity,
    rowCount: number,
    cursor?: StoredReading,
  ): Promise<StoredReading[]>;
}

export interface ReadingRepository extends ReadingQueries {
  /** Does nothing once the sensor is deleted. */
  insertReading(sensor: SensorIdentity, reading: Reading): Promise<void>;
  /** Keeps each sensor's latest reading, whatever its age. */
  deleteReadingsOutside(span: TimeSpan): Promise<void>;
}

const READING_COLUMNS = 'id, value, value2, state, recorded_at AS recordedAt';
const SENSOR_READINGS = `readings WHERE sensor_key =
  (SELECT sensor_key FROM sensors WHERE vehicle_id = ? AND hub_sensor_id = ?)`;

export function createReadingRepository(database: Database): ReadingRepository {
  // The sensor_key condition lets SQLite use the index instead of scanning every reading.
  function deleteReadings(operator: '<' | '>', timestamp: number): Promise<void> {
    return database.run(
      `DELETE FROM readings
       WHERE sensor_key IN (SELECT sensor_key FROM sensors) AND recorded_at ${operator} ?
         AND id NOT IN (SELECT latest_reading_id FROM sensors WHERE latest_reading_id IS NOT NULL)`,
      [timestamp],
    );
  }

  return {
    insertReading: ({ vehicleId, id }, { value, value2, state, recordedAt }) =>
      database.run(
        `INSERT INTO readings (sensor_key, value, value2, state, recorded_at)
         SELECT sensor_key, ?, ?, ?, ? FROM sensors WHERE vehicle_id = ? AND hub_sensor_id = ?`,
        [value, value2, state, recordedAt, vehicleId, id],
      ),

    listBuckets({ vehicleId, id }, field, { startAt, endAt }) {
      // Buckets align to the epoch, so that a chart keeps its shape as the span moves.
      // The span then overlaps a partial bucket at each end.
      const bucketMs = Math.ceil((endAt - startAt) / (MAX_BUCKET_COUNT - 1));
      return database.query(
        `SELECT MIN(recorded_at) AS startAt, MAX(recorded_at) AS endAt,
           MIN(${field}) AS min, MAX(${field}) AS max
         FROM ${SENSOR_READINGS} AND recorded_at BETWEEN ? AND ? AND ${field} IS NOT NULL
         GROUP BY recorded_at / CAST(? AS INTEGER) ORDER BY startAt`,
        [vehicleId, id, startAt, endAt, bucketMs],
      );
    },

    listStateIntervals: ({ vehicleId, id }, { startAt, endAt }) =>
      database.query(
        `WITH adjacent AS (
           SELECT id, state, recorded_at,
             LAG(state) OVER by_time AS previous_state,
             recorded_at - LAG(recorded_at) OVER by_time AS previous_interval_ms,
             LEAD(recorded_at) OVER by_time - recorded_at AS next_interval_ms
           FROM ${SENSOR_READINGS} AND recorded_at BETWEEN ? AND ?
           WINDOW by_time AS (ORDER BY recorded_at, id)
         ), numbered AS (
           SELECT state, recorded_at,
             IIF(next_interval_ms <= ${MAX_READING_INTERVAL_MS}, next_interval_ms, 0) AS duration_ms,
             SUM(state IS NOT previous_state OR previous_interval_ms > ${MAX_READING_INTERVAL_MS})
               OVER (ORDER BY recorded_at, id) AS interval_index
           FROM adjacent
         )
         SELECT state, MIN(recorded_at) AS startAt, MAX(recorded_at + duration_ms) AS endAt
         FROM numbered GROUP BY interval_index ORDER BY interval_index`,
        [vehicleId, id, startAt, endAt],
      ),

    listReadings: ({ vehicleId, id }, { startAt, endAt }) =>
      database.query(
        `SELECT ${READING_COLUMNS} FROM ${SENSOR_READINGS} AND recorded_at BETWEEN ? AND ?
         ORDER BY recorded_at, id`,
        [vehicleId, id, startAt, endAt],
      ),

    listReadingPage: ({ vehicleId, id }, rowCount, cursor) =>
      database.query(
        `SELECT ${READING_COLUMNS} FROM ${SENSOR_READINGS} AND (recorded_at, id) < (?, ?)
         ORDER BY recorded_at DESC, id DESC LIMIT ?`,
        [vehicleId, id, cursor?.recordedAt ?? Number.MAX_SAFE_INTEGER, cursor?.id ?? 0, rowCount],
      ),

    async deleteReadingsOutside({ startAt, endAt }) {
      await Promise.all([deleteReadings('<', startAt), deleteReadings('>', endAt)]);
    },
  };
}
