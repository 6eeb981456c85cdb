import fc from 'fast-check';

import { createConnectedVehicle, shiftClock } from '../../../../dev/harness/connectedVehicle';
import {
  createDrawbarFrame,
  createGasLeakFrame,
  createOpeningFrame,
  createValueFrame,
} from '../../../../dev/harness/frames';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../../domain/time';

const OWNER_ACTIONS = {
  acknowledge: (vehicle) => vehicle.acknowledgeAlerts(),
  enableGuardMode: (vehicle) => vehicle.setGuardMode(true),
  disableGuardMode: (vehicle) => vehicle.setGuardMode(false),
};

function createStepsArbitrary(frames) {
  const step = fc.record({
    delayMs: fc.constantFrom(0, SECOND_MS, MINUTE_MS, 14 * MINUTE_MS, DAY_MS, -MINUTE_MS),
    frame: fc.constantFrom(...frames),
    ownerAction: fc.option(fc.constantFrom(...Object.keys(OWNER_ACTIONS)), { freq: 2 }),
    hasRestart: fc.boolean(),
  });
  return fc.array(step, { minLength: 8, maxLength: 16 });
}

/** Returns the events and notifications of `steps`, without their random ids. */
async function runSteps(steps) {
  const vehicle = await createConnectedVehicle();
  vehicle.setGuardMode(true);
  for (const { delayMs, frame, ownerAction, hasRestart } of steps) {
    shiftClock(delayMs);
    vehicle.hub.sendFrame(frame);
    if (hasRestart) await vehicle.restartApp();
    if (ownerAction) OWNER_ACTIONS[ownerAction](vehicle);
    if (hasRestart) await vehicle.restartApp();
  }
  return {
    events: vehicle.getAlerts().map(({ id, vehicleId, ...event }) => event),
    notifications: vehicle.getNotifications().map(({ id, alert, ...content }) => content),
  };
}

it.each([
  ['drawbar', [70, 89, 93, 99, 108].map(createDrawbarFrame)],
  ['interiorTemp', [3, 5.5, 20, 34.5, 38].map((value) => createValueFrame('interiorTemp', value))],
  ['gasLeak', [createGasLeakFrame('leak'), createGasLeakFrame('ok')]],
  ['opening', [createOpeningFrame('open'), createOpeningFrame('closed')]],
])('changes no %s event or notification by restarting at any point', async (_kind, frames) => {
  await fc.assert(
    fc.asyncProperty(createStepsArbitrary(frames), async (steps) => {
      const expected = await runSteps(steps.map((step) => ({ ...step, hasRestart: false })));

      expect(await runSteps(steps)).toEqual(expected);
    }),
    { seed: 1, numRuns: 12 },
  );
});
