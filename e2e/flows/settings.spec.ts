import { createTyreFrame } from '../../dev/harness/frames';
import { expect, test } from '../support/fixtures';

test('shows a tyre at 2.0 bar as 29.0 psi after the unit is switched', async ({ app, page }) => {
  await app.launchApp();
  await app.openVehicle();
  await app.sendFrame(createTyreFrame('L', 2.0));
  await expect(app.getButton(/^Tyres,/)).toContainText('2.0 bar');

  await app.openTab('Settings');
  await page.getByRole('radio', { name: 'psi' }).click();
  await app.openTab('Overview');

  await expect(app.getButton(/^Tyres,/)).toContainText('29.0 psi');
});
