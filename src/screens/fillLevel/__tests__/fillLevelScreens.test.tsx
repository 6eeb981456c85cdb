import { act, screen } from '@testing-library/react-native';

import { createValueFrame } from '../../../../dev/harness/frames';
import {
  advanceClock,
  fillField,
  openTab,
  pressButton,
  reportLayoutWidth,
} from '../../../__tests__/renderApp';
import { HOUR_MS, MINUTE_MS } from '../../../domain/time';
import { darkPalette } from '../../../theme/palettes';
import { renderFrames } from '../../sensor/__tests__/renderFrames';

const getTile = (name) => screen.getByRole('button', { name });
const createBottleFrame = (position, percent) => ({
  s: `gasLevel-${position}`,
  k: 'gasLevel',
  v: percent,
});

describe('tile', () => {
  it.each([
    ['freshTank', 20, 'Fresh water, 20 percent, plenty left', 'surface'],
    ['freshTank', 19.9, 'Fresh water, 19 percent, running low', 'warningSurface'],
    ['freshTank', 8, 'Fresh water, 8 percent, refill now', 'criticalSurface'],
    ['wasteTank', 5, 'Waste water, 5 percent, room left', 'surface'],
    ['wasteTank', 84, 'Waste water, 84 percent, almost full', 'warningSurface'],
    ['wasteTank', 95, 'Waste water, 95 percent, empty it now', 'criticalSurface'],
    ['gasLevel', 15, 'Gas, 15 percent, plenty left', 'surface'],
    ['gasLevel', 0, 'Gas, 0 percent, running low', 'warningSurface'],
  ])('shows %s at %d as "%s" on %s', async (kind, percent, expectedName, expectedColor) => {
    await renderFrames(createValueFrame(kind, percent));

    expect(getTile(expectedName)).toHaveStyle({ backgroundColor: darkPalette[expectedColor] });
  });

  it.each([80, 330])('shows the name, value and status at a width of %d', async (width) => {
    await renderFrames(createValueFrame('freshTank', 8));

    reportLayoutWidth(width);

    for (const text of ['Fresh water', '8 %', 'Refill now'])
      expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('greys a stale reading and says when it was last seen', async () => {
    await renderFrames(createValueFrame('freshTank', 8));

    await advanceClock(11 * MINUTE_MS);

    expect(getTile('Fresh water, 8 percent, last seen 09:00')).toHaveStyle({
      backgroundColor: darkPalette.surface,
    });
  });
});

it('lists a fresh tank at 8 % as a critical alert', async () => {
  const { getAlerts } = await renderFrames(createValueFrame('freshTank', 8));

  await openTab('Alerts');

  expect(
    screen.getByRole('button', { name: /^Fresh water low, 8% left, Critical/ }),
  ).toBeOnTheScreen();
  expect(getAlerts()).toMatchObject([{ type: 'tankLow', severity: 'critical' }]);
});

describe('two gas bottles', () => {
  it('gives each bottle a tile', async () => {
    await renderFrames(createBottleFrame(1, 9), createBottleFrame(2, 100));

    expect(getTile('Gas (1), 9 percent, running low')).toBeOnTheScreen();
    expect(getTile('Gas (2), 100 percent, plenty left')).toBeOnTheScreen();
  });

  it('saves a limit only for the opened bottle', async () => {
    const { getSensor } = await renderFrames(createBottleFrame(1, 40), createBottleFrame(2, 40));
    await pressButton(/^Gas \(2\),/);
    await pressButton('Edit limits');

    fillField('Amber below', '50');
    await pressButton('Save limits');

    expect(getSensor('gasLevel-1').thresholds).toEqual({ warningPercent: 15 });
    expect(getSensor('gasLevel-2').thresholds).toEqual({ warningPercent: 50 });
  });
});

describe('detail', () => {
  async function openDetailAfter(durationMs, percent) {
    const { sendFrame } = await renderFrames(createValueFrame('freshTank', 96));
    act(() => jest.setSystemTime(Date.now() + durationMs));
    await sendFrame(createValueFrame('freshTank', percent));
    await pressButton(/^Fresh water,/);
  }

  it('follows the live value', async () => {
    const { sendFrame } = await renderFrames(createValueFrame('wasteTank', 35));
    await pressButton(/^Waste water,/);

    await sendFrame(createValueFrame('wasteTank', 84));

    expect(screen.getByText('84 %')).toBeOnTheScreen();
    expect(screen.getByText('Almost full')).toBeOnTheScreen();
  });

  it.each([
    [72, 23.5, 'Down from 96% a day ago'],
    [96.2, 23.5, 'The same as a day ago'],
    [100, 2, 'Up from 96% since 09:00'],
  ])('describes 96, then %d after %d hours, as "%s"', async (percent, hourCount, expectedText) => {
    await openDetailAfter(hourCount * HOUR_MS, percent);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows no trend within the first hour', async () => {
    await openDetailAfter(50 * MINUTE_MS, 72);

    expect(screen.queryByText(/^Down from/)).not.toBeOnTheScreen();
  });
});
