import {
  createDrawbarFrame,
  createGasLeakFrame,
  createHvacFrame,
  createOpeningFrame,
  createTyreFrame,
  createValueFrame,
} from '../../dev/harness/frames';
import { MOTORHOME_HUB } from '../../dev/simulator/simulatedHubs';
import { VIEWPORT_HEIGHT } from '../support/appDriver';
import { expect, test } from '../support/fixtures';
import { setRadioState } from '../support/pairingFlow';
import { makeSensorsStale, removeAllSensors } from '../support/sensorSetup';

test('overview: normal, stale and not connected', async ({ app, page }) => {
  await page.clock.install();
  await app.launchApp();
  await app.openVehicle();
  await app.captureState('overview-normal', 'Pressure OK');
  await makeSensorsStale(page, ['gasLeak', 'window-rear', 'tyre-R']);
  await app.captureState('overview-stale-sensors', '2 of 3 closed');
  await app.stopHub();
  await page.clock.fastForward('11:00');
  await app.captureState('overview-not-connected', 'Showing the last values');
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
  await app.captureState('overview-red', '1 open');
  await sendFrame(createGasLeakFrame('leak'));
  await expect(app.getButton(/^Gas leak, leak detected/)).toBeVisible();
  await app.captureScreen('overview-gas-leak');
});

test('overview: Bluetooth unavailable', async ({ app, page }) => {
  await app.launchApp();
  await app.openVehicle();
  await setRadioState(page, { power: 'off' });
  await expect(app.getText('Turn on Bluetooth to see live values').last()).toBeVisible();
  await app.captureScreen('overview-bluetooth-off', VIEWPORT_HEIGHT);
  await setRadioState(page, { power: 'on', permission: 'blocked' });
  await page.getByRole('switch', { name: 'Guard mode' }).click();
  await app.captureState('overview-permission-revoked', 'Guard mode is not armed', VIEWPORT_HEIGHT);
});

test('overview: a new vehicle', async ({ app, page }) => {
  await app.launchApp();
  await app.openVehicle();
  await removeAllSensors(page);
  await app.openVehicle();
  await app.captureState('overview-waiting', 'Waiting for first readings');
  await expect(app.getText(/^No sensors found/).last()).toBeVisible();
  await app.captureScreen('overview-no-sensors');
  await setRadioState(page, { power: 'off' });
  await app.captureState('overview-no-readings', /^Your sensors appear here/);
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
  await app.captureState('overview-check-limits', 'Check your limits');
  await app.pressButton(/^Tyres,/);
  await app.captureState('tyres-detail-default-limit', 'Check your target pressure');
});

test('overview: small phone', async ({ app }) => {
  await app.launchSmallPhone();
  await app.openVehicle('Blue Van');
  await app.sendFrame(createTyreFrame('FR', 3.2), MOTORHOME_HUB.id);
  await app.sendFrame(createGasLeakFrame('leak'), MOTORHOME_HUB.id);
  await app.captureState('overview-small', '46.4 psi');
});

test('overview: 360 dp', async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 780 });
  await app.launchApp();
  await app.openVehicle();
  await app.sendFrame(createValueFrame('freshTank', 100));
  await app.sendFrame(createValueFrame('wasteTank', 88));
  await app.captureState('overview-360', 'Almost full');
});
