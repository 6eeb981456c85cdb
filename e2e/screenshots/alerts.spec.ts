import {
  createDrawbarFrame,
  createGasLeakFrame,
  createOpeningFrame,
  createTyreFrame,
  createValueFrame,
} from '../../dev/harness/frames';
import { VIEWPORT_HEIGHT } from '../support/appDriver';
import { expect, test } from '../support/fixtures';
import { setNotificationPermission } from '../support/setNotificationPermission';

const ALERTING_FRAMES = [
  createValueFrame('gasLevel', 11),
  createValueFrame('wasteTank', 93),
  createValueFrame('battery', 45, 11.6),
  createValueFrame('freshTank', 18),
  createDrawbarFrame(95),
  createValueFrame('interiorTemp', 37.5),
  createTyreFrame('L', 3.9),
  createTyreFrame('R', 5.4),
];

async function openAlerts(app) {
  await app.openVehicle();
  await app.openTab('Alerts');
}

test('alerts: empty, with and without notifications', async ({ app, page }) => {
  await app.launchApp();
  await openAlerts(app);
  await app.captureState('alerts-empty', 'No alerts');
  await setNotificationPermission(page, 'blocked');
  await expect(app.getButton(/^Notifications are off/)).toBeVisible();
  await app.captureScreen('alerts-notifications-refused-empty');
  await app.sendFrame(createDrawbarFrame(108));
  await app.captureState('alerts-notifications-refused', 'Drawbar load too heavy');
});

test('alerts: new and acknowledged', async ({ app, page }) => {
  await page.clock.install({ time: '2027-06-14T16:52:00+01:00' });
  await app.launchApp();
  await app.openVehicle();
  await app.openTab('Settings');
  await page.getByRole('switch', { name: 'Willow' }).click();
  await app.openTab('Alerts');
  await app.sendFrame(createTyreFrame('L', 3.9));
  await page.clock.fastForward('06:22:00');
  await app.sendFrame(createOpeningFrame('open'));
  await app.pressButton(/^Left tyre low/);
  await app.pressButton(/^Entry door opened/);
  await page.clock.fastForward('08:51:00');
  await app.sendFrame(createValueFrame('freshTank', 18));
  await page.clock.fastForward('01:33:00');
  await app.sendFrame(createDrawbarFrame(108));
  await expect(app.getText('Willow · 2 new')).toBeVisible();
  await expect(app.getText(/^Guard mode is on/)).toBeHidden();
  await app.captureScreen('alerts-new');
  await app.pressButton('Acknowledge all');
  await expect(app.getText('Tap to acknowledge')).toHaveCount(0);
  await app.captureScreen('alerts-acknowledged');
});

test('alerts: long list', async ({ app, page }) => {
  await page.clock.install();
  await app.launchApp();
  await openAlerts(app);
  for (let dayIndex = 0; dayIndex < 13; dayIndex += 1) {
    await page.clock.fastForward('24:10:00');
    for (const frame of ALERTING_FRAMES) await app.sendFrame(frame);
  }
  await expect(app.getText('Willow · 104 new')).toBeVisible();
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 2700);
  await app.captureState('alerts-long-list', '99+', VIEWPORT_HEIGHT);
});

test('alerts: older events cannot be loaded', async ({ app, page, consoleProblems }) => {
  await app.launchApp();
  await app.openVehicle();
  await app.sendFrame(createGasLeakFrame('leak'));
  await expect(page.getByRole('tab', { name: 'Alerts, 1 new' })).toBeVisible();
  await app.executeSql('ALTER TABLE alerts RENAME TO unreadable_alerts');
  await app.openTab('Alerts');
  await app.captureState('alerts-history-failed', 'Could not load older alerts');
  expect(consoleProblems.splice(0)).toContainEqual(expect.stringContaining('alerts.loadHistory'));
});

test('alerts: small phone', async ({ app }) => {
  await app.launchSmallPhone();
  await openAlerts(app);
  for (const frame of ALERTING_FRAMES) await app.sendFrame(frame);
  await app.pressButton(/^Left tyre low/);
  await app.captureState('alerts-small', 'Warning · Acknowledged', { maxExtraHeight: 300 });
});
