import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LiveVehicle } from '../domain/vehicle';

interface VehicleState {
  vehicles: LiveVehicle[];
}

export interface VehicleStore extends StoreApi<VehicleState> {
  findVehicle(vehicleId: string): LiveVehicle | undefined;
  addVehicle(vehicle: LiveVehicle): void;
  updateVehicle(vehicleId: string, changes: Partial<LiveVehicle>): void;
  removeVehicle(vehicleId: string): void;
}

export function createVehicleStore(): VehicleStore {
  const store = createStore<VehicleState>(() => ({ vehicles: [] }));
  return {
    ...store,
    findVehicle: (vehicleId) => store.getState().vehicles.find(({ id }) => id === vehicleId),
    addVehicle: (vehicle) =>
      store.setState(({ vehicles }) => ({ vehicles: [...vehicles, vehicle] })),
    updateVehicle: (vehicleId, changes) =>
      store.setState(({ vehicles }) => ({
        vehicles: vehicles.map((vehicle) =>
          vehicle.id === vehicleId ? { ...vehicle, ...changes } : vehicle,
        ),
      })),
    removeVehicle: (vehicleId) =>
      store.setState(({ vehicles }) => ({
        vehicles: vehicles.filter(({ id }) => id !== vehicleId),
      })),
  };
}
