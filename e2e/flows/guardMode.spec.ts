import { createOpeningFrame } from '../../dev/harness/frames';
import { expect, test } from '../support/fixtures';

test('a guarded door that opens twice gives one notification and one alert', async ({
  app,
  page,
}) => {
  await app.launchApp();
  await app.openVehicle();
  await page.getByRole('switch', { name: 'Guard mode' }).click();

  await app.sendFrame(createOpeningFrame('open'));
  await app.sendFrame(createOpeningFrame('closed'));
  await app.sendFrame(createOpeningFrame('open'));

  await expect(app.getButton('Doors & windows, 1 open')).toBeVisible();
  const notifications = await page.evaluate(
    () => globalThis.browserDependencies.notifier.store.getState().notifications,
  );
  expect(notifications).toMatchObject([
    { title: 'Willow: Entry door opened', severity: 'critical' },
  ]);
  await app.openTab('Alerts');
  await expect(app.getButton(/^Entry door opened/)).toHaveCount(1);
});
