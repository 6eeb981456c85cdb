import { fireEvent, screen } from '@testing-library/react-native';

import { createDrawbarFrame } from '../../../../dev/harness/frames';
import { countRows, setDatabaseReadOnly } from '../../../../dev/harness/phoneDatabase';
import {
  advanceClock,
  fillField,
  pressButton,
  pressButtonTwice,
  pressElement,
  renderVehicleList,
} from '../../../__tests__/renderApp';

async function selectMenuItem(name) {
  await pressButton('Options for Willow');
  await pressElement(screen.getByRole('menuitem', { name }));
}

async function renameVehicle(nickname) {
  await selectMenuItem('Rename');
  fillField('Nickname', nickname);
  await pressButton('Save');
}

it.each([
  ['rename', 'Rename vehicle'],
  ['remove', 'Remove Willow?'],
])('offers "%s" as an accessibility action of the card', async (actionName, expectedTitle) => {
  await renderVehicleList();
  const card = screen.getByRole('button', { name: /^Willow/ });

  fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceClock(1000);

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

describe('Rename', () => {
  it('shows the new nickname on the card', async () => {
    await renderVehicleList();

    await renameVehicle(' Marigold ');

    expect(screen.getByRole('button', { name: /^Marigold, Caravan/ })).toBeOnTheScreen();
  });

  it.each(['', 'x'.repeat(31)])('names the rule for "%s" and saves nothing', async (nickname) => {
    const { getVehicle } = await renderVehicleList();

    await renameVehicle(nickname);

    expect(screen.getByText('Enter a nickname of 1 to 30 characters.')).toBeOnTheScreen();
    expect(getVehicle().nickname).toBe('Willow');
  });

  it('keeps the typed text when the write fails', async () => {
    const { phone } = await renderVehicleList();
    await setDatabaseReadOnly(phone, true);

    await renameVehicle('Marigold');

    expect(screen.getByText(/^Could not save to this phone/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Marigold');
  });

  it('saves once on a double tap', async () => {
    const { phone } = await renderVehicleList();
    await selectMenuItem('Rename');
    const runStatement = jest.spyOn(phone.dependencies.database, 'run');

    await pressButtonTwice('Save');

    expect(runStatement).toHaveBeenCalledTimes(1);
  });
});

describe('Remove', () => {
  it('deletes the card with its sensors, readings and alerts', async () => {
    const { phone, sendFrame } = await renderVehicleList();
    await sendFrame(createDrawbarFrame(108));
    await selectMenuItem('Remove');
    const tables = ['vehicles', 'sensors', 'readings', 'alerts'];
    const listRowCounts = () => Promise.all(tables.map((table) => countRows(phone, table)));
    expect(await listRowCounts()).not.toContain(0);

    await pressButton('Remove vehicle');

    expect(screen.queryByText(/Willow/)).toBeNull();
    expect(await listRowCounts()).toEqual([0, 0, 0, 0]);
  });

  it('keeps the vehicle when cancelled', async () => {
    await renderVehicleList();
    await selectMenuItem('Remove');

    await pressButton('Cancel');

    expect(screen.getByRole('button', { name: /^Willow/ })).toBeOnTheScreen();
  });

  it('keeps the vehicle and says so when the write fails', async () => {
    const { phone, getVehicle } = await renderVehicleList();
    await setDatabaseReadOnly(phone, true);
    await selectMenuItem('Remove');

    await pressButton('Remove vehicle');

    expect(screen.getByText('That did not work. Please try again.')).toBeOnTheScreen();
    expect(getVehicle()).toMatchObject({ connection: 'connected' });
  });

  it('deletes once on a double tap', async () => {
    const { phone } = await renderVehicleList();
    await selectMenuItem('Remove');
    const runStatement = jest.spyOn(phone.dependencies.database, 'run');

    await pressButtonTwice('Remove vehicle');

    expect(runStatement.mock.calls.filter(([sql]) => sql.startsWith('DELETE'))).toHaveLength(1);
  });
});
