import { expect, test } from '../support/fixtures';

test('the simulator panel appears in a wide window and drives the running app', async ({
  app,
  page,
}) => {
  const panel = page.getByRole('complementary', { name: 'Hub simulator' });
  await app.launchApp();
  await app.openVehicle();
  await expect(panel).toHaveCount(0);

  await page.setViewportSize({ width: 1280, height: 800 });
  await panel.getByRole('switch', { name: 'Simulate Overloaded drawbar' }).click();
  // A remounted app would show the vehicle list instead of the tile.
  await expect(app.getButton(/^Drawbar load, 108 kilograms/)).toBeVisible();

  await app.pressButton(/^Simulate tapping Willow/);
  await expect(app.getButton('Edit limits')).toBeVisible();

  await panel
    .getByRole('slider', { name: 'Simulate Drawbar load' })
    .click({ position: { x: 1, y: 10 } });
  await expect(app.getText('Tail-heavy: do not tow')).toBeVisible();

  await app.pressButton(/^Simulator: reset/);
  await expect(app.getText('Within limit')).toBeVisible();
});
