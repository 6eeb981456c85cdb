import { fireEvent, screen } from '@testing-library/react-native';

import { createDrawbarFrame } from '../../../../dev/harness/frames';
import { setDatabaseReadOnly } from '../../../../dev/harness/phoneDatabase';
import { MOTORHOME_HUB } from '../../../../dev/simulator/simulatedHubs';
import {
  advanceClock,
  fillField,
  openTab,
  pressButton,
  pressButtonTwice,
  renderApp,
} from '../../../__tests__/renderApp';
import { DEFAULT_DIMENSIONS } from '../../../domain/vehicle';
import { getPitchTile, getRollTile, renderLevel } from './renderLevel';

describe('reference', () => {
  async function renderWithReference() {
    const vehicle = await renderLevel();
    await vehicle.sendLevel(2, -1.2);
    await pressButton('Set reference');
    return vehicle;
  }

  it('makes the current angles zero, and shows that it is set', async () => {
    await renderWithReference();

    expect(getPitchTile()).toHaveAccessibleName('Pitch, 0.0 degrees, Level');
    expect(getRollTile()).toHaveAccessibleName('Roll, 0.0 degrees, Level');
    expect(screen.getByText('Reference set')).toBeOnTheScreen();
  });

  it('returns to the previous reference on Undo', async () => {
    const { sendLevel } = await renderWithReference();
    await sendLevel(5, -1.2);
    await pressButton('Set reference');

    await pressButton('Undo');

    expect(getPitchTile()).toHaveAccessibleName('Pitch, 3.0 degrees, Front low');
  });

  it('can still be undone after a double tap', async () => {
    const { getVehicle } = await renderLevel();
    await pressButtonTwice('Set reference');

    await pressButton('Undo');

    expect(getVehicle().levelReferences).toEqual({});
  });

  it('stays set when the second tap of a double tap hits Undo', async () => {
    await renderLevel();
    fireEvent.press(screen.getByRole('button', { name: 'Set reference' }));
    await advanceClock(200);

    await pressButton('Undo');

    expect(screen.getByText('Reference set')).toBeOnTheScreen();
  });

  it('can be cleared', async () => {
    await renderWithReference();

    await pressButton('Clear');

    expect(getPitchTile()).toHaveAccessibleName('Pitch, 2.0 degrees, Front low');
    expect(screen.queryByText('Reference set')).toBeNull();
  });

  it('of the hub does not apply to the phone', async () => {
    const { stopHub } = await renderWithReference();
    await stopHub();

    await pressButton('Use this phone');

    expect(getPitchTile()).toHaveAccessibleName('Pitch, 1.2 degrees, Front low');
    expect(screen.queryByText('Reference set')).toBeNull();
  });

  it('is stored for each source', async () => {
    const { phone, stopHub, getVehicle } = await renderWithReference();
    await stopHub();
    await pressButton('Use this phone');
    await pressButton('Set reference');

    screen.unmount();
    await phone.restartApp();

    expect(getVehicle().levelReferences).toEqual({
      hub: { pitch: 2, roll: -1.2 },
      phone: { pitch: 1.2, roll: -0.8 },
    });
  });

  it('does not apply to another vehicle', async () => {
    const { phone, getHub } = await renderWithReference();
    screen.unmount();
    await phone.pairHub(getHub(MOTORHOME_HUB), 'Blue Van', 'motorhome');
    await renderApp(phone);

    await pressButton(/^Blue Van/);
    await openTab('Level');

    expect(getPitchTile()).toHaveAccessibleName('Pitch, 0.2 degrees, Level');
  });

  it('cannot be set before the hub has sent a roll', async () => {
    const { sendLevel } = await renderLevel({ hubMode: 'scripted' });

    await sendLevel(2);

    expect(screen.getByRole('button', { name: 'Set reference' })).toBeDisabled();
  });

  it('stays unset, with a message, when it cannot be saved', async () => {
    const { phone } = await renderLevel();
    await setDatabaseReadOnly(phone, true);

    await pressButton('Set reference');

    expect(screen.getByText(/^Could not save to this phone/)).toBeOnTheScreen();
    expect(screen.queryByText('Reference set')).toBeNull();
  });
});

describe('dimensions', () => {
  async function renderEditor(options) {
    const vehicle = await renderLevel(options);
    await pressButton('Edit dimensions');
    return vehicle;
  }

  it('change the lifts', async () => {
    const { sendLevel } = await renderEditor();
    await sendLevel(2, -1.2);

    fillField('Track', '2,4');
    fillField('Axle to coupling', '5');
    await pressButton('Save dimensions');

    expect(screen.getByLabelText(/^Raise the left wheel, 5 centimetres/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Raise the front, 20 centimetres/)).toBeOnTheScreen();
  });

  it('change the loading advice of the drawbar', async () => {
    const { sendFrame } = await renderEditor();
    await sendFrame(createDrawbarFrame(108));

    fillField('Axle to coupling', '5');
    await pressButton('Save dimensions');
    await openTab('Overview');
    await pressButton(/^Drawbar load,/);

    expect(screen.getByText('Move at least 20 kg')).toBeOnTheScreen();
  });

  it('are saved once on a double tap', async () => {
    const { getVehicle } = await renderEditor({ definition: MOTORHOME_HUB, type: 'motorhome' });
    fillField('Wheelbase', '3.45');

    await pressButtonTwice('Save dimensions');

    expect(getVehicle().dimensions).toEqual({ trackMeters: 2, wheelbaseMeters: 3.45 });
    expect(screen.getByRole('heading', { name: 'Level' })).toBeOnTheScreen();
  });

  it.each(['', '2o', '195'])('are not saved with a track of "%s"', async (text) => {
    const { getVehicle } = await renderEditor();
    fillField('Track', text);

    await pressButton('Save dimensions');

    expect(screen.getByText('Enter a number from 1 to 3 m.')).toBeOnTheScreen();
    expect(getVehicle().dimensions).toEqual(DEFAULT_DIMENSIONS);
  });

  it('can be restored to their defaults', async () => {
    await renderEditor();
    fillField('Track', '2.4');

    await pressButton('Restore defaults');

    expect(screen.getByLabelText('Track')).toHaveDisplayValue('2');
  });
});
