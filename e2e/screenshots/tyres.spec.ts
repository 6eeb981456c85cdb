import { createTyreFrame } from '../../dev/harness/frames';
import { MOTORHOME_HUB } from '../../dev/simulator/simulatedHubs';
import { expect, test } from '../support/fixtures';
import { makeSensorsStale } from '../support/sensorSetup';
import { waitForChart } from '../support/waitForChart';

async function openMotorhomeTyres(app, frame) {
  await app.openVehicle('Blue Van');
  await app.sendFrame(frame, MOTORHOME_HUB.id);
  await app.pressButton(/^Tyres,/);
  await waitForChart(app);
}

test('tyres: low, high and limits', async ({ app, page }) => {
  await app.launchApp();
  await openMotorhomeTyres(app, createTyreFrame('RL', 3.9));
  await app.captureState('tyres-detail-low', '0.6 bar under its 4.5 bar target');
  await app.sendFrame(createTyreFrame('FR', 5.4), MOTORHOME_HUB.id);
  await page.getByRole('radio', { name: /^Front right/ }).click();
  await app.captureState('tyres-detail-high', /^Warm tyres read higher/);
  await app.pressButton('Edit limits');
  await app.fillField('Target pressure', '5.2');
  await page.getByRole('radio', { name: 'This axle' }).click();
  await app.captureScreen('tyres-limits');
});

test('tyres: caravan, and one stale', async ({ app, page }) => {
  await page.clock.install();
  await app.launchApp();
  await app.openVehicle();
  await app.pressButton(/^Tyres,/);
  await waitForChart(app);
  await app.captureState('tyres-detail-caravan', 'At its 4.5 bar target');
  await makeSensorsStale(page, ['tyre-L']);
  await expect(app.getButton('Remove sensor')).toBeVisible();
  await app.captureScreen('tyres-detail-stale');
});

test('tyres: small phone', async ({ app }) => {
  await app.launchSmallPhone();
  await openMotorhomeTyres(app, createTyreFrame('FR', 3.2));
  await app.captureState('tyres-detail-small', 'Do not travel on this tyre');
  await app.pressButton('Edit limits');
  await app.fillField('Target pressure', '95');
  await app.pressButton('Save limits');
  await app.captureState('tyres-limits-small-invalid', /^Enter a number/);
});
