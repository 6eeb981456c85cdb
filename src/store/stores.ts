import type { TFunction } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AlertEvent } from '../domain/alertEvent';
import type { LiveSensor } from '../domain/sensor';
import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import { createDeviceStore, type DeviceStore } from './deviceStore';
import { createFormatterStore, type FormatterStore } from './formatterStore';
import { createSessionStore, type SessionStore } from './sessionStore';
import { createVehicleListStore, type VehicleListStore } from './vehicleListStore';
import { createVehicleStore, type VehicleStore } from './vehicleStore';

/** Services write to these stores, and screens select from them. */
export interface Stores {
  session: SessionStore;
  settings: StoreApi<Settings>;
  formatter: FormatterStore;
  device: DeviceStore;
  vehicles: VehicleStore;
  /** In the order in which the hub first reported them. */
  sensors: VehicleListStore<LiveSensor>;
  /** The most recently created event first. */
  alerts: VehicleListStore<AlertEvent>;
}

export function createStores(t: TFunction, locale: string): Stores {
  const settings = createStore(() => DEFAULT_SETTINGS);
  return {
    session: createSessionStore(),
    settings,
    formatter: createFormatterStore(t, locale, settings),
    device: createDeviceStore(),
    vehicles: createVehicleStore(),
    sensors: createVehicleListStore('end'),
    alerts: createVehicleListStore('start'),
  };
}
