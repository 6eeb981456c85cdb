import { screen } from '@testing-library/react-native';

import { createValueFrame } from '../../../../dev/harness/frames';
import { advanceClock, pressButton } from '../../../__tests__/renderApp';
import { MINUTE_MS } from '../../../domain/time';
import { darkPalette } from '../../../theme/palettes';
import { renderFrames } from '../../sensor/__tests__/renderFrames';

const listNotices = () =>
  screen.queryAllByText(/^The \w+ is below/).map(({ props }) => props.children);

const renderBattery = (percent, volts) => renderFrames(createValueFrame('battery', percent, volts));

describe('tile', () => {
  it.each([
    [86, 12.7, 'Battery, 86 percent, 12.7 volts, charge ok', 'surface'],
    [24, undefined, 'Battery, 24 percent, charge low', 'warningSurface'],
    [9, 11.8, 'Battery, 9 percent, 11.8 volts, charge very low', 'criticalSurface'],
    [86, 11.79, 'Battery, 86 percent, 11.7 volts, voltage low', 'criticalSurface'],
  ])('shows %d and %s as "%s" on %s', async (percent, volts, expectedName, expectedColor) => {
    await renderBattery(percent, volts);

    expect(screen.getByRole('button', { name: expectedName })).toHaveStyle({
      backgroundColor: darkPalette[expectedColor],
    });
  });

  it('colours only the value that caused the status', async () => {
    await renderBattery(86, 11.6);

    expect(screen.getByText('11.6 V')).toHaveStyle({ color: darkPalette.critical });
    expect(screen.getByText('86 %')).toHaveStyle({ color: darkPalette.onSurface });
  });
});

describe('detail', () => {
  it.each([
    [86, 12.7, []],
    [86, 11.6, ['The voltage is below 11.8 V']],
    [9, 12, ['The charge is below 15%']],
    [24, 11.6, ['The charge is below 30%', 'The voltage is below 11.8 V']],
  ])('explains %d and %d with %j', async (percent, volts, expectedNotices) => {
    await renderBattery(percent, volts);

    await pressButton(/^Battery,/);

    expect(listNotices()).toEqual(expectedNotices);
  });

  it('colours only the value that caused the status in the list of readings', async () => {
    await renderBattery(86, 11.6);
    await pressButton(/^Battery,/);

    await pressButton('All readings');

    expect(screen.getByText('11.6 V')).toHaveStyle({ color: darkPalette.critical });
    expect(screen.getByText('86%')).toHaveStyle({ color: darkPalette.onSurface });
  });

  it('gives no advice for a stale reading', async () => {
    await renderBattery(9, 11.6);
    await advanceClock(11 * MINUTE_MS);

    await pressButton(/^Battery,/);

    expect(listNotices()).toEqual([]);
  });

  it.each([
    [12.7, 2],
    [undefined, 1],
  ])('with a voltage of %s draws %d charts', async (volts, expectedCount) => {
    await renderBattery(86, volts);

    await pressButton(/^Battery,/);

    expect(screen.getAllByLabelText('Chart of the last 24 hours')).toHaveLength(expectedCount);
  });
});
