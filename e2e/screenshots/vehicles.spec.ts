import { createDrawbarFrame, createValueFrame } from '../../dev/harness/frames';
import { CARAVAN_HUB, MOTORHOME_HUB } from '../../dev/simulator/simulatedHubs';
import { expect, test } from '../support/fixtures';
import { NEW_OWNER, setRadioState } from '../support/pairingFlow';
import { swipeHorizontally } from '../support/swipeHorizontally';

async function openVehicleList(app) {
  await app.launchApp();
  await expect(app.getButton(/^Willow.*, Connected/)).toBeVisible();
  await expect(app.getButton(/^Blue Van.*, Connected/)).toBeVisible();
}

/** Runs in the page before the app loads, so that the first connection attempt never settles. */
function suspendConnections() {
  let simulator;
  Object.defineProperty(globalThis, 'hubSimulator', {
    get: () => simulator,
    set(value) {
      simulator = value;
      simulator.transport.connect = () => new Promise(() => {});
    },
  });
}

test('vehicles: empty', async ({ app }) => {
  await app.launchApp(NEW_OWNER);
  await app.captureState('vehicles-empty', 'Welcome aboard');
});

test('vehicles: statuses and connection states', async ({ app, page }) => {
  await page.clock.install();
  await openVehicleList(app);
  await app.sendFrame(createValueFrame('freshTank', 15), MOTORHOME_HUB.id);
  await app.stopHub(MOTORHOME_HUB.id);
  await app.captureState('vehicles-list', '1 new alert');
  await setRadioState(page, { power: 'off' });
  await page.clock.fastForward('24:00:00');
  await app.captureState('vehicles-bluetooth-off', 'Readings out of date');
});

test('vehicles: connecting', async ({ app, page }) => {
  await page.addInitScript(suspendConnections);
  await app.launchApp();
  await expect(app.getButton(/^Willow.*, Connecting/)).toBeVisible();
  await app.captureScreen('vehicles-connecting');
});

test('vehicles: swipe, menu, rename and remove', async ({ app, page }) => {
  await openVehicleList(app);
  await swipeHorizontally(app.getButton(/^Willow/), -160);
  await expect(app.getButton('Remove')).toBeVisible();
  await app.captureScreen('vehicles-swiped');
  await app.pressButton('Rename');
  await app.captureState('vehicles-rename', 'Rename vehicle');
  await app.fillField('Nickname', ' ');
  await app.pressButton('Save');
  await app.captureState('vehicles-rename-invalid', /^Enter a nickname/);
  await app.pressButton('Cancel');
  await app.pressButton('Options for Willow');
  await app.captureScreen('vehicles-menu');
  await page.getByRole('menuitem', { name: 'Remove' }).click();
  await app.captureState('vehicles-remove', 'Remove Willow?');
});

test('vehicles: code needed again', async ({ app, page }) => {
  await openVehicleList(app);
  await page.evaluate((hubId) => {
    globalThis.hubSimulator.getHub(hubId).store.setState({ pairingCode: '654321' });
  }, CARAVAN_HUB.id);
  await setRadioState(page, { power: 'off' });
  await setRadioState(page, { power: 'on' });
  await expect(app.getButton(/^Re-enter the code/)).toBeVisible();
  await app.captureScreen('vehicles-code-required');
  await app.pressButton(/^Re-enter the code/);
  await app.captureState('vehicles-code-form', 'Pair again');
});

test('vehicles: small phone', async ({ app, page }) => {
  await page.clock.install();
  await app.launchSmallPhone();
  await expect(app.getButton(/^Blue Van.*, Connected/)).toBeVisible();
  await app.stopHub(MOTORHOME_HUB.id);
  await page.clock.fastForward('24:00:00');
  await app.sendFrame(createDrawbarFrame(40));
  await app.captureState('vehicles-small', 'Advisory: Drawbar load');
});
