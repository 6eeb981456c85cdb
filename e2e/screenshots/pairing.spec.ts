import { expect, test } from '../support/fixtures';
import {
  fillPairingForm,
  NEW_OWNER,
  openFormStep,
  openScanStep,
  pairCaravan,
  setRadioState,
} from '../support/pairingFlow';

async function captureState(app, name, expectedText) {
  await expect(app.getText(expectedText)).toBeVisible();
  await app.captureScreen(`pairing-${name}`);
}

/** Runs in the page. The app reads the permission each time that it returns to the foreground. */
function resetNotificationPermission() {
  globalThis.browserDependencies.notifier.store.setState({ permission: 'undetermined' });
  for (const value of ['hidden', 'visible']) {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }
}

test('pairing: permission and Bluetooth', async ({ app, page }) => {
  await app.launchApp(NEW_OWNER);
  await setRadioState(page, { permission: 'denied' });
  await app.pressButton('Add vehicle');
  await captureState(app, 'permission', 'Compatible vehicles');
  await app.pressButton('Continue');
  await captureState(app, 'denied', 'Bluetooth permission needed');
  await setRadioState(page, { permission: 'granted', power: 'off' });
  await captureState(app, 'bluetooth-off', 'Bluetooth is off');
  await setRadioState(page, { power: 'unsupported' });
  await captureState(app, 'unsupported', 'This phone has no Bluetooth LE');
  await setRadioState(page, { power: 'on', scanFailure: 'locationServicesOff' });
  await captureState(app, 'location-off', 'Location is off');
  await setRadioState(page, { scanFailure: 'scanFailed' });
  await app.pressButton('Search again');
  await captureState(app, 'scan-failed', 'The search did not work');
  await setRadioState(page, { scanFailure: null });
  await app.pressButton('Search again');
  await captureState(app, 'hubs', 'Hubs nearby');
});

test('pairing: no hub, then paired hubs', async ({ app, page }) => {
  await page.clock.install();
  await app.launchApp();
  await page.evaluate(() => globalThis.hubSimulator.hubs.forEach((hub) => hub.stop()));
  await openScanStep(app);
  await captureState(app, 'scanning', 'Looking for your hub');
  await page.clock.fastForward('00:15');
  await captureState(app, 'none-found', 'No hub found');
  await page.evaluate(() => globalThis.hubSimulator.hubs.forEach((hub) => hub.start()));
  await app.pressButton('Search again');
  await captureState(app, 'hubs-paired', 'Already paired as Willow');
});

test('pairing: form', async ({ app, page }) => {
  await app.launchApp(NEW_OWNER);
  await openFormStep(app);
  await captureState(app, 'form', 'The 6 digits printed on the hub.');
  await app.pressButton('Pair');
  await captureState(app, 'form-invalid', 'Enter all 6 digits.');
  await fillPairingForm(app, page, '481526');
  await app.pressButton('Pair');
  await captureState(app, 'refused', '2 attempts left');
  await app.pressButton('Pair');
  await expect(app.getText('1 attempt left')).toBeVisible();
  await app.pressButton('Pair');
  await captureState(app, 'locked', /^Pairing is locked/);
});

test('pairing: failed attempts', async ({ app, page, consoleProblems }) => {
  await app.launchApp(NEW_OWNER);
  await openFormStep(app);
  await fillPairingForm(app, page);
  await page.evaluate(() => {
    globalThis.browserDependencies.secureStorage.setItem = () =>
      Promise.reject(new Error('Disk full'));
  });
  await app.pressButton('Pair');
  await captureState(app, 'save-failed', 'Could not save to this phone');
  expect(consoleProblems.splice(0)).toEqual([expect.stringContaining('pairing.save')]);
  await app.stopHub();
  await app.pressButton('Pair');
  await captureState(app, 'link-lost', 'Could not reach the hub');
  await page.evaluate(() => {
    globalThis.hubSimulator.transport.connect = async () => ({ result: 'incompatible' });
  });
  await app.pressButton('Pair');
  await captureState(app, 'incompatible', 'This hub is not compatible');
});

test('pairing: pending', async ({ app, page }) => {
  await app.launchApp(NEW_OWNER);
  await setRadioState(page, { connectDelayMs: 60_000 });
  await pairCaravan(app, page);
  await captureState(app, 'pending', 'Pairing…');
});

test('pairing: notifications and the first readings', async ({ app, page }) => {
  await app.launchApp(NEW_OWNER);
  await page.evaluate(resetNotificationPermission);
  await pairCaravan(app, page);
  await captureState(app, 'notifications', 'Vehicle added');
  await app.pressButton('Allow notifications');
  await app.openVehicle();
  await expect(app.getButton(/^Drawbar load,.*default limit$/)).toBeVisible();
  await app.captureScreen('drawbar-tile-unconfirmed', { maxExtraHeight: 0 });
  await app.pressButton(/^Drawbar load,/);
  await expect(app.getText(/^No history yet/)).toBeVisible();
  await app.captureScreen('drawbar-detail-unconfirmed');
});

test('pairing: small phone', async ({ app, page }) => {
  await app.launchSmallPhone();
  await app.pressButton('Add vehicle');
  await captureState(app, 'small-permission', 'Compatible vehicles');
  await app.pressButton('Continue');
  await captureState(app, 'small-hubs', 'Hubs nearby');
  await app.pressButton('Hub 0B33');
  await app.fillField('Pairing code', '481526');
  await app.fillField('Nickname', 'Marigold the Wandering Holiday');
  await page.getByRole('radio', { name: 'Motorhome' }).click();
  await app.pressButton('Pair');
  await captureState(app, 'small-form', 'Code not accepted');
});
