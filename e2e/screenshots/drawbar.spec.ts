import { createDrawbarFrame } from '../../dev/harness/frames';
import { VIEWPORT_HEIGHT } from '../support/appDriver';
import { expect, test } from '../support/fixtures';
import { waitForChart } from '../support/waitForChart';

const ZONES = [
  ['within-limit', 78, 'Within limit'],
  ['near-limit', 95, 'Near the limit'],
  ['too-heavy', 108, 'Too heavy'],
  ['too-light', 42, 'Too light'],
  ['tail-heavy', -12.5, 'Tail-heavy: do not tow'],
  ['no-load', 0, 'No load'],
];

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
    await app.captureScreen(`drawbar-tile-${name}`, VIEWPORT_HEIGHT);
    await app.pressButton(/^Drawbar load,/);
    await waitForChart(app);
    await app.captureState(`drawbar-detail-${name}`, label);
  });
}

test('drawbar: history and readings', async ({ app, page }) => {
  await openDrawbar(app);
  const chart = page.getByRole('img', { name: /^Chart/ });
  await chart.hover();
  const { x, y } = await chart.boundingBox();
  const session = await page.context().newCDPSession(page);
  const touchPoints = [{ x: x + 87, y: y + 90 }];
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
  await app.captureScreen('drawbar-history-cursor', VIEWPORT_HEIGHT);
  await expect(chart.getByText(/ kg$/)).toBeVisible();
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await page.getByRole('radio', { name: '7 d' }).click();
  await expect(page.getByRole('img', { name: 'Chart of the last 7 days' })).toBeVisible();
  await app.captureScreen('drawbar-history-week');
  await app.sendFrame(createDrawbarFrame(104));
  await app.pressButton('All readings');
  await app.captureState('drawbar-readings', '104 kg', VIEWPORT_HEIGHT);
});

test('drawbar: how to measure', async ({ app }) => {
  await openDrawbar(app);
  await app.pressButton('How to measure');
  await app.captureState('drawbar-measuring', 'Have nobody inside');
});

test('drawbar: stale', async ({ app, page }) => {
  await page.clock.install();
  await openDrawbar(app);
  await app.stopHub();
  await page.clock.fastForward('11:00');
  await expect(app.getButton('Remove sensor')).toBeVisible();
  await app.captureScreen('drawbar-detail-stale');
  await app.pressButton('Remove sensor');
  await app.captureScreen('drawbar-remove-sensor', VIEWPORT_HEIGHT);
  await app.pressButton('Cancel');
  await page.clock.fastForward('48:00:00');
  await app.captureState('drawbar-history-empty', 'No readings in this period');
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
  await app.captureState('drawbar-limits-unsaved', 'Discard your changes?');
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
  await app.captureState('drawbar-limits-finder-small', 'Find your maximum');
});
