import type { Database } from '../platform/Database';
import { createAlertRepository, type AlertRepository } from './alertRepository';
import { createQueuedDatabase } from './queuedDatabase';
import { createReadingRepository, type ReadingRepository } from './readingRepository';
import { createSensorRepository, type SensorRepository } from './sensorRepository';
import { createVehicleRepository, type VehicleRepository } from './vehicleRepository';

export interface Repositories {
  vehicles: VehicleRepository;
  sensors: SensorRepository;
  readings: ReadingRepository;
  alerts: AlertRepository;
  /** Opens and migrates the database, and rejects if that fails. */
  checkDatabase(): Promise<void>;
  /** Erases the content of deleted rows from the database file and its write-ahead log. */
  compactDatabase(): Promise<void>;
}

export function createRepositories(openDatabase: () => Promise<Database>): Repositories {
  const database = createQueuedDatabase(openDatabase);
  return {
    vehicles: createVehicleRepository(database),
    sensors: createSensorRepository(database),
    readings: createReadingRepository(database),
    alerts: createAlertRepository(database),
    checkDatabase: () => database.execute('SELECT 1'),
    compactDatabase: () => database.execute('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)'),
  };
}
