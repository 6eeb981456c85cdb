import { createReading, type DropReason, type Frame } from '../../domain/frame';
import { MAX_SENSORS_PER_VEHICLE } from '../../domain/hubProtocol';
import { isStale, type Reading } from '../../domain/reading';
import {
  createSensor,
  type Sensor,
  type SensorRecord,
  type SensorSettings,
} from '../../domain/sensor';
import type { Vehicle } from '../../domain/vehicle';
import { createAlertDispatcher } from '../alerts/alertDispatcher';
import type { ServiceContext } from '../serviceContext';
import type { VehicleData } from './loadVehicleData';
import { createReadingRecorder } from './readingRecorder';
import { publishSensor } from './sensorPublisher';

/** Owns one vehicle's sensors. A frame goes to the alert rules, the store and then the database. */
export interface SensorMonitor {
  /** Returns the reason if `frame` is dropped. */
  handleFrame(frame: Frame, now: number): DropReason | undefined;
  getLatestReading(sensorId: string): Reading | undefined;
  /** Applies what changes without a frame: age, guard mode and alert toggles. Raises no alert. */
  refreshSensors(): void;
  applySettings(sensorId: string, settings: SensorSettings): void;
  /** Counts the openings that are open now as alerted, and returns them. */
  markOpenOpeningsAsAlerted(): Sensor[];
  resetOpeningAlerts(): void;
  removeSensor(sensorId: string): void;
  flushReadings(): void;
}

export function createSensorMonitor(
  context: ServiceContext,
  { vehicle, sensorRecords, hvacCheck }: VehicleData,
): SensorMonitor {
  const { stores } = context;
  const alertDispatcher = createAlertDispatcher(context);
  const recorder = createReadingRecorder(context);
  const records = new Map(sensorRecords.map((record) => [record.sensor.id, record]));

  const getCurrentVehicle = (): Vehicle => stores.vehicles.findVehicle(vehicle.id) ?? vehicle;

  function addRecord({ sensorId, kind }: Frame, reading: Reading): SensorRecord {
    const sensor = createSensor({ vehicleId: vehicle.id, id: sensorId }, kind, null);
    const record = { sensor, reading, alertedSeverities: {} };
    records.set(sensorId, record);
    return record;
  }

  function refreshSensors(): void {
    const now = Date.now();
    for (const record of records.values()) {
      alertDispatcher.resetDisabledAlerts(record);
      publishSensor(stores, record, hvacCheck, now);
    }
  }

  for (const record of sensorRecords) {
    recorder.markAsStored(record, publishSensor(stores, record, hvacCheck, Date.now()).status);
  }

  return {
    refreshSensors,
    flushReadings: recorder.flushReadings,
    getLatestReading: (sensorId) => records.get(sensorId)?.reading,

    handleFrame(frame, now) {
      const knownRecord = records.get(frame.sensorId);
      if (knownRecord && knownRecord.sensor.kind !== frame.kind) return 'kindChanged';
      if (!knownRecord && records.size >= MAX_SENSORS_PER_VEHICLE) return 'tooManySensors';

      const reading = createReading(frame, knownRecord?.reading, now);
      const record = knownRecord ?? addRecord(frame, reading);
      record.reading = reading;
      alertDispatcher.dispatchAlerts(record, getCurrentVehicle(), now);
      hvacCheck.addReading(record.sensor, reading);
      recorder.recordReading(record, publishSensor(stores, record, hvacCheck, now).status);
      // A heater's frame can change the status of the interior sensors.
      if (frame.kind === 'hvac') refreshSensors();
      return undefined;
    },

    applySettings(sensorId, settings) {
      const record = records.get(sensorId);
      if (!record) return;

      const now = Date.now();
      record.sensor = createSensor(record.sensor, record.sensor.kind, settings);
      if (!isStale(record.reading.recordedAt, now)) {
        alertDispatcher.dispatchAlerts(record, getCurrentVehicle(), now);
      }
      hvacCheck.addReading(record.sensor, record.reading);
      refreshSensors();
    },

    markOpenOpeningsAsAlerted() {
      const openRecords = [...records.values()].filter(({ reading }) => reading.state === 'open');
      for (const record of openRecords) {
        alertDispatcher.setAlertedSeverity(record, 'openingWhileGuarded', 'critical');
      }
      return openRecords.map(({ sensor }) => sensor);
    },

    resetOpeningAlerts() {
      for (const record of records.values()) {
        alertDispatcher.setAlertedSeverity(record, 'openingWhileGuarded', undefined);
      }
    },

    removeSensor(sensorId) {
      records.delete(sensorId);
      recorder.removeSensor(sensorId);
      const otherSensors = stores.sensors.getList(vehicle.id).filter(({ id }) => id !== sensorId);
      stores.sensors.setList(vehicle.id, otherSensors);
    },
  };
}
