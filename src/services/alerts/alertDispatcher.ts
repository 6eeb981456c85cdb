import { findLatestEvent, type AlertEvent, type AlertType } from '../../domain/alertEvent';
import { evaluateAlert, evaluateCondition, isAlertEnabled } from '../../domain/alertRules';
import type { Sensor, SensorRecord } from '../../domain/sensor';
import { SENSOR_RULES } from '../../domain/sensorRules';
import type { Severity } from '../../domain/status';
import type { Vehicle } from '../../domain/vehicle';
import type { ServiceContext } from '../serviceContext';
import { notifyAlert } from './alertNotifications';
import { writeAlertEvent } from './writeAlertEvent';

/** Applies the alert rules to a sensor, and is the only writer of its `alertedSeverities`. */
export interface AlertDispatcher {
  /** Judges the record's reading. A resulting notification goes out before this returns. */
  dispatchAlerts(record: SensorRecord, vehicle: Vehicle, now: number): void;
  /** Resets `alertedSeverities` for each alert type that is turned off. */
  resetDisabledAlerts(record: SensorRecord): void;
  /** Changes `alertedSeverities` without an event. A type that is turned off stays at none. */
  setAlertedSeverity(record: SensorRecord, type: AlertType, severity: Severity | undefined): void;
}

export function createAlertDispatcher(context: ServiceContext): AlertDispatcher {
  const { stores, repositories, backgroundWriter, generateId } = context;

  function isEnabled(sensor: Sensor, type: AlertType): boolean {
    return isAlertEnabled(type, sensor, stores.settings.getState().alertToggles);
  }

  function setAlertedSeverity(
    record: SensorRecord,
    type: AlertType,
    severity: Severity | undefined,
  ): void {
    const { sensor } = record;
    const alertedSeverity = isEnabled(sensor, type) ? severity : undefined;
    if (record.alertedSeverities[type] === alertedSeverity) return;

    record.alertedSeverities = { ...record.alertedSeverities, [type]: alertedSeverity };
    backgroundWriter.enqueueWrite(`alertedSeverities:${sensor.vehicleId}:${sensor.id}`, () =>
      repositories.sensors.saveAlertedSeverities(sensor, record.alertedSeverities),
    );
  }

  function publishEvent(event: AlertEvent, vehicle: Vehicle): void {
    notifyAlert(context, event, vehicle.nickname);
    stores.alerts.upsertItem(event);
    writeAlertEvent(context, event);
  }

  function dispatchAlert(
    record: SensorRecord,
    type: AlertType,
    vehicle: Vehicle,
    now: number,
  ): void {
    const { sensor, reading } = record;
    const events = stores.alerts.getList(vehicle.id);
    const alertedEvent = record.alertedSeverities[type] && findLatestEvent(events, sensor.id, type);
    const condition = evaluateCondition(type, record, vehicle.guardMode, alertedEvent);
    const { severity } = condition;
    const latestEvent = severity && findLatestEvent(events, sensor.id, type);
    const { action, alertedSeverity } = evaluateAlert({
      type,
      condition,
      alertedSeverity: record.alertedSeverities[type],
      latestEvent,
      now,
    });

    if (severity && action !== 'none') {
      const { value, value2 } = reading;
      const trigger = { severity, value, value2, thresholds: sensor.thresholds, notifiedAt: now };
      if (latestEvent && action === 'remind') {
        publishEvent({ ...latestEvent, notifiedAt: now }, vehicle);
      } else if (latestEvent && action === 'escalate') {
        publishEvent({ ...latestEvent, ...trigger }, vehicle);
      } else {
        const source = { vehicleId: vehicle.id, sensorId: sensor.id, sensorKind: sensor.kind };
        publishEvent(
          { id: generateId(), type, raisedAt: now, acknowledged: false, ...source, ...trigger },
          vehicle,
        );
      }
    }
    // Written after the event: if the process ends in between, the alert repeats and is not lost.
    setAlertedSeverity(record, type, alertedSeverity);
  }

  return {
    setAlertedSeverity,

    dispatchAlerts(record, vehicle, now) {
      for (const type of SENSOR_RULES[record.sensor.kind].alertTypes) {
        if (isEnabled(record.sensor, type)) dispatchAlert(record, type, vehicle, now);
      }
    },

    resetDisabledAlerts(record) {
      for (const type of SENSOR_RULES[record.sensor.kind].alertTypes) {
        if (!isEnabled(record.sensor, type)) setAlertedSeverity(record, type, undefined);
      }
    },
  };
}
