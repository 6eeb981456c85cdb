import { createHvacFrame, createValueFrame } from '../../dev/harness/frames';
import { VIEWPORT_HEIGHT } from '../support/appDriver';
import { expect, test } from '../support/fixtures';
import { makeSensorsStale } from '../support/sensorSetup';
import { waitForChart } from '../support/waitForChart';

const SENSORS = [
  {
    prefix: 'fresh-water',
    tile: /^Fresh water,/,
    kind: 'freshTank',
    states: [
      ['normal', 'Plenty left', 72],
      ['warning', 'Running low', 16],
      ['critical', 'Refill now', 8],
    ],
  },
  {
    prefix: 'waste-water',
    tile: /^Waste water,/,
    kind: 'wasteTank',
    states: [
      ['normal', 'Room left', 35],
      ['warning', 'Almost full', 84],
      ['critical', 'Empty it now', 100],
    ],
  },
  {
    prefix: 'gas-level',
    tile: /^Gas,/,
    kind: 'gasLevel',
    states: [
      ['normal', 'Plenty left', 54],
      ['warning', 'Running low', 12],
    ],
  },
  {
    prefix: 'battery',
    tile: /^Battery,/,
    kind: 'battery',
    states: [
      ['normal', 'Charge OK', 86, 12.7],
      ['charge-low', 'Charge low', 24, 12],
      ['voltage-low', 'Voltage low', 48, 11.6],
    ],
  },
  {
    prefix: 'interior',
    tile: /^Interior,/,
    kind: 'interiorTemp',
    states: [
      ['normal', 'Within limits', 21.5],
      ['too-cold', 'Too cold', -2.5],
      ['too-hot', 'Too hot', 38],
    ],
  },
] as const;

for (const { prefix, tile, kind, states } of SENSORS) {
  test(`${prefix}: detail and limits`, async ({ app }) => {
    await app.launchApp();
    await app.openVehicle();
    await app.pressButton(tile);
    for (const [name, label, value, value2] of states) {
      await app.sendFrame(createValueFrame(kind, value, value2));
      await expect(app.getText(label).last()).toBeVisible();
      await waitForChart(app);
      await app.captureScreen(`${prefix}-detail-${name}`);
    }
    await app.pressButton('Edit limits');
    await expect(app.getButton('Save limits')).toBeVisible();
    await app.captureScreen(`${prefix}-limits`);
  });
}

test('fresh-water: invalid limits and a stale reading', async ({ app, page }) => {
  await page.clock.install();
  await app.launchApp();
  await app.openVehicle();
  await app.pressButton(/^Fresh water,/);
  await app.stopHub();
  await page.clock.fastForward('11:00');
  await expect(app.getButton('Remove sensor')).toBeVisible();
  await waitForChart(app);
  await app.captureScreen('fresh-water-detail-stale');
  await app.pressButton('Edit limits');
  await app.fillField('Amber below', '120');
  await app.fillField('Red below', '25');
  await app.captureState(
    'fresh-water-limits-invalid',
    'The red limit must be below the amber limit.',
  );
});

test('gas-level: a second bottle with no history', async ({ app }) => {
  await app.launchApp();
  await app.openVehicle();
  await app.sendFrame({ s: 'gasLevel-2', k: 'gasLevel', v: 100 });
  await app.sendFrame(createValueFrame('wasteTank', 100));
  await app.sendFrame(createValueFrame('battery', 48, 11.6));
  await app.captureScreen('gas-level-tiles-two-bottles');
  await app.pressButton(/^Gas \(2\),/);
  await app.captureState('gas-level-detail-no-history', /^No history yet/);
});

test('hvac: an ineffective heater and its target', async ({ app }) => {
  await app.launchApp();
  await app.openVehicle();
  // In the sample history the heater has been on for more than 30 minutes.
  await app.sendFrame(createValueFrame('interiorTemp', 14));
  await app.captureState('interior-tile-ineffective', 'Heating/AC may not be working');
  await app.pressButton(/^Interior,/);
  await waitForChart(app);
  await app.captureScreen('interior-detail-ineffective');
  await app.sendFrame(createHvacFrame('heater', 'on'));
  await app.pressButton(/^Target temperature/);
  await app.captureScreen('hvac-target', VIEWPORT_HEIGHT);
  await app.pressButton('Save target');
  await app.pressButton('Heating to 21 °C');
  await app.captureState('hvac-detail', /^On for/);
});

test('hvac: tiles in a vehicle with no interior sensor', async ({ app, page }) => {
  await page.clock.install();
  await app.launchApp();
  await app.openVehicle();
  await app.sendFrame(createHvacFrame('ac', 'off'));
  await makeSensorsStale(page, ['interiorTemp']);
  await app.pressButton(/^Interior,/);
  await app.pressButton('Remove sensor');
  await app.pressButton('Remove');
  await expect(app.getButton(/^Heater,/)).toBeVisible();
  await app.captureScreen('hvac-tiles');
});

test('numeric sensors: the longest values on a small phone', async ({ app }) => {
  await app.launchSmallPhone();
  await app.openVehicle();
  await app.sendFrame(createValueFrame('freshTank', 100));
  await app.sendFrame(createValueFrame('battery', 100, 14.4));
  await app.sendFrame(createValueFrame('interiorTemp', 41));
  await app.sendFrame(createHvacFrame('ac', 'on'));
  await app.captureScreen('numeric-tiles-small');
  await app.pressButton(/^Fresh water,/);
  await waitForChart(app);
  await app.captureScreen('fresh-water-detail-small');
  await app.pressButton('Back');
  await app.pressButton(/^Battery,/);
  await app.pressButton('Edit limits');
  await app.fillField('Red below', '28.5');
  await app.fillField('Lowest voltage', '11.85');
  await app.captureScreen('battery-limits-small');
  await app.pressButton('Save limits');
  await waitForChart(app);
  await app.captureScreen('battery-detail-small');
  await app.pressButton('Back');
  await app.pressButton(/^Interior,/);
  await expect(app.getText('Air conditioning on').last()).toBeVisible();
  await waitForChart(app);
  await app.captureScreen('interior-detail-small');
  await app.pressButton(/^Target temperature/);
  await app.captureScreen('hvac-target-small', VIEWPORT_HEIGHT);
  await app.pressButton('Cancel');
  await app.pressButton('Edit limits');
  await app.fillField('Lowest temperature', '-4');
  await app.fillField('Highest temperature', '100.4');
  await app.captureScreen('interior-limits-small');
});
