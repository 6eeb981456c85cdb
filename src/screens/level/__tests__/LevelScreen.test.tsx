import { screen } from '@testing-library/react-native';

import { MOTORHOME_HUB } from '../../../../dev/simulator/simulatedHubs';
import { openTab } from '../../../__tests__/renderApp';
import { darkPalette } from '../../../theme/palettes';
import { getBubbleColor, getPitchTile, getRollTile, renderLevel } from './renderLevel';

const getStepLabels = () =>
  screen
    .getAllByLabelText(/^(Raise|Lower|Keep|Left and right)/)
    .map(({ props }) => props['aria-label']);

describe('bubble and angles', () => {
  it('is green within half a degree on both axes', async () => {
    const { sendLevel } = await renderLevel();

    await sendLevel(0.3, -0.4);

    expect(getBubbleColor()).toBe(darkPalette.normal);
    expect(getRollTile()).toHaveAccessibleName('Roll, 0.4 degrees, Level');
    expect(screen.getByText('Willow is level')).toBeOnTheScreen();
  });

  it('turns amber with a hint to raise the front at a pitch of 2°', async () => {
    const { sendLevel } = await renderLevel();
    await sendLevel(0.3, -0.4);

    await sendLevel(2);

    expect(getBubbleColor()).toBe(darkPalette.warning);
    expect(screen.getByText('Raise the front')).toBeOnTheScreen();
  });

  it.each([
    [2, -1.24, 'Pitch, 2.0 degrees, Front low', 'Roll, 1.2 degrees, Left low'],
    [-0.55, 3, 'Pitch, 0.6 degrees, Rear low', 'Roll, 3.0 degrees, Right low'],
  ])('names the low sides at pitch %d and roll %d', async (pitch, roll, pitchName, rollName) => {
    const { sendLevel } = await renderLevel();

    await sendLevel(pitch, roll);

    expect(getPitchTile()).toHaveAccessibleName(pitchName);
    expect(getRollTile()).toHaveAccessibleName(rollName);
  });

  it('is not green before the hub has sent a roll', async () => {
    const { sendLevel } = await renderLevel({ hubMode: 'scripted' });

    await sendLevel(0.1);

    expect(getBubbleColor()).toBe(darkPalette.onSurfaceVariant);
    expect(getRollTile()).toHaveAccessibleName('Roll, Unknown');
  });
});

describe('advice', () => {
  it('lists the low wheel of a caravan before its jockey wheel', async () => {
    const { sendLevel } = await renderLevel();

    await sendLevel(2, -1.2);

    expect(getStepLabels()).toEqual([
      'Raise the left wheel, 4 centimetres, Ramp it, then chock, brake and unhitch',
      'Raise the front, 16 centimetres, Wind the jockey wheel',
    ]);
  });

  it('advises securing a caravan when only the jockey wheel step remains', async () => {
    const { sendLevel } = await renderLevel();

    await sendLevel(-2, 0);

    expect(getStepLabels()).toEqual([
      'Left and right are level, Now chock, apply the handbrake and unhitch',
      'Lower the front, 14 centimetres, Wind the jockey wheel',
    ]);
  });

  it('keeps the front in place when the ramp corrects the pitch', async () => {
    const { sendLevel } = await renderLevel();

    await sendLevel(-0.6, 2.4);

    expect(screen.getByText('Keep the front at this height')).toBeOnTheScreen();
  });

  it('gives a motorhome a lift for each wheel', async () => {
    const { sendLevel } = await renderLevel({ definition: MOTORHOME_HUB, type: 'motorhome' });

    await sendLevel(2, 0);

    expect(screen.getByRole('heading', { name: 'Raise the front' })).toBeOnTheScreen();
    expect(
      screen.getAllByLabelText(/centimetres$/).map(({ props }) => props['aria-label']),
    ).toEqual([
      'Front left, 14 centimetres',
      'Rear left, 0 centimetres',
      'Front right, 14 centimetres',
      'Rear right, 0 centimetres',
    ]);
  });

  it('advises on the pitch before the hub has sent a roll', async () => {
    const { sendLevel } = await renderLevel({ hubMode: 'scripted' });

    await sendLevel(2);

    expect(getStepLabels()).toEqual(['Raise the front, 14 centimetres, Wind the jockey wheel']);
  });

  it('gives no lift for an angle that no ramp corrects', async () => {
    const { sendLevel } = await renderLevel();

    await sendLevel(90, 0);

    expect(screen.getByText('Too steep to level')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/centimetres/)).toBeNull();
  });
});

describe('haptic', () => {
  it.each([
    ['stays level', [0.1, 0.3], 0],
    ['turns level', [2, 0.4, 0.2], 1],
    ['flickers at the tolerance', [0.6, 0.5, 0.7, 0.5, 0.6, 0.5], 1],
    ['turns level again after a clear tilt', [2, 0.4, 0.8, 0.4], 2],
  ])('for a vehicle that %s through %j plays %d', async (_case, pitches, expectedCount) => {
    const { sendLevel, deviceCounts } = await renderLevel();

    for (const pitch of pitches) await sendLevel(pitch, 0);

    expect(deviceCounts.playedHaptics).toBe(expectedCount);
  });

  it('does not play for a vehicle that turned level while another tab was open', async () => {
    const { sendLevel, deviceCounts } = await renderLevel();
    await sendLevel(2, 0);
    await openTab('Overview');

    await sendLevel(0, 0);
    await openTab('Level');

    expect(getBubbleColor()).toBe(darkPalette.normal);
    expect(deviceCounts.playedHaptics).toBe(0);
  });

  it('does not play in the background', async () => {
    const { sendLevel, setForeground, deviceCounts } = await renderLevel();
    await sendLevel(2, 0);
    await setForeground(false);

    await sendLevel(0, 0);

    expect(deviceCounts.playedHaptics).toBe(0);
  });
});

describe('focus', () => {
  it('keeps the screen awake only while the tab is focused', async () => {
    const { deviceCounts } = await renderLevel();
    expect(deviceCounts.activeWakeLocks).toBe(1);

    await openTab('Overview');

    expect(deviceCounts.activeWakeLocks).toBe(0);
  });

  it('does not render a frame that arrives while another tab is focused', async () => {
    const { sendLevel } = await renderLevel();
    await openTab('Overview');
    const getGaugeProps = () =>
      screen.getByLabelText(/^Spirit level/, { includeHiddenElements: true }).props;
    const initialProps = getGaugeProps();

    await sendLevel(7.7, 0);

    expect(Object.is(getGaugeProps(), initialProps)).toBe(true);
  });
});
