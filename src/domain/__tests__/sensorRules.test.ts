import { assertValidThresholds, findThresholdConflict, SENSOR_RULES } from '../sensorRules';

const mergeDefaults = (kind, changes) => ({ ...SENSOR_RULES[kind].defaultThresholds, ...changes });

it.each([
  ['drawbar', { maxKg: 25, ladenWeightKg: 300 }],
  ['drawbar', { maxKg: 150, ladenWeightKg: 3500 }],
  ['drawbar', { maxKg: 100, ladenWeightKg: null }],
  ['freshTank', { warningPercent: 99, criticalPercent: 1 }],
  ['wasteTank', { warningPercent: 1, criticalPercent: 99 }],
  ['gasLevel', { warningPercent: 1 }],
  ['gasLevel', { warningPercent: 90 }],
  ['battery', { warningPercent: 90, criticalPercent: 1, criticalVolts: 10 }],
  ['battery', { warningPercent: 30, criticalPercent: 15, criticalVolts: 13 }],
  ['tyre', { targetBar: 0.5 }],
  ['tyre', { targetBar: 6 }],
  ['interiorTemp', { minCelsius: -20, maxCelsius: 50 }],
])('accepts the %s thresholds %j', (kind, thresholds) => {
  expect(() => assertValidThresholds(kind, thresholds)).not.toThrow();
});

describe.each([
  ['drawbar', 'maxKg', 25, 150],
  ['drawbar', 'ladenWeightKg', 300, 3500],
  ['freshTank', 'warningPercent', 1, 99],
  ['freshTank', 'criticalPercent', 1, 99],
  ['wasteTank', 'warningPercent', 1, 99],
  ['wasteTank', 'criticalPercent', 1, 99],
  ['gasLevel', 'warningPercent', 1, 90],
  ['battery', 'warningPercent', 1, 90],
  ['battery', 'criticalPercent', 1, 90],
  ['battery', 'criticalVolts', 10, 13],
  ['tyre', 'targetBar', 0.5, 6],
  ['interiorTemp', 'minCelsius', -20, 50],
  ['interiorTemp', 'maxCelsius', -20, 50],
])('%s %s', (kind, name, min, max) => {
  it.each([min - 0.1, max + 0.1])('rejects %d with the valid range', (value) => {
    expect(() => assertValidThresholds(kind, mergeDefaults(kind, { [name]: value }))).toThrow(
      `${name} must be between ${min} and ${max}, received ${value}`,
    );
  });
});

it.each([
  [{ maxKg: null }, 'received null'],
  [{ maxKg: NaN }, 'received NaN'],
  [{ targetBar: 4 }, 'has no threshold targetBar'],
])('rejects the drawbar thresholds %p', (changes, expectedMessage) => {
  expect(() => assertValidThresholds('drawbar', mergeDefaults('drawbar', changes))).toThrow(
    expectedMessage,
  );
});

it.each([
  ['freshTank', { criticalPercent: 19 }, null],
  ['freshTank', { criticalPercent: 20 }, 'criticalNotBelowWarning'],
  ['wasteTank', { criticalPercent: 81 }, null],
  ['wasteTank', { criticalPercent: 80 }, 'criticalNotAboveWarning'],
  ['battery', { criticalPercent: 29 }, null],
  ['battery', { criticalPercent: 30 }, 'criticalNotBelowWarning'],
  ['interiorTemp', { minCelsius: 3.2, maxCelsius: 8.2 }, null],
  ['interiorTemp', { minCelsius: 3.2, maxCelsius: 8.1 }, 'temperaturesTooClose'],
  ['interiorTemp', { minCelsius: 30, maxCelsius: 10 }, 'temperaturesTooClose'],
])('finds for %s with %j the conflict %s', (kind, changes, expectedConflict) => {
  expect(findThresholdConflict(kind, mergeDefaults(kind, changes))).toBe(expectedConflict);
});
