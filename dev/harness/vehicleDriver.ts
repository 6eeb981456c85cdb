import type { AlertEvent } from '../../src/domain/alertEvent';
import type { LiveSensor } from '../../src/domain/sensor';
import type { LiveVehicle } from '../../src/domain/vehicle';
import type { LocalNotification } from '../../src/platform/Notifier';
import type { TestPhone } from './testPhone';

/** Reads and operates one paired vehicle of a test phone. It stays valid across restarts. */
export interface VehicleDriver {
  vehicleId: string;
  getVehicle(): LiveVehicle | undefined;
  getSensors(): LiveSensor[];
  getSensor(sensorId: string): LiveSensor;
  /** Returns the events in the store, oldest first. */
  getAlerts(): AlertEvent[];
  /** Returns this vehicle's alert notifications, oldest first. */
  getNotifications(): LocalNotification[];
  /** Omitted thresholds keep their values. */
  setThresholds(sensorId: string, thresholds: Record<string, number | null>): Promise<void>;
  acknowledgeAlerts(): void;
  setGuardMode(isEnabled: boolean): void;
}

export function createVehicleDriver(phone: TestPhone, vehicleId: string): VehicleDriver {
  const getSensors = (): LiveSensor[] => phone.services.stores.sensors.getList(vehicleId);

  function getSensor(sensorId: string): LiveSensor {
    const sensor = getSensors().find(({ id }) => id === sensorId);
    if (!sensor) throw new RangeError(`The hub has sent no valid frame for sensorId ${sensorId}`);
    return sensor;
  }

  return {
    vehicleId,
    getSensors,
    getSensor,
    getVehicle: () => phone.services.stores.vehicles.findVehicle(vehicleId),
    getAlerts: () => [...phone.services.stores.alerts.getList(vehicleId)].reverse(),
    getNotifications: () =>
      phone.dependencies.notifier.store
        .getState()
        .notifications.filter(({ alert }) => alert?.vehicleId === vehicleId),
    acknowledgeAlerts: () => phone.services.alerts.acknowledgeAllAlerts(vehicleId),
    setGuardMode: (isEnabled) => phone.services.vehicles.setGuardMode(vehicleId, isEnabled),

    setThresholds(sensorId, changes) {
      const sensor = getSensor(sensorId);
      const thresholds = Object.assign({}, sensor.thresholds, changes);
      return phone.services.sensors.saveSettings(sensor, { thresholds, enabled: sensor.enabled });
    },
  };
}
