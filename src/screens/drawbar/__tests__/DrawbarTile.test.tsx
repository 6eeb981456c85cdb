import { act, screen, within } from '@testing-library/react-native';

import { createDrawbarFrame } from '../../../../dev/harness/frames';
import { renderOverview } from '../../../__tests__/renderApp';
import { darkPalette } from '../../../theme/palettes';

const getTile = () => screen.getByRole('button', { name: /^Drawbar load,/ });

it.each([
  [78, '78 kg', 'Within limit', '22 kg to spare'],
  [90, '90 kg', 'Within limit', '10 kg to spare'],
  [90.1, '90.1 kg', 'Near the limit', '9.9 kg to spare'],
  [100, '100 kg', 'Near the limit', '0 kg to spare'],
  [100.04, '100.1 kg', 'Too heavy', '0.1 kg over'],
  [100.4, '100.4 kg', 'Too heavy', '0.4 kg over'],
  [18, '18 kg', 'Too light', '7 kg under the minimum'],
  [0, '0 kg', 'No load', 'Nothing on the sensor'],
  [-8, '-8 kg', 'Too light', 'Tail-heavy: do not tow'],
])('shows a load of %d as %s, %s, %s', async (loadKg, ...expectedTexts) => {
  const { sendFrame } = await renderOverview();

  await sendFrame(createDrawbarFrame(loadKg));

  for (const text of expectedTexts) expect(within(getTile()).getByText(text)).toBeOnTheScreen();
});

it.each([
  [78, 'surface'],
  [95, 'warningSurface'],
  [108, 'criticalSurface'],
])('colours a load of %d kg with %s', async (loadKg, expectedColor) => {
  const { sendFrame } = await renderOverview();

  await sendFrame(createDrawbarFrame(loadKg));

  expect(getTile()).toHaveStyle({ backgroundColor: darkPalette[expectedColor] });
});

it('reads as one phrase', async () => {
  const { sendFrame, setThresholds } = await renderOverview();
  await act(() => setThresholds('drawbar', { maxKg: 100 }));

  await sendFrame(createDrawbarFrame(108));

  expect(getTile()).toHaveAccessibleName(
    'Drawbar load, 108 kilograms, too heavy, 8 kilograms over',
  );
});

it('marks an unconfirmed maximum as the default limit', async () => {
  await renderOverview();

  expect(within(getTile()).getByText('max 100 · default limit')).toBeOnTheScreen();
});
