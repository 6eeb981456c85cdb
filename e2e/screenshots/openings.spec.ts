import { createOpeningFrame } from '../../dev/harness/frames';
import { expect, test } from '../support/fixtures';
import { makeSensorsStale } from '../support/sensorSetup';

test('openings: open, guarded and stale', async ({ app, page }) => {
  await page.clock.install();
  await app.launchApp();
  await app.openVehicle();
  await app.sendFrame(createOpeningFrame('open', 'window-front'));
  await app.pressButton(/^Doors & windows,/);
  await app.captureState('openings-detail', /^Open since/);
  await page.getByRole('switch', { name: 'Guard mode' }).click();
  await page.getByRole('radio', { name: '7 d' }).click();
  await app.captureState('openings-detail-guarded', 'Already open: Front window');
  await app.sendFrame(createOpeningFrame('closed', 'window-front'));
  await makeSensorsStale(page, ['window-front']);
  await page.getByRole('radio', { name: '1 h' }).click();
  await expect(app.getText(/^(Mon|Thu)$/)).toHaveCount(0);
  await expect(app.getButton('Remove sensor')).toBeVisible();
  await app.captureScreen('openings-detail-stale');
});

test('openings: small phone', async ({ app }) => {
  await app.launchSmallPhone();
  await app.openVehicle('Blue Van');
  await app.pressButton(/^Doors & windows,/);
  await expect(app.getText(/closed since/i)).toHaveCount(3);
  await app.captureScreen('openings-detail-small');
});
