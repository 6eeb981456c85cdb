import { screen } from '@testing-library/react-native';

import { createFakeTiltSensor } from '../../../../dev/fakes/fakeTiltSensor';
import { SENSORLESS_HUB } from '../../../../dev/simulator/simulatedHubs';
import { advanceClock, openTab, pressButton, setWindow } from '../../../__tests__/renderApp';
import { MINUTE_MS, SECOND_MS } from '../../../domain/time';
import { darkPalette } from '../../../theme/palettes';
import {
  getBubbleColor,
  getPitchTile,
  getRollTile,
  renderLevel,
  waitForPhoneSensor,
} from './renderLevel';

const renderPhoneLevel = (overrides = {}) => renderLevel({ definition: SENSORLESS_HUB, overrides });

describe('hub', () => {
  it('is the source while it sends its level', async () => {
    const { tiltSensor } = await renderLevel();

    expect(screen.getByText('Willow · vehicle sensor')).toBeOnTheScreen();
    expect(tiltSensor.isRunning()).toBe(false);
  });

  it('is named without the nickname at 320 dp', async () => {
    await renderLevel();

    setWindow({ width: 320 });

    expect(screen.getByText('Vehicle sensor')).toBeOnTheScreen();
  });

  it('takes over from the phone with its first level frame', async () => {
    const { sendLevel, tiltSensor } = await renderPhoneLevel();

    await sendLevel(-3, 0);

    expect(getPitchTile()).toHaveAccessibleName('Pitch, 3.0 degrees, Rear low');
    expect(tiltSensor.isRunning()).toBe(false);
  });

  it.each([
    [10, 'Willow · vehicle sensor'],
    [11, 'Vehicle sensor · 11 s ago'],
    [125, 'Vehicle sensor · 2 min ago'],
  ])('labels a reading that is %d s old as "%s"', async (ageSeconds, expectedText) => {
    const { sendLevel } = await renderLevel();
    await sendLevel(1, 0);

    await advanceClock(ageSeconds * SECOND_MS);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('hides the age once a frame repeats the same angles', async () => {
    const { sendLevel } = await renderLevel();
    await sendLevel(1, 0);
    await advanceClock(20 * SECOND_MS);

    await sendLevel(1, 0);
    await advanceClock(SECOND_MS);

    expect(screen.getByText('Willow · vehicle sensor')).toBeOnTheScreen();
  });
});

describe('a hub that drops while the tab is open', () => {
  it('keeps its last reading in grey, without advice', async () => {
    const { sendLevel, stopHub } = await renderLevel();
    await sendLevel(2, 0);

    await stopHub();

    expect(getPitchTile()).toHaveAccessibleName('Pitch, 2.0 degrees, Not live');
    expect(getBubbleColor()).toBe(darkPalette.onSurfaceVariant);
    expect(screen.queryByText('Raise the front')).toBeNull();
  });

  it('is replaced by the phone only after a tap', async () => {
    const { stopHub, tiltSensor } = await renderLevel();
    await stopHub();
    await advanceClock(MINUTE_MS);
    expect(tiltSensor.isRunning()).toBe(false);

    await pressButton('Use this phone');

    expect(screen.getByText('Willow · this phone')).toBeOnTheScreen();
    expect(tiltSensor.isRunning()).toBe(true);
  });

  it('also waits for a tap when only its level reading goes stale', async () => {
    await renderLevel();

    await advanceClock(11 * MINUTE_MS);

    expect(screen.getByText('Vehicle sensor · last seen 09:00')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Use this phone' })).toBeOnTheScreen();
  });

  it('stays selected across a visit to the dimensions editor', async () => {
    const { stopHub } = await renderLevel();
    await stopHub();

    await pressButton('Edit dimensions');
    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Use this phone' })).toBeOnTheScreen();
  });

  it('resumes when it reconnects', async () => {
    const { hub, stopHub } = await renderLevel();
    await stopHub();

    hub.start();
    await advanceClock(30 * SECOND_MS);

    expect(screen.getByText('Willow is level')).toBeOnTheScreen();
  });
});

describe('phone', () => {
  it('is the source when the hub has no level sensor', async () => {
    await renderPhoneLevel();

    expect(screen.getByText('Willow · this phone')).toBeOnTheScreen();
    expect(getPitchTile()).toHaveAccessibleName('Pitch, 1.2 degrees, Front low');
    expect(getRollTile()).toHaveAccessibleName('Roll, 0.8 degrees, Left low');
  });

  it('is the source without a tap when the hub dropped before the tab was opened', async () => {
    const { stopHub } = await renderLevel();
    await openTab('Overview');
    await stopHub();

    await openTab('Level');

    expect(screen.getByText('Willow · this phone')).toBeOnTheScreen();
  });

  it('smooths a sudden change', async () => {
    const { tiltSensor } = await renderPhoneLevel();

    tiltSensor.store.setState({ pitch: 5.2 });
    await advanceClock(100);

    expect(getPitchTile()).toHaveAccessibleName('Pitch, 2.1 degrees, Front low');
  });

  it('must be laid flat before it shows angles', async () => {
    const { tiltSensor } = await renderPhoneLevel();

    tiltSensor.store.setState({ pitch: -40 });
    await waitForPhoneSensor();

    expect(screen.getByText('Lay your phone flat')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Set reference' })).toBeNull();
  });

  it('stops its sensor while another tab is focused', async () => {
    const { tiltSensor } = await renderPhoneLevel();

    await openTab('Overview');

    expect(tiltSensor.isRunning()).toBe(false);
  });

  it('runs its sensor only in the foreground', async () => {
    const { tiltSensor, setForeground } = await renderPhoneLevel();

    await setForeground(false);
    expect(tiltSensor.isRunning()).toBe(false);

    await setForeground(true);
    expect(tiltSensor.isRunning()).toBe(true);
  });

  it.each([
    ['has no tilt sensor', async () => false],
    ['fails to query its tilt sensor', () => Promise.reject(new Error('Sensor service failed'))],
  ])('leaves no source when it %s', async (_case, isAvailable) => {
    const tiltSensor = { ...createFakeTiltSensor(), isAvailable };

    await renderPhoneLevel({ tiltSensor });

    expect(screen.getByText('Nothing to measure with')).toBeOnTheScreen();
    expect(tiltSensor.isRunning()).toBe(false);
  });
});
