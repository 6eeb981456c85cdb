import { type ExtractState, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { AlertEvent } from '../domain/alertEvent';
import { isSensorOfKind, type LiveSensor } from '../domain/sensor';
import type { SensorKind } from '../domain/sensorRules';
import type { Settings } from '../domain/settings';
import type { LiveVehicle } from '../domain/vehicle';
import type { Formatter } from '../i18n/formatter';
import type { DeviceState } from '../store/deviceStore';
import type { SessionStore } from '../store/sessionStore';
import { useServices } from './useServices';

type SessionState = ExtractState<SessionStore>;

// Each hook renders its component again only when the selected value changes.

export function useFormatter(): Formatter {
  return useStore(useServices().stores.formatter);
}

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(useServices().stores.settings, (settings) => settings[name]);
}

export function useDeviceState<Name extends keyof DeviceState>(name: Name): DeviceState[Name] {
  return useStore(useServices().stores.device, (state) => state[name]);
}

export function useSessionState<Name extends keyof SessionState>(name: Name): SessionState[Name] {
  return useStore(useServices().stores.session, (state) => state[name]);
}

export function useVehicles(): LiveVehicle[] {
  return useStore(useServices().stores.vehicles, ({ vehicles }) => vehicles);
}

export function useVehicle(vehicleId: string): LiveVehicle | undefined {
  const store = useServices().stores.vehicles;
  return useStore(store, () => store.findVehicle(vehicleId));
}

/** Returns the vehicles whose gas sensor last reported a leak, stale or not. */
export function useLeakingVehicles(): LiveVehicle[] {
  const { vehicles, sensors } = useServices().stores;
  const hasLeak = ({ id }: LiveVehicle): boolean =>
    sensors.getList(id).some(({ state }) => state === 'leak');
  const selectVehicles = useShallow(() => vehicles.getState().vehicles.filter(hasLeak));

  // The selection depends on both stores.
  useStore(sensors, selectVehicles);
  return useStore(vehicles, selectVehicles);
}

/** Selects from a vehicle's sensors. The result is compared shallowly. */
export function useSensorSelection<Selection>(
  vehicleId: string,
  select: (sensors: LiveSensor[]) => Selection,
): Selection {
  const store = useServices().stores.sensors;
  return useStore(
    store,
    useShallow(() => select(store.getList(vehicleId))),
  );
}

export function useSensor(vehicleId: string, sensorId: string): LiveSensor | undefined {
  return useSensorSelection(vehicleId, (sensors) => sensors.find(({ id }) => id === sensorId));
}

export function useSensorsOfKind<Kind extends SensorKind>(
  vehicleId: string,
  kind: Kind,
): LiveSensor<Kind>[] {
  return useSensorSelection(vehicleId, (sensors) =>
    sensors.filter((sensor) => isSensorOfKind(sensor, kind)),
  );
}

/** Selects from a vehicle's alert events, which are newest first. */
export function useAlertSelection<Selection>(
  vehicleId: string,
  select: (events: AlertEvent[]) => Selection,
): Selection {
  const store = useServices().stores.alerts;
  return useStore(store, () => select(store.getList(vehicleId)));
}

export function useUnacknowledgedAlertCount(vehicleId: string): number {
  return useAlertSelection(
    vehicleId,
    (events) => events.filter((event) => !event.acknowledged).length,
  );
}
