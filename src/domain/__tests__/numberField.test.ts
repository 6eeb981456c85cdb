import { getDisplayRange, parseNumberField } from '../numberField';
import { SENSOR_RULES } from '../sensorRules';

const { maxKg, ladenWeightKg } = SENSOR_RULES.drawbar.thresholdFields;
const { targetBar } = SENSOR_RULES.tyre.thresholdFields;
const { minCelsius } = SENSOR_RULES.interiorTemp.thresholdFields;

it.each([
  ['82,5', 82.5],
  ['82.5', 82.5],
  [' 82,5 ', 82.5],
  ['82,', 82],
  ['082', 82],
  ['+82', 82],
  ['25', 25],
  ['150', 150],
])('parses the maximum %j as %d kg', (text, expectedKg) => {
  expect(parseNumberField(text, maxKg, 'kg')).toBe(expectedKg);
});

it.each(['', ' ', '8o', '24,9', '150.1', '-80', '8 0', '82,5,1', '1e2', '0x50', 'Infinity', ','])(
  'rejects the maximum %j',
  (text) => {
    expect(parseNumberField(text, maxKg, 'kg')).toBe('invalid');
  },
);

it.each(['1200', '1,200', '1.200', '1 200', '1\u202f200', "1'200", '1200,0'])(
  'parses the laden weight %j as 1200 kg',
  (text) => {
    expect(parseNumberField(text, ladenWeightKg, 'kg')).toBe(1200);
  },
);

it('reads a comma before three digits as a decimal separator in a field below 1000', () => {
  expect(parseNumberField('4,250', targetBar, 'bar')).toBe(4.25);
});

it('parses an empty optional field as null', () => {
  expect(parseNumberField('  ', ladenWeightKg, 'kg')).toBeNull();
});

it.each(['-2,5', '−2.5'])('parses the temperature %j as -2.5 °C', (text) => {
  expect(parseNumberField(text, minCelsius, 'C')).toBe(-2.5);
});

it('converts typed text to the base unit before checking the range', () => {
  expect(parseNumberField('95', minCelsius, 'F')).toBe(35);
  expect(parseNumberField('4.5', targetBar, 'psi')).toBe('invalid');
});

it.each([
  ['psi', { min: 7.3, max: 87 }, targetBar],
  ['F', { min: -4, max: 122 }, minCelsius],
])('displays in %s the range %j, whose bounds are valid input', (unit, expectedRange, field) => {
  const range = getDisplayRange(field, unit);

  expect(range).toEqual(expectedRange);
  expect(parseNumberField(String(range.min), field, unit)).toEqual(expect.any(Number));
  expect(parseNumberField(String(range.max), field, unit)).toEqual(expect.any(Number));
});
