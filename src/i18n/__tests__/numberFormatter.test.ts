import fc from 'fast-check';

import { parseNumberField } from '../../domain/numberField';
import { deriveLimits, SENSOR_RULES } from '../../domain/sensorRules';
import { createI18n } from '../createI18n';
import { createNumberFormatter } from '../numberFormatter';

const { t } = createI18n();
const METRIC_UNITS = { pressureUnit: 'bar', tempUnit: 'C' };
const IMPERIAL_UNITS = { pressureUnit: 'psi', tempUnit: 'F' };
const metricFormatter = createNumberFormatter(t, 'en-GB', METRIC_UNITS);
const imperialFormatter = createNumberFormatter(t, 'en-US', IMPERIAL_UNITS);

function createReading(kind, value, thresholds = SENSOR_RULES[kind].defaultThresholds) {
  return { kind, value, value2: null, limits: deriveLimits(kind, thresholds) };
}

it.each([
  ['drawbar', 78, '78 kg', '78 kg'],
  ['drawbar', 100.4, '100.4 kg', '100.4 kg'],
  ['drawbar', -0.04, '0 kg', '0 kg'],
  ['freshTank', 72.4, '72%', '72%'],
  ['tyre', 2, '2.0 bar', '29.0 psi'],
  ['interiorTemp', 19, '19.0 °C', '66.2 °F'],
  ['interiorTemp', -20, '-20.0 °C', '-4.0 °F'],
])('formats %s at %d as %s or %s', (kind, value, expectedMetricText, expectedImperialText) => {
  expect(metricFormatter.formatReading(createReading(kind, value))).toBe(expectedMetricText);
  expect(imperialFormatter.formatReading(createReading(kind, value))).toBe(expectedImperialText);
});

it.each([
  ['drawbar', 100.04, '100.1'],
  ['drawbar', 99.96, '100'],
  ['drawbar', 90.01, '90.1'],
  ['drawbar', 24.96, '24.9'],
  ['freshTank', 19.6, '19'],
  ['wasteTank', 80.4, '81'],
  ['tyre', 4.05, '4.1'],
  ['tyre', 3.59, '3.5'],
  ['tyre', 5.175, '5.1'],
  ['interiorTemp', 4.99, '4.9'],
])('rounds %s at %d to %s, on the same side of each limit', (kind, value, expectedText) => {
  expect(metricFormatter.formatReadingNumber(createReading(kind, value))).toBe(expectedText);
});

it.each([
  [2, 2.5, '29.0 psi'],
  [2.7, 3, '39.2 psi'],
  [3.6, 4.5, '52.2 psi'],
  [5.175, 4.5, '75.1 psi'],
])(
  'shows %d bar, a limit of the target %d, and that limit both as %s',
  (limitBar, targetBar, expectedText) => {
    expect(imperialFormatter.formatReading(createReading('tyre', limitBar, { targetBar }))).toBe(
      expectedText,
    );
    expect(imperialFormatter.formatLimit(limitBar, 'pressure')).toBe(expectedText);
  },
);

it.each([
  [3.599, '52.1 psi'],
  [5.176, '75.2 psi'],
])('shows %d bar as %s, beyond the displayed limit', (pressureBar, expectedText) => {
  expect(imperialFormatter.formatReading(createReading('tyre', pressureBar))).toBe(expectedText);
});

it.each([
  [100.4, '0.4'],
  [100.04, '0.1'],
  [100, '0'],
  [78, '22'],
])('gives %d kg a margin of %s kg to a maximum of 100 kg', (loadKg, expectedText) => {
  expect(metricFormatter.formatMarginNumber(createReading('drawbar', loadKg), 100)).toBe(
    expectedText,
  );
});

it('shows a dash for missing volts', () => {
  expect(metricFormatter.formatReadingNumber(createReading('battery', 80), 'value2')).toBe('–');
});

it('spells out the unit for screen readers', () => {
  expect(imperialFormatter.formatSpokenReading(createReading('interiorTemp', 19))).toBe(
    '66.2 degrees Fahrenheit',
  );
});

describe.each([
  ['en-GB', '4.5 bar', '1,200.5 kg', '1200.5'],
  ['en-US', '4.5 bar', '1,200.5 kg', '1200.5'],
  ['de-DE', '4,5 bar', '1.200,5 kg', '1200,5'],
])('in %s', (locale, expectedReading, expectedLimit, expectedInput) => {
  const formatter = createNumberFormatter(t, locale, METRIC_UNITS);

  it(`formats a reading as ${expectedReading}`, () => {
    expect(formatter.formatReading(createReading('tyre', 4.5))).toBe(expectedReading);
  });

  it(`formats a limit as ${expectedLimit}`, () => {
    expect(formatter.formatLimit(1200.5, 'mass')).toBe(expectedLimit);
  });

  it(`formats input without grouping, as ${expectedInput}`, () => {
    expect(formatter.formatInput(1200.5, 'mass')).toBe(expectedInput);
  });

  it('shows any typed psi target unchanged after it is stored in bar', () => {
    const { formatInput, formatNumber } = createNumberFormatter(t, locale, IMPERIAL_UNITS);

    fc.assert(
      fc.property(fc.integer({ min: 73, max: 870 }), (tenths) => {
        const text = formatNumber(tenths / 10, { min: 1, max: 1 });

        const targetBar = parseNumberField(
          text,
          SENSOR_RULES.tyre.thresholdFields.targetBar,
          'psi',
        );

        expect(formatInput(targetBar, 'pressure')).toBe(text);
      }),
      { seed: 1, examples: [[650]] },
    );
  });
});
