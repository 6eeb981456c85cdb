import fc from 'fast-check';

import { convertFromBaseUnit, convertToBaseUnit } from '../units';

it.each([
  [1, 14.5038, 'psi'],
  [2, 29.0076, 'psi'],
  [19, 66.2, 'F'],
  [0, 32, 'F'],
  [-40, -40, 'F'],
  [78, 78, 'kg'],
])('converts the base value %d to %d %s and back exactly', (baseValue, value, unit) => {
  expect(convertFromBaseUnit(baseValue, unit)).toBe(value);
  expect(convertToBaseUnit(value, unit)).toBe(baseValue);
});

it.each(['psi', 'F'])('round-trips any value in %s through the base unit', (unit) => {
  fc.assert(
    fc.property(fc.integer({ min: -6000, max: 18000 }), (hundredths) => {
      const value = hundredths / 100;

      expect(convertFromBaseUnit(convertToBaseUnit(value, unit), unit)).toBeCloseTo(value, 10);
    }),
    { seed: 1 },
  );
});
