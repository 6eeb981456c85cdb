import { calculateCargoMassKg, calculateRecommendedRange, getDrawbarZone } from '../drawbar';
import { calculateMinKg } from '../rules/drawbarRule';
import { createSensor, evaluateStatus } from '../sensor';

it.each([
  [-2.1, 'tooLight'],
  [-2, 'noLoad'],
  [2, 'noLoad'],
  [2.1, 'tooLight'],
  [24.9, 'tooLight'],
  [25, 'withinLimit'],
  [90, 'withinLimit'],
  [90.1, 'nearLimit'],
  [100, 'nearLimit'],
  [100.1, 'tooHeavy'],
])('puts %d kg in the zone %s', (loadKg, expectedZone) => {
  const sensor = createSensor({ vehicleId: 'vehicle', id: 'drawbar' }, 'drawbar', null);

  const status = evaluateStatus(sensor, { value: loadKg, value2: null, state: null }, false);

  expect(getDrawbarZone(loadKg, status)).toBe(expectedZone);
});

it.each([
  [100, null, 25],
  [100, 400, 25],
  [100, 1200, 60],
  [75, 1800, 60],
  [25, null, 20],
])(
  'derives from maxKg %d and ladenWeightKg %j a minKg of %d',
  (maxKg, ladenWeightKg, expectedKg) => {
    expect(calculateMinKg({ maxKg, ladenWeightKg })).toBe(expectedKg);
  },
);

it.each([
  [8, 4, 16],
  [-8, 4, 16],
  [0.4, 4, 1],
  [25, 4.4, 55],
])(
  'changes the load by %d kg at %d m by moving %d kg',
  (loadDeltaKg, distanceMeters, expectedKg) => {
    expect(calculateCargoMassKg(loadDeltaKg, distanceMeters)).toBe(expectedKg);
  },
);

it.each([
  [100, null, null],
  [100, 1200, { min: 60, max: 84 }],
  [75, 1200, { min: 60, max: 75 }],
  [100, 400, { min: 25, max: 28 }],
  [75, 1800, 'nearMaximum'],
])('recommends for maxKg %d and ladenWeightKg %j: %j', (maxKg, ladenWeightKg, expectedRange) => {
  expect(calculateRecommendedRange({ maxKg, ladenWeightKg })).toEqual(expectedRange);
});
