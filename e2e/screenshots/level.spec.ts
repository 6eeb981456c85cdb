import { createValueFrame } from '../../dev/harness/frames';
import { CARAVAN_HUB, MOTORHOME_HUB } from '../../dev/simulator/simulatedHubs';
import { test } from '../support/fixtures';

async function openLevel(app, nickname = 'Willow') {
  await app.openVehicle(nickname);
  await app.openTab('Level');
}

const setPhoneTilt = (page, tilt) =>
  page.evaluate((state) => globalThis.browserDependencies.tiltSensor.store.setState(state), tilt);

test('level: caravan', async ({ app }) => {
  await app.launchApp();
  await openLevel(app);
  await app.sendFrame(createValueFrame('level', 0.3, -0.4));
  await app.captureState('level-caravan-level', 'Willow is level');
  await app.sendFrame(createValueFrame('level', -0.6, 0.1));
  await app.captureState('level-caravan-jockey-wheel', 'Lower the front');
  await app.sendFrame(createValueFrame('level', -21.5, 12));
  await app.captureState('level-too-steep', 'Too steep to level');
  await app.sendFrame(createValueFrame('level', 2, -1.2));
  await app.captureState('level-caravan-tilted', 'Raise the left wheel');
  await app.pressButton('Set reference');
  await app.captureState('level-reference-set', 'Reference set');
});

test('level: motorhome', async ({ app }) => {
  await app.launchApp();
  await openLevel(app, 'Blue Van');
  await app.sendFrame(createValueFrame('level', 1, -1.2), MOTORHOME_HUB.id);
  await app.captureState('level-motorhome-tilted', 'Raise the front and the left');
  await app.pressButton('Edit dimensions');
  await app.captureState('level-dimensions-motorhome', 'Wheelbase');
  await app.fillField('Wheelbase', '403');
  await app.pressButton('Save dimensions');
  await app.captureState('level-dimensions-invalid', 'Enter a number from 1.5 to 8 m.');
});

test('level: sources', async ({ app, page }) => {
  await app.launchApp();
  await openLevel(app);
  await app.sendFrame(createValueFrame('level', 2, -1.2));
  await app.stopHub();
  await app.captureState('level-hub-interrupted', /^Vehicle sensor · \d+ s ago$/);
  await app.pressButton('Use this phone');
  await app.captureState('level-phone', 'Raise the left wheel');
  await setPhoneTilt(page, { pitch: -50 });
  await app.captureState('level-phone-not-flat', 'Lay your phone flat');
});

test('level: no roll yet', async ({ app, page }) => {
  await page.clock.install();
  await app.launchApp();
  await openLevel(app);
  // Only a new sensor lacks a roll, and it is selected once the previous one is stale.
  await page.evaluate((id) => globalThis.hubSimulator.stopSensor(id, 'level'), CARAVAN_HUB.id);
  await page.clock.fastForward('11:00');
  await app.sendFrame({ s: 'level-2', k: 'level', v: 0.2 });
  await app.captureState('level-no-roll', 'Front and rear are level');
});

test('level: no source', async ({ app, page }) => {
  await app.launchApp();
  await app.openVehicle();
  await setPhoneTilt(page, { isAvailable: false });
  await app.stopHub();
  await app.openTab('Level');
  await app.captureState('level-no-source', 'Nothing to measure with');
});

test('level: small phone', async ({ app }) => {
  await app.launchSmallPhone();
  await openLevel(app, 'Blue Van');
  await app.sendFrame(createValueFrame('level', -10.5, 3), MOTORHOME_HUB.id);
  await app.captureState('level-motorhome-small', 'Raise the rear and the right');
  await app.pressButton('Back');
  await openLevel(app);
  await app.sendFrame(createValueFrame('level', 2, -1.2));
  await app.captureState('level-caravan-small', 'Raise the left wheel');
  await app.pressButton('Edit dimensions');
  await app.captureState('level-dimensions-small', 'Axle to coupling');
  await app.pressButton('Close');
  await app.stopHub();
  await app.pressButton('Use this phone');
  await app.pressButton('Set reference');
  await app.captureState('level-phone-reference-small', 'Reference set');
});
