import { createDrawbarFrame } from '../../dev/harness/frames';
import { expect, test } from '../support/fixtures';

const ZONES = [
  ['within-limit', 78, 'Within limit'],
  ['near-limit', 95, 'Near the limit'],
  ['too-heavy', 108, 'Too heavy'],
  ['too-light', 42, 'Too light'],
  ['tail-heavy', -12.5, 'Tail-heavy: do not tow'],
  ['no-load', 0, 'No load'],
];

const waitForChart = (app) => expect(app.getText(/^Highest$/)).toBeVisible();

async function openDrawbar(app) {
  await app.launchApp();
  await app.openVehicle();
  await app.pressButton(/^Drawbar load,/);
  await waitForChart(app);
}

for (const [name, loadKg, label] of ZONES) {
  test(`drawbar: ${name}`, async ({ app }) => {
    await app.launchApp();
    await app.openVehicle();
    await app.sendFrame(createDrawbarFrame(loadKg));
    await app.captureScreen(`drawbar-tile-${name}`, { maxExtraHeight: 0 });
    await app.pressButton(/^Drawbar load,/);
    await waitForChart(app);
    await expect(app.getText(label)).toBeVisible();
    await app.captureScreen(`drawbar-detail-${name}`);
  });
}

test('drawbar: history and readings', async ({ app, page }) => {
  await openDrawbar(app);
  await page.getByRole('img', { name: /^Chart/ }).hover({ position: { x: 85, y: 90 } });
  await page.mouse.down();
  await app.captureScreen('drawbar-history-cursor', { maxExtraHeight: 0 });
  await page.mouse.up();
  await page.getByRole('radio', { name: '7 d' }).click();
  await expect(page.getByRole('img', { name: 'Chart of the last 7 days' })).toBeVisible();
  await app.captureScreen('drawbar-history-week');
  await app.sendFrame(createDrawbarFrame(104));
  await app.pressButton('All readings');
  await expect(app.getText('104 kg')).toBeVisible();
  await app.captureScreen('drawbar-readings', { maxExtraHeight: 0 });
});

test('drawbar: how to measure', async ({ app }) => {
  await openDrawbar(app);
  await app.pressButton('How to measure');
  await expect(app.getText('Have nobody inside')).toBeVisible();
  await app.captureScreen('drawbar-measuring');
});

test('drawbar: stale', async ({ app, page }) => {
  await page.clock.install();
  await openDrawbar(app);
  await app.stopHub();
  await page.clock.fastForward('11:00');
  await expect(app.getButton('Remove sensor')).toBeVisible();
  await app.captureScreen('drawbar-detail-stale');
  await app.pressButton('Remove sensor');
  await app.captureScreen('drawbar-remove-sensor', { maxExtraHeight: 0 });
  await app.pressButton('Cancel');
  await page.clock.fastForward('48:00:00');
  await expect(app.getText('No readings in this period')).toBeVisible();
  await app.captureScreen('drawbar-history-empty');
});

test('drawbar: limits', async ({ app }) => {
  await openDrawbar(app);
  await app.pressButton('Edit limits');
  await app.captureScreen('drawbar-limits');
  await app.pressButton('Help me find it');
  await app.fillField('Car', '75');
  await app.fillField('Towbar', '85');
  await app.captureScreen('drawbar-limits-finder');
  await app.pressButton('Use 75 kg');
  await app.fillField('Laden weight', '12oo');
  await app.pressButton('Save limits');
  await app.captureScreen('drawbar-limits-invalid');
  await app.pressButton('Close');
  await expect(app.getText('Discard your changes?')).toBeVisible();
  await app.captureScreen('drawbar-limits-unsaved');
});

test('drawbar: small phone', async ({ app }) => {
  await app.launchSmallPhone();
  await app.openVehicle();
  await app.sendFrame(createDrawbarFrame(100.4));
  await app.pressButton(/^Drawbar load,/);
  await waitForChart(app);
  await app.captureScreen('drawbar-detail-small');
  await app.pressButton('Edit limits');
  await app.fillField('Maximum', '112,5');
  await app.captureScreen('drawbar-limits-small');
  await app.pressButton('Help me find it');
  await expect(app.getText('Find your maximum')).toBeVisible();
  await app.captureScreen('drawbar-limits-finder-small');
});
