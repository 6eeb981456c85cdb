import { MINUTE_MS } from '../../src/domain/time';
import type { FakeDependencies } from '../fakes/fakeDependencies';
import { createSimulatedHub, type HubMode, type SimulatedHub } from '../simulator/simulatedHub';
import { CARAVAN_HUB, type HubFrame } from '../simulator/simulatedHubs';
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

/** Moves `Date.now()` by `offsetMs` and runs no timer, as in a suspended app or after a clock change. */
export function shiftClock(offsetMs: number): void {
  fakeClock.setSystemTime(Date.now() + offsetMs);
}

/** Sends `frames` at the end of each of the next `minuteCount` minutes. */
export async function sendEachMinute(
  hub: SimulatedHub,
  minuteCount: number,
  ...frames: HubFrame[]
): Promise<void> {
  for (let minute = 0; minute < minuteCount; minute += 1) {
    await advanceClock(MINUTE_MS);
    for (const frame of frames) hub.sendFrame(frame);
  }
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
