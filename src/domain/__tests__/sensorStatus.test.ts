import { createSensor, evaluateStatus } from '../sensor';
import { SENSOR_RULES } from '../sensorRules';
import { getWorstStatus } from '../status';

function getStatus(kind, measurement, { thresholds = {}, isGuarded = false } = {}) {
  const sensor = createSensor({ vehicleId: 'vehicle', id: kind }, kind, {
    thresholds: { ...SENSOR_RULES[kind].defaultThresholds, ...thresholds },
    enabled: true,
  });
  return evaluateStatus(
    sensor,
    { value: null, value2: null, state: null, ...measurement },
    isGuarded,
  );
}

it.each([
  ['drawbar', 25, ['advisory', 'normal', 'normal']],
  ['drawbar', 90, ['normal', 'normal', 'warning']],
  ['drawbar', 100, ['warning', 'warning', 'critical']],
  ['freshTank', 10, ['critical', 'warning', 'warning']],
  ['freshTank', 20, ['warning', 'normal', 'normal']],
  ['wasteTank', 80, ['normal', 'normal', 'warning']],
  ['wasteTank', 90, ['warning', 'warning', 'critical']],
  ['gasLevel', 15, ['warning', 'normal', 'normal']],
  ['battery', 15, ['critical', 'warning', 'warning']],
  ['battery', 30, ['warning', 'normal', 'normal']],
  ['tyre', 3.6, ['critical', 'warning', 'warning']],
  ['tyre', 4.05, ['warning', 'normal', 'normal']],
  ['tyre', 5.175, ['normal', 'normal', 'critical']],
  ['interiorTemp', 5, ['warning', 'normal', 'normal']],
  ['interiorTemp', 35, ['normal', 'normal', 'warning']],
])('judges %s just below, at and just above %d as %j', (kind, threshold, expectedStatuses) => {
  const values = [threshold - 0.001, threshold, threshold + 0.001];

  expect(values.map((value) => getStatus(kind, { value }))).toEqual(expectedStatuses);
});

it.each([
  [11.79, 'critical'],
  [11.8, 'normal'],
  [11.81, 'normal'],
  [null, 'normal'],
])('judges a charged battery at %j V as %s', (volts, expectedStatus) => {
  expect(getStatus('battery', { value: 80, value2: volts })).toBe(expectedStatus);
});

it.each([
  ['gasLevel', 0],
  ['interiorTemp', -50],
  ['interiorTemp', 80],
])('never judges %s as critical, even at %d', (kind, value) => {
  expect(getStatus(kind, { value })).toBe('warning');
});

it('keeps a pressure exactly at a limit within it, for every target in steps of 0.1 bar', () => {
  for (let targetDecibar = 5; targetDecibar <= 60; targetDecibar += 1) {
    const options = { thresholds: { targetBar: targetDecibar / 10 } };

    const statuses = [80, 90, 115].map((percent) =>
      getStatus('tyre', { value: (targetDecibar * percent) / 1000 }, options),
    );

    expect(statuses).toEqual(['warning', 'normal', 'normal']);
  }
});

it.each([
  ['gasLeak', 'leak', false, 'critical'],
  ['gasLeak', 'ok', true, 'normal'],
  ['opening', 'open', true, 'critical'],
  ['opening', 'open', false, 'normal'],
  ['opening', 'closed', true, 'normal'],
  ['hvac', 'on', true, 'normal'],
])('judges %s in state %s with isGuarded %s as %s', (kind, state, isGuarded, expectedStatus) => {
  expect(getStatus(kind, { state }, { isGuarded })).toBe(expectedStatus);
});

it.each([
  [[], 'normal'],
  [['normal', 'advisory'], 'advisory'],
  [['warning', 'advisory'], 'warning'],
  [['warning', 'critical', 'normal'], 'critical'],
])('ranks the worst of %j as %s', (statuses, expectedStatus) => {
  expect(getWorstStatus(statuses)).toBe(expectedStatus);
});
