import { screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { createGasLeakFrame } from '../../../../dev/harness/frames';
import { setDatabaseReadOnly } from '../../../../dev/harness/phoneDatabase';
import { makeSensorsStale } from '../../../__tests__/makeSensorsStale';
import {
  advanceClock,
  pressElement,
  renderOverview,
  reportLayoutWidth,
} from '../../../__tests__/renderApp';
import { SECOND_MS } from '../../../domain/time';
import { darkPalette } from '../../../theme/palettes';

const getTile = () => screen.getByRole('button', { name: /^Gas leak,/ });

function countTimelineBars(color) {
  const timeline = screen.getByRole('img', { name: 'Chart of the last 24 hours' });
  const path = timeline.findAllByType(Path).find(({ props }) => props.fill === color);
  return path?.props.d.match(/M/g).length ?? 0;
}

async function renderDetail() {
  const vehicle = await renderOverview();
  await pressElement(getTile());
  reportLayoutWidth(320);
  return vehicle;
}

describe('tile', () => {
  it.each([
    ['ok', 'no leak', 'surface'],
    ['leak', 'leak detected', 'criticalSurface'],
  ])('shows the state %s as "%s" on %s', async (state, expectedText, expectedColor) => {
    const { sendFrame } = await renderOverview();

    await sendFrame(createGasLeakFrame(state));

    expect(getTile()).toHaveAccessibleName(`Gas leak, ${expectedText}`);
    expect(getTile()).toHaveStyle({ backgroundColor: darkPalette[expectedColor] });
  });

  it.each([
    ['ok', 'unknown', 'surface'],
    ['leak', 'leak detected', 'criticalSurface'],
  ])('shows a stale %s as "%s" on %s', async (state, expectedText, expectedColor) => {
    const { sendFrame, hub } = await renderOverview();
    await sendFrame(createGasLeakFrame(state));

    await makeSensorsStale(hub, 'gasLeak');

    expect(getTile()).toHaveAccessibleName(`Gas leak, ${expectedText}, last seen 09:00`);
    expect(getTile()).toHaveStyle({ backgroundColor: darkPalette[expectedColor] });
  });
});

describe('detail', () => {
  it('says that the app does not replace an alarm', async () => {
    await renderDetail();

    expect(screen.getByText(/does not replace a gas or CO alarm/)).toBeOnTheScreen();
  });

  it('offers no way to turn the alert off', async () => {
    await renderDetail();

    expect(screen.getByText('Always on')).toBeOnTheScreen();
    expect(screen.queryByRole('switch')).toBeNull();
  });

  it('says what to do during a leak', async () => {
    const { sendFrame } = await renderDetail();

    await sendFrame(createGasLeakFrame('leak'));
    await advanceClock(0);

    expect(screen.getByRole('heading', { name: 'What to do now' })).toBeOnTheScreen();
    expect(screen.getByText('Get everyone out')).toBeOnTheScreen();
  });

  it('does not send the owner to inspect a sensor that last reported a leak', async () => {
    const { hub, sendFrame } = await renderDetail();
    await sendFrame(createGasLeakFrame('leak'));

    await makeSensorsStale(hub, 'gasLeak');

    expect(screen.getByText(/^The last reading was a leak/)).toBeOnTheScreen();
    expect(screen.queryByText(/^Check its battery/)).toBeNull();
  });

  it('draws a leak at once, even when it cannot be stored', async () => {
    const { phone, sendFrame } = await renderDetail();
    await setDatabaseReadOnly(phone, true);

    await sendFrame(createGasLeakFrame('leak'));
    await advanceClock(0);

    expect(countTimelineBars(darkPalette.critical)).toBe(1);
  });

  it('draws a leak while the history query is still pending', async () => {
    const { phone, sendFrame } = await renderDetail();
    jest.spyOn(phone.dependencies.database, 'query').mockReturnValue(new Promise(() => {}));
    await advanceClock(SECOND_MS);

    await sendFrame(createGasLeakFrame('leak'));

    expect(countTimelineBars(darkPalette.critical)).toBe(1);
  });

  it('interrupts "no leak" for the time without readings', async () => {
    const { hub, sendFrame } = await renderDetail();
    await makeSensorsStale(hub, 'gasLeak');

    await sendFrame(createGasLeakFrame('ok'));
    await advanceClock(0);

    expect(countTimelineBars(darkPalette.secondary)).toBe(2);
  });
});
