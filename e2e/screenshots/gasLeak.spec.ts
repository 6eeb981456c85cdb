import { createGasLeakFrame } from '../../dev/harness/frames';
import { expect, test } from '../support/fixtures';
import { makeSensorsStale } from '../support/sensorSetup';

test('gas leak: no leak, unknown and leak', async ({ app, page }) => {
  await page.clock.install();
  await app.launchApp();
  await app.openVehicle();
  await app.pressButton(/^Gas leak,/);
  await expect(page.getByRole('img', { name: /^Chart/ })).toBeVisible();
  await app.captureState('gas-leak-detail', 'The sensor detects no gas.');
  await makeSensorsStale(page, ['gasLeak']);
  await app.captureState('gas-leak-detail-unknown', /^Without a recent reading/);
  await app.sendFrame(createGasLeakFrame('leak'));
  await expect(app.getText('What to do now')).toBeVisible();
  await expect(app.getText('Leaks recorded').locator('..')).toContainText('1');
  await app.captureScreen('gas-leak-detail-leak');
});

test('gas leak: a stale leak on a small phone', async ({ app, page }) => {
  await page.clock.install();
  await app.launchSmallPhone();
  await app.openVehicle();
  await app.pressButton(/^Gas leak,/);
  await expect(page.getByRole('img', { name: /^Chart/ })).toBeVisible();
  await app.sendFrame(createGasLeakFrame('leak'));
  await makeSensorsStale(page, ['gasLeak']);
  await expect(app.getText(/^The last reading was a leak/)).toBeVisible();
  await expect(app.getText('Leaks recorded').locator('..')).toContainText('1');
  await app.captureScreen('gas-leak-detail-small');
});
