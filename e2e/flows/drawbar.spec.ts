import { createDrawbarFrame } from '../../dev/harness/frames';
import { MINUTE_MS } from '../../src/domain/time';
import { expect, test } from '../support/fixtures';
import { NEW_OWNER, pairCaravan } from '../support/pairingFlow';

test('a paired caravan keeps its overload alert and its new limit after a reload', async ({
  app,
  page,
}) => {
  const drawbarTile = app.getButton(/^Drawbar load,/);
  const alertCard = page.getByLabel(/108.*, Critical, /);

  await test.step('pair the hub', async () => {
    await app.launchApp(NEW_OWNER);
    await pairCaravan(app, page);
    await app.openVehicle();
    await expect(drawbarTile).toHaveAccessibleName(/within limit.*default limit$/);
  });

  await test.step('overload the drawbar', async () => {
    await app.sendFrame(createDrawbarFrame(108));
    await expect(drawbarTile).toHaveAccessibleName(/108 kilograms, too heavy, 8 kilograms over/);
    const notifications = await page.evaluate(
      () => globalThis.browserDependencies.notifier.store.getState().notifications,
    );
    expect(notifications).toMatchObject([{ severity: 'critical', alert: { sensorId: 'drawbar' } }]);
  });

  await test.step('acknowledge the alert', async () => {
    await app.openTab('Alerts, 1 new');
    await alertCard.click();
    await expect(alertCard).toContainText('Acknowledged');
  });

  await test.step('raise the limit', async () => {
    await app.openTab('Overview');
    await drawbarTile.click();
    await app.pressButton('Edit limits');
    await app.fillField('Maximum', '125');
    await app.pressButton('Save limits');
    await app.pressButton('Back');
    await expect(drawbarTile).toHaveAccessibleName(/within limit, 17 kilograms to spare$/);
  });

  await test.step('reload', async () => {
    await page.reload();
    await app.openVehicle();
    await expect(drawbarTile).toContainText('max 125');
    await app.openTab('Alerts');
    await expect(alertCard).toContainText('Acknowledged');
    await app.openTab('Overview');
    await drawbarTile.click();
    await app.pressButton('All readings');
    await expect(app.getText('108 kg').last()).toBeVisible();
  });
});

test('a double tap that closes a dialog does not toggle the switch behind it', async ({
  app,
  page,
}) => {
  const alertsSwitch = page.getByRole('switch', { name: 'Alerts for this sensor' });
  await page.clock.install();
  await app.launchApp();
  await app.openVehicle();
  await app.pressButton(/^Drawbar load,/);
  await app.pressButton('Edit limits');
  const { x, y, width, height } = await alertsSwitch.boundingBox();
  await app.pressButton('Help me find it');
  await app.fillField('Car', '75');
  await app.getButton('Use 75 kg').hover();
  // A paused clock keeps both taps within the double-tap interval on a slow machine.
  await page.clock.pauseAt(Date.now() + MINUTE_MS);

  await app.pressButton('Use 75 kg');
  await expect(app.getText('Find your maximum')).toBeHidden();
  await page.mouse.click(x + width / 2, y + height / 2);

  await expect(alertsSwitch).toBeChecked();
});
