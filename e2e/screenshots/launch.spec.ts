import { createDrawbarFrame } from '../../dev/harness/frames';
import { expect, test } from '../support/fixtures';

test('launch: splash', async ({ app, page }) => {
  await page.route('**/*.wasm', () => {});
  await app.launchApp();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await app.captureScreen('launch-splash');
});

test('launch: the database cannot be opened', async ({ app, page, consoleProblems }) => {
  await app.launchApp();
  await app.openVehicle();
  await app.executeSql('PRAGMA user_version = 1000');
  await page.reload();
  await app.captureState('launch-database-failed', 'Could not open your data');
  expect(consoleProblems.splice(0)).toEqual([expect.stringContaining('app.launch')]);
});

test('launch: render error', async ({ app, page, consoleProblems }) => {
  await app.launchApp();
  await app.openVehicle();
  await page.evaluate(() => delete Intl.NumberFormat.prototype.format);
  await app.sendFrame(createDrawbarFrame(80));
  await expect(app.getButton('Restart')).toBeVisible();
  await app.captureScreen('launch-render-error');
  expect(consoleProblems.splice(0)).toContainEqual(expect.stringContaining('app.render'));
});
