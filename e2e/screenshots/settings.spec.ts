import { VIEWPORT_HEIGHT } from '../support/appDriver';
import { expect, test } from '../support/fixtures';
import { NEW_OWNER } from '../support/pairingFlow';
import { setNotificationPermission } from '../support/setNotificationPermission';

const FULL_HEIGHT = { maxExtraHeight: 2000 };

/** Runs in the page: adds Android's foreground service before the app reads its dependencies. */
function addForegroundService() {
  const foregroundService = { start: async () => {}, stop: async () => {} };
  let dependencies;
  Object.defineProperty(globalThis, 'browserDependencies', {
    get: () => dependencies,
    set(value) {
      dependencies = { ...value, foregroundService };
    },
  });
}

async function openSettings(app) {
  await app.openVehicle();
  await app.openTab('Settings');
}

test('settings: notification permissions', async ({ app, page }) => {
  await app.launchApp();
  await openSettings(app);
  await page.getByRole('switch', { name: 'Willow' }).click();
  await expect(app.getText(/^Guard mode is on/)).toBeHidden();
  await app.captureState('settings-permission-allowed', 'Allowed', FULL_HEIGHT);
  await setNotificationPermission(page, 'undetermined');
  await expect(app.getButton('Allow notifications')).toBeVisible();
  await app.captureScreen('settings-permission-not-asked', VIEWPORT_HEIGHT);
  await setNotificationPermission(page, 'blocked');
  await app.captureState('settings-permission-blocked', 'Blocked', VIEWPORT_HEIGHT);
  await app.pressButton('Send a test alarm');
  await app.captureState(
    'settings-test-alarm-not-sent',
    /^No test alarm was sent/,
    VIEWPORT_HEIGHT,
  );
});

test('settings: muting', async ({ app, page }) => {
  await app.launchApp();
  await openSettings(app);
  await page.getByRole('switch', { name: 'Sound' }).click();
  await app.captureState('settings-mute-confirmation', 'Mute the gas alarm too?', VIEWPORT_HEIGHT);
  await app.pressButton('Mute all alarms');
  await app.captureState('settings-muted', 'Muted, including the gas alarm', VIEWPORT_HEIGHT);
});

test('settings: without a vehicle', async ({ app }) => {
  await app.launchApp(NEW_OWNER);
  await app.pressButton('Settings');
  await app.captureState('settings-no-vehicle', 'Always on', FULL_HEIGHT);
});

test('settings: with a foreground service', async ({ app, page }) => {
  await page.addInitScript(addForegroundService);
  await app.launchApp();
  await openSettings(app);
  await app.captureState('settings-foreground-service', 'Keep watching in the background', {
    maxExtraHeight: 300,
  });
});

test('settings: small phone', async ({ app, page }) => {
  await app.launchSmallPhone();
  await openSettings(app);
  await expect(page.getByRole('radio', { name: 'psi' })).toBeChecked();
  await app.captureScreen('settings-small', FULL_HEIGHT);
});
