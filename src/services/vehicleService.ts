import type { VehicleChanges } from '../database/vehicleRepository';
import type { Sensor } from '../domain/sensor';
import { dismissGuardLinkLost } from './alerts/alertNotifications';
import type { MonitoringService } from './monitoring/monitoringService';
import { removePairingCode } from './removePairingCode';
import type { ServiceContext } from './serviceContext';

export interface VehicleService {
  /** Rejects, and changes nothing, if the write fails. */
  updateVehicle(vehicleId: string, changes: Omit<VehicleChanges, 'guardMode'>): Promise<void>;
  /** Takes effect at once. Returns the openings that are already open and will not alert. */
  setGuardMode(vehicleId: string, guardMode: boolean): Sensor[];
  /** Deletes the vehicle with its sensors, readings, alerts and pairing code. */
  removeVehicle(vehicleId: string): Promise<void>;
}

export function createVehicleService(
  context: ServiceContext,
  monitoring: MonitoringService,
): VehicleService {
  const { stores, repositories, backgroundWriter } = context;

  return {
    async updateVehicle(vehicleId, changes) {
      await repositories.vehicles.updateVehicle(vehicleId, changes);
      stores.vehicles.updateVehicle(vehicleId, changes);
    },

    setGuardMode(vehicleId, guardMode) {
      const vehicle = stores.vehicles.findVehicle(vehicleId);
      const sensors = monitoring.findMonitor(vehicleId)?.sensors;
      if (!vehicle || !sensors || vehicle.guardMode === guardMode) return [];

      stores.vehicles.updateVehicle(vehicleId, { guardMode });
      backgroundWriter.enqueueWrite(`guardMode:${vehicleId}`, () =>
        repositories.vehicles.updateVehicle(vehicleId, { guardMode }),
      );
      sensors.refreshSensors();
      if (!guardMode) {
        sensors.resetOpeningAlerts();
        dismissGuardLinkLost(context, vehicleId);
      }
      // Without a link the last state is unconfirmed, so a door found open on reconnect alerts.
      return guardMode && vehicle.connection === 'connected'
        ? sensors.markOpenOpeningsAsAlerted()
        : [];
    },

    async removeVehicle(vehicleId) {
      await repositories.vehicles.deleteVehicle(vehicleId);
      monitoring.removeVehicle(vehicleId);
      removePairingCode(context, vehicleId);
    },
  };
}
