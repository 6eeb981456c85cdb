import { VIEWPORT_HEIGHT } from '../support/appDriver';
import { expect, test } from '../support/fixtures';
import {
  fillPairingForm,
  NEW_OWNER,
  openFormStep,
  openScanStep,
  pairCaravan,
  setRadioState,
} from '../support/pairingFlow';
import { setNotificationPermission } from '../support/setNotificationPermission';

test('pairing: permission and Bluetooth', async ({ app, page }) => {
  await app.launchApp(NEW_OWNER);
  await setRadioState(page, { permission: 'denied' });
  await app.pressButton('Add vehicle');
  await app.captureState('pairing-permission', 'Compatible vehicles');
  await app.pressButton('Continue');
  await app.captureState('pairing-denied', 'Bluetooth permission needed');
  await setRadioState(page, { permission: 'granted', power: 'off' });
  await app.captureState('pairing-bluetooth-off', 'Bluetooth is off');
  await setRadioState(page, { power: 'unsupported' });
  await app.captureState('pairing-unsupported', 'This phone has no Bluetooth LE');
  await setRadioState(page, { power: 'on', scanFailure: 'locationServicesOff' });
  await app.captureState('pairing-location-off', 'Location is off');
  await setRadioState(page, { scanFailure: 'scanFailed' });
  await app.pressButton('Search again');
  await app.captureState('pairing-scan-failed', 'The search did not work');
  await setRadioState(page, { scanFailure: null });
  await app.pressButton('Search again');
  await app.captureState('pairing-hubs', 'Hubs nearby');
});

test('pairing: no hub, then paired hubs', async ({ app, page }) => {
  await page.clock.install();
  await app.launchApp();
  await page.evaluate(() => globalThis.hubSimulator.hubs.forEach((hub) => hub.stop()));
  await openScanStep(app);
  await app.captureState('pairing-scanning', 'Looking for your hub');
  await page.clock.fastForward('00:15');
  await app.captureState('pairing-none-found', 'No hub found');
  await page.evaluate(() => globalThis.hubSimulator.hubs.forEach((hub) => hub.start()));
  await app.pressButton('Search again');
  await app.captureState('pairing-hubs-paired', 'Already paired as Willow');
});

test('pairing: form', async ({ app, page }) => {
  await app.launchApp(NEW_OWNER);
  await openFormStep(app);
  await app.captureState('pairing-form', 'The 6 digits printed on the hub.');
  await app.pressButton('Pair');
  await app.captureState('pairing-form-invalid', 'Enter all 6 digits.');
});

test('pairing: wrong code', async ({ app, page }) => {
  await app.launchApp(NEW_OWNER);
  await openFormStep(app);
  await fillPairingForm(app, page, '481526');
  await app.pressButton('Pair');
  await app.captureState('pairing-refused', '2 attempts left');
  await app.pressButton('Pair');
  await expect(app.getText('1 attempt left')).toBeVisible();
  await app.pressButton('Pair');
  await app.captureState('pairing-locked', /^Pairing is locked/);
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
  await app.captureState('pairing-save-failed', 'Could not save to this phone');
  expect(consoleProblems.splice(0)).toEqual([expect.stringContaining('pairing.save')]);
  await app.stopHub();
  await app.pressButton('Pair');
  await app.captureState('pairing-link-lost', 'Could not reach the hub');
  await page.evaluate(() => {
    globalThis.hubSimulator.transport.connect = async () => ({ result: 'incompatible' });
  });
  await app.pressButton('Pair');
  await app.captureState('pairing-incompatible', 'This hub is not compatible');
});

test('pairing: pending', async ({ app, page }) => {
  await app.launchApp(NEW_OWNER);
  await setRadioState(page, { connectDelayMs: 60_000 });
  await pairCaravan(app, page);
  await app.captureState('pairing-pending', 'Pairing…');
});

test('pairing: notifications and the first readings', async ({ app, page }) => {
  await app.launchApp(NEW_OWNER);
  await setNotificationPermission(page, 'undetermined');
  await pairCaravan(app, page);
  await app.captureState('pairing-notifications', 'Vehicle added');
  await app.pressButton('Allow notifications');
  await app.openVehicle();
  await expect(app.getButton(/^Drawbar load,.*default limit$/)).toBeVisible();
  await app.captureScreen('drawbar-tile-unconfirmed', VIEWPORT_HEIGHT);
  await app.pressButton(/^Drawbar load,/);
  await app.captureState('drawbar-detail-unconfirmed', /^No history yet/);
});

test('pairing: small phone', async ({ app, page }) => {
  await app.launchSmallPhone();
  await app.pressButton('Add vehicle');
  await app.captureState('pairing-permission-small', 'Compatible vehicles');
  await app.pressButton('Continue');
  await app.captureState('pairing-hubs-small', 'Hubs nearby');
  await app.pressButton('Hub 0B33');
  await app.fillField('Pairing code', '481526');
  await app.fillField('Nickname', 'Marigold the Wandering Holiday');
  await page.getByRole('radio', { name: 'Motorhome' }).click();
  await app.pressButton('Pair');
  await app.captureState('pairing-form-small', 'Code not accepted');
});
