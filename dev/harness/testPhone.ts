import { setImmediate } from 'node:timers/promises';

import type { Session } from '../../src/domain/session';
import type { VehicleType } from '../../src/domain/vehicle';
import { createServices, type Services } from '../../src/services/createServices';
import { createFakeAppLifecycle } from '../fakes/fakeAppLifecycle';
import { createFakeDependencies, type FakeDependencies } from '../fakes/fakeDependencies';
import type { SimulatedHub } from '../simulator/simulatedHub';

/** The real services on fake dependencies. `restartApp` replaces `services`. */
export interface TestPhone {
  dependencies: FakeDependencies;
  services: Services;
  signIn(userId?: string): Promise<void>;
  /** Pairs `hub` and returns the new vehicle's id. */
  pairHub(hub: SimulatedHub, nickname: string, type: VehicleType): Promise<string>;
  restartApp(): Promise<void>;
}

/** Resolves once every promise chain that needs no timer has settled. */
export async function flushPromises(): Promise<void> {
  await setImmediate();
}

function createSession(userId: string): Session {
  const user = { id: userId, email: `${userId}@example.com`, createdAt: new Date().toISOString() };
  return { token: `token-${userId}`, user };
}

/** Returns a launched app, signed out, on a new phone in range of `hubs`. */
export async function createTestPhone(
  hubs: SimulatedHub[],
  overrides: Partial<FakeDependencies> = {},
): Promise<TestPhone> {
  const dependencies = { ...(await createFakeDependencies(hubs)), ...overrides };

  async function launchServices(): Promise<Services> {
    const services = createServices(dependencies);
    await services.launch.launchApp();
    await flushPromises();
    return services;
  }

  const phone: TestPhone = {
    dependencies,
    services: await launchServices(),

    async signIn(userId = 'owner') {
      await phone.services.session.startSession(createSession(userId));
      await flushPromises();
    },

    async pairHub({ definition }, nickname, type) {
      const newVehicle = { hubId: definition.id, nickname, type };
      const { signal } = new AbortController();
      const outcome = await phone.services.pairing.pairVehicle(
        newVehicle,
        definition.pairingCode,
        signal,
      );
      if (outcome.result !== 'paired')
        throw new Error(`Pairing hubId ${definition.id} gave ${outcome.result}`);
      await flushPromises();
      return outcome.vehicleId;
    },

    async restartApp() {
      phone.services.monitoring.stopMonitoring();
      await flushPromises();
      // Lifecycle listeners end with the process.
      dependencies.appLifecycle = createFakeAppLifecycle();
      phone.services = await launchServices();
    },
  };
  return phone;
}
