import {
  createDrawbarFrame,
  createGasLeakFrame,
  createHvacFrame,
  createOpeningFrame,
  createTyreFrame,
  createValueFrame,
} from '../../dev/harness/frames';
import { MOTORHOME_HUB } from '../../dev/simulator/simulatedHubs';
import { expect, test } from '../support/fixtures';
import { setRadioState } from '../support/pairingFlow';
import { makeSensorsStale, removeAllSensors } from '../support/sensorSetup';

test('overview: normal, stale and not connected', async ({ app, page }) => {
  await page.clock.install();
  await app.launchApp();
  await app.openVehicle();
  await expect(app.getText('Pressure OK')).toBeVisible();
  await app.captureScreen('overview-normal');
  await makeSensorsStale(page, ['gasLeak', 'window-rear', 'tyre-R']);
  await expect(app.getText('2 of 3 closed')).toBeVisible();
  await app.captureScreen('overview-stale-sensors');
  await app.stopHub();
  await page.clock.fastForward('11:00');
  await expect(app.getText('Showing the last values')).toBeVisible();
  await app.captureScreen('overview-not-connected');
});

test('overview: amber, red and gas leak', async ({ app, page }) => {
  const sendFrame = (frame) => app.sendFrame(frame, MOTORHOME_HUB.id);
  await app.launchApp();
  await app.openVehicle('Blue Van');
  await page.getByRole('switch', { name: 'Guard mode' }).click();
  await sendFrame(createValueFrame('wasteTank', 84));
  await sendFrame(createTyreFrame('RL', 3.9));
  await expect(app.getText('1 tyre low')).toBeVisible();
  await expect(app.getText(/^Guard mode is on/)).toBeHidden();
  await app.captureScreen('overview-amber');
  await sendFrame(createValueFrame('freshTank', 8));
  await sendFrame(createTyreFrame('FR', 5.4));
  await sendFrame(createOpeningFrame('open'));
  await expect(app.getText('1 open')).toBeVisible();
  await app.captureScreen('overview-red');
  await sendFrame(createGasLeakFrame('leak'));
  await expect(app.getButton(/^Gas leak, leak detected/)).toBeVisible();
  await app.captureScreen('overview-gas-leak');
});

test('overview: Bluetooth unavailable', async ({ app, page }) => {
  await app.launchApp();
  await app.openVehicle();
  await setRadioState(page, { power: 'off' });
  await expect(app.getText('Turn on Bluetooth to see live values').last()).toBeVisible();
  await app.captureScreen('overview-bluetooth-off', { maxExtraHeight: 0 });
  await setRadioState(page, { power: 'on', permission: 'blocked' });
  await page.getByRole('switch', { name: 'Guard mode' }).click();
  await expect(app.getText('Guard mode is not armed')).toBeVisible();
  await app.captureScreen('overview-permission-revoked', { maxExtraHeight: 0 });
});

test('overview: a new vehicle', async ({ app, page }) => {
  await app.launchApp();
  await app.openVehicle();
  await removeAllSensors(page);
  await app.openVehicle();
  await expect(app.getText('Waiting for first readings')).toBeVisible();
  await app.captureScreen('overview-waiting');
  await expect(app.getText(/^No sensors found/).last()).toBeVisible();
  await app.captureScreen('overview-no-sensors');
  await setRadioState(page, { power: 'off' });
  await expect(app.getText(/^Your sensors appear here/)).toBeVisible();
  await app.captureScreen('overview-no-readings');
  await setRadioState(page, { power: 'on' });
  await expect(app.getText('Waiting for first readings')).toBeVisible();
  await app.sendFrame(createValueFrame('level', 0.2, 0));
  await expect(app.getButton('Open the spirit level')).toBeVisible();
  await app.captureScreen('overview-level-only');
  await app.sendFrame(createDrawbarFrame(78));
  await app.sendFrame({ s: 'gasLevel-1', k: 'gasLevel', v: 32 });
  await app.sendFrame({ s: 'gasLevel-2', k: 'gasLevel', v: 100 });
  await app.sendFrame(createHvacFrame('heater', 'on', 21));
  await app.sendFrame(createGasLeakFrame('ok'));
  for (const position of ['FL', 'RL', 'RR', 'spare']) {
    await app.sendFrame(createTyreFrame(position, 4.4));
  }
  await expect(app.getText('Check your limits')).toBeVisible();
  await app.captureScreen('overview-check-limits');
  await app.pressButton(/^Tyres,/);
  await expect(app.getText('Check your target pressure')).toBeVisible();
  await app.captureScreen('tyres-detail-default-limit');
});

test('overview: small phone', async ({ app }) => {
  await app.launchSmallPhone();
  await app.openVehicle('Blue Van');
  await app.sendFrame(createTyreFrame('FR', 3.2), MOTORHOME_HUB.id);
  await app.sendFrame(createGasLeakFrame('leak'), MOTORHOME_HUB.id);
  await expect(app.getText('46.4 psi')).toBeVisible();
  await app.captureScreen('overview-small');
});

test('overview: 360 dp', async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 780 });
  await app.launchApp();
  await app.openVehicle();
  await app.sendFrame(createValueFrame('freshTank', 100));
  await app.sendFrame(createValueFrame('wasteTank', 88));
  await expect(app.getText('Almost full')).toBeVisible();
  await app.captureScreen('overview-360');
});
