import { expect, test } from '../support/fixtures';
import { setNotificationPermission } from '../support/setNotificationPermission';

const FULL_HEIGHT = { maxExtraHeight: 2000 };
const VIEWPORT_HEIGHT = { maxExtraHeight: 0 };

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
  await expect(app.getText('Allowed')).toBeVisible();
  await app.captureScreen('settings', FULL_HEIGHT);
  await setNotificationPermission(page, 'undetermined');
  await expect(app.getButton('Allow notifications')).toBeVisible();
  await app.captureScreen('settings-permission-not-asked', VIEWPORT_HEIGHT);
  await setNotificationPermission(page, 'blocked');
  await expect(app.getText('Blocked')).toBeVisible();
  await app.captureScreen('settings-permission-blocked', VIEWPORT_HEIGHT);
  await app.pressButton('Send a test alarm');
  await expect(app.getText(/^No test alarm was sent/)).toBeVisible();
  await app.captureScreen('settings-test-alarm-not-sent', VIEWPORT_HEIGHT);
});

test('settings: muting', async ({ app, page }) => {
  await app.launchApp();
  await openSettings(app);
  await page.getByRole('switch', { name: 'Sound' }).click();
  await expect(app.getText('Mute the gas alarm too?')).toBeVisible();
  await app.captureScreen('settings-mute-confirmation', VIEWPORT_HEIGHT);
  await app.pressButton('Mute all alarms');
  await expect(app.getText('Muted, including the gas alarm')).toBeVisible();
  await app.captureScreen('settings-muted', VIEWPORT_HEIGHT);
});

test('settings: without a vehicle', async ({ app }) => {
  await app.launchApp({ email: 'new-owner@example.com' });
  await app.pressButton('Settings');
  await expect(app.getText('Always on')).toBeVisible();
  await app.captureScreen('settings-no-vehicle', FULL_HEIGHT);
});

test('settings: with a foreground service', async ({ app, page }) => {
  await page.addInitScript(addForegroundService);
  await app.launchApp();
  await openSettings(app);
  await expect(app.getText('Keep watching in the background')).toBeVisible();
  await app.captureScreen('settings-foreground-service', { maxExtraHeight: 300 });
});

test('settings: small phone', async ({ app, page }) => {
  await app.launchSmallPhone();
  await openSettings(app);
  await expect(page.getByRole('radio', { name: 'psi' })).toBeChecked();
  await app.captureScreen('settings-small-phone', FULL_HEIGHT);
});
