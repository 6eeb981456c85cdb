import type { FakeDependencies } from '../fakes/fakeDependencies';
import { createSimulatedHub, type HubMode, type SimulatedHub } from '../simulator/simulatedHub';
import { CARAVAN_HUB } from '../simulator/simulatedHubs';
import { fakeClock } from './fakeClock';
import { createTestPhone, flushPromises, type TestPhone } from './testPhone';
import { createVehicleDriver, type VehicleDriver } from './vehicleDriver';

export interface ConnectedVehicle extends VehicleDriver {
  hub: SimulatedHub;
  phone: TestPhone;
  /** Restarts the app and loads all alerts, as opening the Alerts tab does. */
  restartApp(): Promise<void>;
}

/** Runs the timers that are due within `durationMs`, and the promises that they start. */
export async function advanceClock(durationMs: number): Promise<void> {
  await fakeClock.tickAsync(durationMs);
  await flushPromises();
}

/** Resets the fake clock and returns a signed-in phone with one paired, connected caravan. */
export async function createConnectedVehicle(
  hubMode: HubMode = 'scripted',
  overrides: Partial<FakeDependencies> = {},
): Promise<ConnectedVehicle> {
  fakeClock.reset();
  const hub = createSimulatedHub(CARAVAN_HUB, hubMode);
  const phone = await createTestPhone([hub], overrides);
  await phone.signIn();
  const vehicleId = await phone.pairHub(hub, 'Willow', 'caravan');

  return {
    ...createVehicleDriver(phone, vehicleId),
    hub,
    phone,
    async restartApp() {
      await phone.restartApp();
      await phone.services.alerts.loadAlertHistory(vehicleId);
    },
  };
}
