import { act, screen } from '@testing-library/react-native';

import { createHvacFrame, createValueFrame } from '../../../../dev/harness/frames';
import { setDatabaseReadOnly } from '../../../../dev/harness/phoneDatabase';
import {
  advanceClock,
  fillField,
  pressButton,
  pressButtonTwice,
} from '../../../__tests__/renderApp';
import { MINUTE_MS } from '../../../domain/time';
import { darkPalette } from '../../../theme/palettes';
import { renderFrames } from '../../sensor/__tests__/renderFrames';

const createInteriorFrame = (celsius) => createValueFrame('interiorTemp', celsius);
const getInteriorTile = () => screen.getByRole('button', { name: /^Interior,/ });

/** Sends `frames` every two minutes for `minuteCount` minutes. */
async function repeatFrames({ sendFrame }, frames, minuteCount) {
  for (let minuteIndex = 0; minuteIndex < minuteCount; minuteIndex += 2) {
    await advanceClock(2 * MINUTE_MS);
    for (const frame of frames) await sendFrame(frame);
  }
}

describe('interior tile', () => {
  it('shows 19 °C as 66.2 °F without judging it as too hot', async () => {
    const { phone, sendFrame, getAlerts } = await renderFrames();
    await act(async () => phone.services.settings.updateSettings({ tempUnit: 'F' }));

    await sendFrame(createInteriorFrame(19));

    expect(screen.getByText('66.2 °F')).toBeOnTheScreen();
    expect(getInteriorTile()).toHaveStyle({ backgroundColor: darkPalette.surface });
    expect(getAlerts()).toEqual([]);
  });

  it.each([
    [4.9, 'Interior, 4.9 degrees Celsius, Too cold'],
    [35.1, 'Interior, 35.1 degrees Celsius, Too hot'],
  ])('turns amber at %d °C and reads "%s"', async (celsius, expectedName) => {
    await renderFrames(createInteriorFrame(celsius));

    expect(getInteriorTile()).toHaveAccessibleName(expectedName);
    expect(getInteriorTile()).toHaveStyle({ backgroundColor: darkPalette.warningSurface });
  });

  it.each([
    ['heater', 'on', 22, 'Heating to 22 °C'],
    ['ac', 'on', 20, 'Cooling to 20 °C'],
    ['Floor', 'on', 24, 'Floor on, set to 24 °C'],
    ['heater', 'on', undefined, 'Heater on'],
    ['heater', 'off', 22, 'Heater off'],
  ])('shows %s, %s, target %s as "%s"', async (position, state, targetCelsius, expectedText) => {
    await renderFrames(createInteriorFrame(21), createHvacFrame(position, state, targetCelsius));

    expect(getInteriorTile()).toHaveTextContent(expectedText, { exact: false });
  });

  it('does not show a stale heater as running', async () => {
    const vehicle = await renderFrames(createHvacFrame('heater', 'on', 22));

    await repeatFrames(vehicle, [createInteriorFrame(21)], 12);

    expect(getInteriorTile()).toHaveAccessibleName(
      'Interior, 21.0 degrees Celsius, Heater last seen 09:00',
    );
  });
});

describe('a heater with no effect for 30 minutes', () => {
  const frames = [createInteriorFrame(14), createHvacFrame('heater', 'on', 22)];
  beforeEach(async () => repeatFrames(await renderFrames(...frames), frames, 32));

  it('turns the interior tile amber with a warning', () => {
    expect(getInteriorTile()).toHaveTextContent(/Heating\/AC may not be working/);
    expect(getInteriorTile()).toHaveStyle({ backgroundColor: darkPalette.warningSurface });
  });

  it('shows the warning on the interior detail', async () => {
    await pressButton(/^Interior,/);

    expect(screen.getByText('Off target')).toBeOnTheScreen();
    expect(screen.getByText('Heating/AC may not be working')).toBeOnTheScreen();
  });
});

describe('target temperature', () => {
  async function openTargetDialog() {
    const vehicle = await renderFrames(createInteriorFrame(18), createHvacFrame('heater', 'on'));
    await pressButton(/^Interior,/);
    await pressButton('Target temperature, 21 °C');
    return vehicle;
  }

  it('is not offered while the frames carry a target', async () => {
    await renderFrames(createInteriorFrame(18), createHvacFrame('heater', 'on', 22));

    await pressButton(/^Interior,/);

    expect(screen.queryByText('Target temperature')).not.toBeOnTheScreen();
  });

  it('shows the saved target as the setting of the device', async () => {
    await openTargetDialog();

    fillField('Target temperature', '19,5');
    await pressButton('Save target');

    expect(screen.getByText('Heating to 19.5 °C')).toBeOnTheScreen();
  });

  it('rejects a target out of range', async () => {
    const { getSensor } = await openTargetDialog();

    fillField('Target temperature', '36');
    await pressButton('Save target');

    expect(screen.getByText('Enter a number from 5 to 35 °C.')).toBeOnTheScreen();
    expect(getSensor('hvac-heater').hasSavedThresholds).toBe(false);
  });

  it('keeps the typed target and says so when the write fails', async () => {
    const { phone } = await openTargetDialog();
    await setDatabaseReadOnly(phone, true);

    fillField('Target temperature', '19');
    await pressButton('Save target');

    expect(screen.getByDisplayValue('19')).toBeOnTheScreen();
    expect(screen.getByText(/^Could not save to this phone/)).toBeOnTheScreen();
  });

  it('saves once on a double tap', async () => {
    const { phone } = await openTargetDialog();
    const saveSettings = jest.spyOn(phone.services.sensors, 'saveSettings');

    await pressButtonTwice('Save target');

    expect(saveSettings).toHaveBeenCalledTimes(1);
  });
});

describe('device detail', () => {
  const frames = [createInteriorFrame(21), createHvacFrame('heater', 'on', 22)];

  it('opens from its own tile when there is no interior sensor', async () => {
    await renderFrames(createHvacFrame('heater', 'on', 22));

    await pressButton('Heater, on, Target 22 °C');

    expect(screen.getByRole('button', { name: 'All readings' })).toBeOnTheScreen();
  });

  it('adds up the time that the device was on', async () => {
    const vehicle = await renderFrames(createHvacFrame('heater', 'on'));
    await repeatFrames(vehicle, [createHvacFrame('heater', 'on')], 4);
    await repeatFrames(vehicle, [createHvacFrame('heater', 'off')], 4);

    await pressButton(/^Heater,/);

    expect(screen.getByText('6 min')).toBeOnTheScreen();
  });

  it('goes back to the interior detail', async () => {
    await renderFrames(...frames);
    await pressButton(/^Interior,/);
    await pressButton('Heating to 22 °C');

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Interior' })).toBeOnTheScreen();
  });

  it('removes a stale device', async () => {
    const { getSensors } = await renderFrames(...frames);
    await advanceClock(11 * MINUTE_MS);
    await pressButton(/^Interior,/);
    await pressButton('Heater last seen 09:00');

    await pressButton('Remove sensor');
    await pressButton('Remove');

    expect(getSensors()).toMatchObject([{ kind: 'interiorTemp' }]);
  });
});
