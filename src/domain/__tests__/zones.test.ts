import { deriveLimits, SENSOR_RULES } from '../sensorRules';
import { calculateScaleFraction, calculateZones } from '../zones';

it.each([
  ['drawbar', 0, 125, ['advisory 0-25', 'normal 25-90', 'warning 90-100', 'critical 100-125']],
  ['drawbar', 50, 95, ['normal 50-90', 'warning 90-95']],
  ['drawbar', 25, 100, ['normal 25-90', 'warning 90-100']],
  ['wasteTank', 0, 100, ['normal 0-80', 'warning 80-90', 'critical 90-100']],
  ['battery', 0, 100, ['critical 0-15', 'warning 15-30', 'normal 30-100']],
  ['tyre', 3, 6, ['critical 3-3.6', 'warning 3.6-4.05', 'normal 4.05-5.175', 'critical 5.175-6']],
  ['level', 0, 5, ['normal 0-5']],
])('splits a %s scale from %d to %d into %j', (kind, min, max, expectedZones) => {
  const limits = deriveLimits(kind, SENSOR_RULES[kind].defaultThresholds);

  const zones = calculateZones(limits, { min, max });

  expect(zones.map((zone) => `${zone.status} ${zone.min}-${zone.max}`)).toEqual(expectedZones);
});

it.each([
  [-50, 0],
  [-10, 0],
  [15, 0.5],
  [40, 1],
  [80, 1],
])('maps %d on a scale from -10 to 40 to %d', (value, expectedFraction) => {
  expect(calculateScaleFraction(value, { min: -10, max: 40 })).toBe(expectedFraction);
});
