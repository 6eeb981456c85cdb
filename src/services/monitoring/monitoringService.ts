import { createHvacCheck } from '../../domain/hvacCheck';
import { SECOND_MS } from '../../domain/time';
import type { Vehicle } from '../../domain/vehicle';
import type { HubLink } from '../../platform/HubTransport';
import type { BluetoothService } from '../bluetoothService';
import type { RetentionService } from '../retentionService';
import type { ServiceContext } from '../serviceContext';
import { loadVehicleData, type VehicleData } from './loadVehicleData';
import { createVehicleMonitor, type VehicleMonitor } from './vehicleMonitor';

/** Only ages on screen depend on this timer. Alerts follow frames. */
const REFRESH_INTERVAL_MS = 5 * SECOND_MS;

/** Monitors every vehicle of the signed-in user, whichever screen is open. */
export interface MonitoringService {
  /** Resolves with false if monitoring was stopped or restarted while the vehicles were loading. */
  startMonitoring(userId: string): Promise<boolean>;
  stopMonitoring(): void;
  /** Starts monitoring a newly paired vehicle on the link that paired it. */
  addVehicle(vehicle: Vehicle, link: HubLink): void;
  removeVehicle(vehicleId: string): void;
  findMonitor(vehicleId: string): VehicleMonitor | undefined;
  /** Recomputes what depends on the time or the settings, such as staleness. */
  refreshState(): void;
}

export function createMonitoringService(
  context: ServiceContext,
  bluetooth: BluetoothService,
  retention: RetentionService,
): MonitoringService {
  const { stores, repositories, appLifecycle } = context;
  const monitors = new Map<string, VehicleMonitor>();
  let refreshTimer: ReturnType<typeof setInterval> | undefined;
  let stopCount = 0;

  function addMonitor(data: VehicleData): VehicleMonitor {
    bluetooth.watchState();
    const monitor = createVehicleMonitor(context, retention, data);
    monitors.set(data.vehicle.id, monitor);
    return monitor;
  }

  function removeVehicle(vehicleId: string): void {
    monitors.get(vehicleId)?.stop();
    monitors.delete(vehicleId);
  }

  function stopMonitoring(): void {
    stopCount += 1;
    clearInterval(refreshTimer);
    for (const vehicleId of monitors.keys()) removeVehicle(vehicleId);
  }

  function refreshState(): void {
    stores.formatter.refreshDay();
    for (const monitor of monitors.values()) monitor.refreshState();
  }

  stores.settings.subscribe(refreshState);
  appLifecycle.watchForeground((isForeground) => {
    if (isForeground) refreshState();
    else for (const monitor of monitors.values()) monitor.sensors.flushReadings();
  });

  return {
    stopMonitoring,
    removeVehicle,
    refreshState,
    findMonitor: (vehicleId) => monitors.get(vehicleId),

    async startMonitoring(userId) {
      stopMonitoring();
      const stopCountAtStart = stopCount;
      const vehicles = await repositories.vehicles.listVehicles(userId);
      const vehicleData = await Promise.all(
        vehicles.map((vehicle) => loadVehicleData(repositories, vehicle)),
      );
      if (stopCount !== stopCountAtStart) return false;

      for (const data of vehicleData) addMonitor(data).connection.restartAttempt();
      refreshTimer = setInterval(refreshState, REFRESH_INTERVAL_MS);
      return true;
    },

    addVehicle(vehicle, link) {
      const data = { vehicle, sensorRecords: [], alerts: [], hvacCheck: createHvacCheck() };
      addMonitor(data).connection.adoptLink(link);
    },
  };
}
