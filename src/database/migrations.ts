import type { Database } from '../platform/Database';

/** Entry N upgrades schema version N to N + 1. Append only: released entries never change. */
const MIGRATIONS = [
  `
  CREATE TABLE vehicles (
    id TEXT PRIMARY KEY,
    user_id TEXT NOT NULL,
    hub_id TEXT NOT NULL,
    nickname TEXT NOT NULL,
    type TEXT NOT NULL,
    paired_at INTEGER NOT NULL,
    guard_mode INTEGER NOT NULL,
    dimensions_json TEXT NOT NULL,
    level_references_json TEXT NOT NULL,
    UNIQUE (user_id, hub_id)
  );

  CREATE TABLE sensors (
    sensor_key INTEGER PRIMARY KEY,
    vehicle_id TEXT NOT NULL REFERENCES vehicles ON DELETE CASCADE,
    hub_sensor_id TEXT NOT NULL,
    kind TEXT NOT NULL,
    settings_json TEXT,
    alerted_severities_json TEXT NOT NULL DEFAULT '{}',
    latest_reading_id INTEGER,
    UNIQUE (vehicle_id, hub_sensor_id)
  );

  CREATE TABLE readings (
    id INTEGER PRIMARY KEY,
    sensor_key INTEGER NOT NULL REFERENCES sensors ON DELETE CASCADE,
    value REAL,
    value2 REAL,
    state TEXT,
    recorded_at INTEGER NOT NULL
  );
  -- With value in the index, a chart reads no table page, however many sensors share the table.
  CREATE INDEX readings_by_sensor_and_time ON readings (sensor_key, recorded_at, value);

  -- The phone's clock can be set back, so the latest reading is not always MAX(recorded_at).
  CREATE TRIGGER track_latest_reading AFTER INSERT ON readings BEGIN
    UPDATE sensors SET latest_reading_id = NEW.id WHERE sensor_key = NEW.sensor_key;
  END;

  -- An alert outlives its sensor, so it references only the vehicle.
  CREATE TABLE alerts (
    sequence_number INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    vehicle_id TEXT NOT NULL REFERENCES vehicles ON DELETE CASCADE,
    hub_sensor_id TEXT NOT NULL,
    sensor_kind TEXT NOT NULL,
    type TEXT NOT NULL,
    severity TEXT NOT NULL,
    raised_at INTEGER NOT NULL,
    notified_at INTEGER NOT NULL,
    acknowledged INTEGER NOT NULL,
    value REAL,
    value2 REAL,
    thresholds_json TEXT NOT NULL
  );
  CREATE INDEX alerts_by_sensor_and_type ON alerts (vehicle_id, hub_sensor_id, type);
  `,
];

/** Applies all pending migrations in one transaction. A failure leaves the data unchanged. */
export async function migrateDatabase(database: Database): Promise<void> {
  const [row] = await database.query<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version === MIGRATIONS.length) return;
  if (version > MIGRATIONS.length) {
    throw new RangeError(`user_version must be at most ${MIGRATIONS.length}, received ${version}`);
  }

  await database.execute('BEGIN');
  try {
    for (const migration of MIGRATIONS.slice(version)) await database.execute(migration);
    await database.execute(`PRAGMA user_version = ${MIGRATIONS.length}; COMMIT`);
  } catch (error) {
    await database.execute('ROLLBACK');
    throw error;
  }
}
