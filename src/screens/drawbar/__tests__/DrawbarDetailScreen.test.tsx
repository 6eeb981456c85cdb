import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { createDrawbarFrame } from '../../../../dev/harness/frames';
import {
  advanceClock,
  pressButton,
  pressButtonTwice,
  pressElement,
  renderOverview,
  reportLayoutWidth,
} from '../../../__tests__/renderApp';
import { HOUR_MS, MINUTE_MS } from '../../../domain/time';

async function renderDetail(thresholds = { maxKg: 100, ladenWeightKg: 1200 }) {
  const vehicle = await renderOverview();
  if (thresholds) await act(() => vehicle.setThresholds('drawbar', thresholds));
  await pressButton(/^Drawbar load,/);
  return vehicle;
}

async function stopDrawbarFor(hub, durationMs) {
  hub.stopSensor('drawbar');
  jest.setSystemTime(Date.now() + durationMs);
  await advanceClock(MINUTE_MS / 6);
}

function touchChartEnd() {
  reportLayoutWidth(330);
  const chart = screen.getByRole('img', { name: 'Chart of the last 24 hours' });
  const [overlay] = chart.findAll(({ props }) => props.onResponderGrant);
  fireEvent(overlay, 'responderGrant', { nativeEvent: { locationX: 322 } });
  return chart;
}

it.each([
  [78, '60–84 kg suits a 1,200 kg caravan.'],
  [84.04, 'In the recommended range'],
  [84.4, 'Above the recommended range'],
  [95, 'Add nothing more at the front'],
  [108, 'Move at least 16 kg'],
  [42, 'Move at least 36 kg'],
  [-5, 'Tail-heavy: do not tow'],
  [1, 'Nothing is resting on the sensor'],
])('advises for a load of %d kg: %s', async (loadKg, expectedAdvice) => {
  const { sendFrame } = await renderDetail();

  await sendFrame(createDrawbarFrame(loadKg));

  expect(screen.getByText(expectedAdvice)).toBeOnTheScreen();
});

it('advises staying close to a maximum that is below 5 % of the laden weight', async () => {
  const { sendFrame } = await renderDetail({ maxKg: 75, ladenWeightKg: 1800 });

  await sendFrame(createDrawbarFrame(65));

  expect(screen.getByText('Stay close to the maximum')).toBeOnTheScreen();
});

it('shows the minimum beside the margin of a load that is too light', async () => {
  const { sendFrame } = await renderDetail();

  await sendFrame(createDrawbarFrame(42));

  expect(screen.getByText('Minimum')).toBeOnTheScreen();
  expect(screen.getByText('60 kg')).toBeOnTheScreen();
});

it('shows the share of the laden weight', async () => {
  await renderDetail();

  expect(screen.getByText('6.5%')).toBeOnTheScreen();
});

it('asks the owner to check an unconfirmed maximum', async () => {
  await renderDetail(null);

  expect(screen.getByText(/^100 kg is the default limit/)).toBeOnTheScreen();
});

it('keeps the screen awake only while it is open', async () => {
  const { counts } = (await renderDetail()).phone.dependencies.deviceControls;
  const countWhileOpen = counts.activeWakeLocks;

  await pressButton('Back');

  expect([countWhileOpen, counts.activeWakeLocks]).toEqual([1, 0]);
});

it('explains how to measure', async () => {
  await renderDetail();

  await pressButton('How to measure');

  expect(screen.getByText('Raise the corner steadies')).toBeOnTheScreen();
});

describe('history', () => {
  it('opens on 24 hours', async () => {
    await renderDetail();

    expect(screen.getByRole('radio', { name: '24 h' })).toBeChecked();
  });

  it('keeps a short peak as the highest value of the week', async () => {
    const { sendFrame } = await renderDetail();
    await sendFrame(createDrawbarFrame(130));
    await sendFrame(createDrawbarFrame(78));

    await pressElement(screen.getByRole('radio', { name: '7 d' }));

    expect(screen.getByText('130 kg')).toBeOnTheScreen();
  });

  it('shows the time and value at the touch position', async () => {
    await renderDetail();

    const chart = touchChartEnd();

    expect(within(chart).getByText('78 kg')).toBeOnTheScreen();
    expect(within(chart).getByText('09:00')).toBeOnTheScreen();
  });

  it('says so when the period has no readings', async () => {
    const { hub } = await renderDetail();

    await stopDrawbarFor(hub, 25 * HOUR_MS);

    expect(screen.getByText('No readings in this period')).toBeOnTheScreen();
  });

  it('lists the stored readings, newest first', async () => {
    const { sendFrame } = await renderDetail();
    await sendFrame(createDrawbarFrame(104));

    await pressButton('All readings');

    expect(
      screen
        .getAllByText(/ kg$/)
        .map(({ props }) => props.children)
        .slice(0, 2),
    ).toEqual(['104 kg', '78 kg']);
  });
});

describe('removing the sensor', () => {
  it('is not offered while the sensor reports', async () => {
    await renderDetail();

    expect(screen.queryByRole('button', { name: 'Remove sensor' })).toBeNull();
  });

  it('returns to an overview without the stale tile, also on a double tap', async () => {
    const { hub } = await renderDetail();
    await stopDrawbarFor(hub, 11 * MINUTE_MS);
    await pressButton('Remove sensor');

    await pressButtonTwice('Remove');

    expect(screen.getByRole('heading', { name: 'Willow' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Drawbar load,/ })).toBeNull();
  });
});
