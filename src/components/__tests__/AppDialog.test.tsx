import { fireEvent, screen, within } from '@testing-library/react-native';

import { createGasLeakFrame } from '../../../dev/harness/frames';
import { advanceClock, fillField, pressButton, renderVehicleList } from '../../__tests__/renderApp';

/** Opens one of the vehicle card's dialogs, then advances the clock by `elapsedMs`. */
async function renderDialog(menuItemName, elapsedMs = 1000) {
  const vehicle = await renderVehicleList();
  await pressButton('Options for Willow');
  fireEvent.press(screen.getByRole('menuitem', { name: menuItemName }));
  await advanceClock(elapsedMs);
  return vehicle;
}

it.each(['Remove vehicle', 'Close dialog'])(
  'stays open when the second tap of the opening double tap hits "%s"',
  async (buttonName) => {
    await renderDialog('Remove', 200);

    await pressButton(buttonName);

    expect(screen.getByText('Remove Willow?')).toBeOnTheScreen();
  },
);

it('closes a confirmation on a tap outside it', async () => {
  await renderDialog('Remove');

  await pressButton('Close dialog');

  expect(screen.queryByText('Remove Willow?')).not.toBeOnTheScreen();
});

it('keeps typed text on a tap outside it', async () => {
  await renderDialog('Rename');
  fillField('Nickname', 'Marigold');

  await pressButton('Close dialog');

  expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Marigold');
});

it('shows a gas leak that starts while it is open', async () => {
  const { sendFrame } = await renderDialog('Rename');

  await sendFrame(createGasLeakFrame('leak'));

  expect(within(screen.getByTestId('modal')).getByText('Gas leak in Willow')).toBeOnTheScreen();
});
