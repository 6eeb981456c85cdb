import { act, screen } from '@testing-library/react-native';

import {
  fillField,
  pressButton,
  pressButtonTwice,
  renderOverview,
} from '../../../__tests__/renderApp';

const TILE_NAMES = {
  freshTank: /^Fresh water,/,
  wasteTank: /^Waste water,/,
  gasLevel: /^Gas,/,
  battery: /^Battery,/,
  interiorTemp: /^Interior,/,
};

async function openEditor(kind, { tempUnit = 'C', thresholds } = {}) {
  const vehicle = await renderOverview();
  await act(async () => vehicle.phone.services.settings.updateSettings({ tempUnit }));
  if (thresholds) await act(() => vehicle.setThresholds(kind, thresholds));
  await pressButton(TILE_NAMES[kind]);
  await pressButton('Edit limits');
  return vehicle;
}

it.each([
  ['freshTank', 'Red below', '5', 'Amber below 20%, red below 5%'],
  ['wasteTank', 'Amber above', ' 70 ', 'Amber above 70%, red above 90%'],
  ['gasLevel', 'Amber below', '25', 'Amber below 25%'],
  ['battery', 'Lowest voltage', '11,85', 'Amber below 30%, red below 15% or below 11.85 V'],
  ['interiorTemp', 'Lowest temperature', '-20', 'Amber below -20 °C or above 35 °C'],
])('saves %s with "%s" set to "%s"', async (kind, label, text, expectedSummary) => {
  await openEditor(kind);

  fillField(label, text);
  await pressButton('Save limits');

  expect(screen.getByRole('button', { name: 'Limits' })).toHaveTextContent(expectedSummary, {
    exact: false,
  });
});

it.each([
  ['freshTank', 'Red below', '20', 'The red limit must be below the amber limit.'],
  ['wasteTank', 'Red above', '80', 'The red limit must be above the amber limit.'],
  ['battery', 'Amber below', '15', 'The red limit must be below the amber limit.'],
  ['interiorTemp', 'Lowest temperature', '30.1', /must be at least 5 °C above the lowest/],
  ['freshTank', 'Amber below', '100', 'Enter a number from 1 to 99%.'],
  ['gasLevel', 'Amber below', '', 'Enter a number from 1 to 90%.'],
  ['battery', 'Lowest voltage', '9.9', 'Enter a number from 10.0 to 13.0 V.'],
  ['interiorTemp', 'Highest temperature', '3o', 'Enter a number from -20 to 50 °C.'],
])('rejects %s with "%s" set to "%s"', async (kind, label, text, expectedMessage) => {
  const { getSensor } = await openEditor(kind);

  fillField(label, text);
  await pressButton('Save limits');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(getSensor(kind).hasSavedThresholds).toBe(false);
});

it('previews the status under an unsaved limit', async () => {
  await openEditor('battery');

  fillField('Lowest voltage', '12.8');

  expect(screen.getByText('12.7 V · Voltage low')).toBeOnTheScreen();
});

it('saves once on a double tap', async () => {
  const { phone } = await openEditor('gasLevel');
  const saveSettings = jest.spyOn(phone.services.sensors, 'saveSettings');

  await pressButtonTwice('Save limits');

  expect(saveSettings).toHaveBeenCalledTimes(1);
});

describe('in °F', () => {
  it('stores a typed value in °C', async () => {
    const { getSensor } = await openEditor('interiorTemp', { tempUnit: 'F' });

    fillField('Highest temperature', '122');
    await pressButton('Save limits');

    expect(getSensor('interiorTemp').thresholds).toEqual({ minCelsius: 5, maxCelsius: 50 });
  });

  it('saves an untouched field unchanged, although its text is rounded', async () => {
    const { getSensor } = await openEditor('interiorTemp', {
      tempUnit: 'F',
      thresholds: { minCelsius: 5.3 },
    });

    fillField('Highest temperature', '86');
    await pressButton('Save limits');

    expect(getSensor('interiorTemp').thresholds).toEqual({ minCelsius: 5.3, maxCelsius: 30 });
  });

  it('names the minimum span in °F', async () => {
    await openEditor('interiorTemp', { tempUnit: 'F' });

    fillField('Highest temperature', '49');

    expect(screen.getByText(/must be at least 9 °F above the lowest/)).toBeOnTheScreen();
  });
});
