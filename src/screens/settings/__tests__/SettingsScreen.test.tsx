import { act, screen, within } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';

import {
  createDrawbarFrame,
  createGasLeakFrame,
  createOpeningFrame,
  createTyreFrame,
  createValueFrame,
} from '../../../../dev/harness/frames';
import { MOTORHOME_HUB } from '../../../../dev/simulator/simulatedHubs';
import { createPhone, openTab, pressButton, renderApp } from '../../../__tests__/renderApp';
import { darkPalette, lightPalette } from '../../../theme/palettes';
import { getOption, getSwitch, renderSettings, selectOption, toggleSwitch } from './renderSettings';

describe('units', () => {
  it('shows a tyre at 2.0 bar as 29.0 psi on its tile', async () => {
    const { sendFrame } = await renderSettings();
    await sendFrame(createTyreFrame('L', 2.0));

    await selectOption('psi');
    await openTab('Overview');

    const tile = within(screen.getByRole('button', { name: /^Tyres, 1 tyre low/ }));
    expect(tile.getByText('29.0 psi')).toBeOnTheScreen();
  });

  describe.each([
    ['psi', createTyreFrame('L', 2.0), '29.0 psi, target 65.3 psi'],
    ['°F', createValueFrame('interiorTemp', 37.5), '99.5 °F, above 95 °F'],
  ])('selecting %s', (unit, frame, expectedText) => {
    it('converts an alert that is already listed', async () => {
      const { sendFrame } = await renderSettings();
      await sendFrame(frame);
      await openTab('Alerts');
      await openTab('Settings');

      await selectOption(unit);
      await openTab('Alerts');

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });

    it('applies to the next notification', async () => {
      const { sendFrame, getNotifications } = await renderSettings();

      await selectOption(unit);
      await sendFrame(frame);

      expect(getNotifications()).toMatchObject([{ body: expectedText }]);
    });
  });
});

it.each([
  ['Dark', 'light', darkPalette],
  ['Light', 'dark', lightPalette],
  ['System', 'dark', darkPalette],
  ['System', 'light', lightPalette],
])('applies the %s theme on a %s phone', async (theme, systemScheme, expectedPalette) => {
  jest.mocked(useColorScheme).mockReturnValue(systemScheme);
  await renderSettings();

  await selectOption(theme);

  expect(screen.getByText('Theme')).toHaveStyle({ color: expectedPalette.onSurface });
});

describe('alert types', () => {
  it('shows the gas leak switch as disabled and always on', async () => {
    await renderSettings();

    expect(getSwitch('Gas leak')).toBeDisabled();
    expect(getSwitch('Gas leak')).toBeChecked();
    expect(within(getSwitch('Gas leak')).getByText('Always on')).toBeOnTheScreen();
  });

  it('raises a gas leak after a press on its switch', async () => {
    const { sendFrame, getAlerts } = await renderSettings();

    await toggleSwitch('Gas leak');
    await sendFrame(createGasLeakFrame('leak'));

    expect(getAlerts()).toMatchObject([{ type: 'gasLeak' }]);
  });

  it.each([
    ['openingWhileGuarded', 'Door or window opened', createOpeningFrame('open')],
    ['drawbarHigh', 'Drawbar load high', createDrawbarFrame(108)],
    ['tyreLow', 'Tyre pressure low', createTyreFrame('L', 2)],
    ['tyreHigh', 'Tyre pressure high', createTyreFrame('L', 6)],
    ['tankLow', 'Water low or waste full', createValueFrame('wasteTank', 95)],
    ['gasLow', 'Gas low', createValueFrame('gasLevel', 5)],
    ['batteryLow', 'Battery low', createValueFrame('battery', 5)],
    ['tempOutOfRange', 'Too hot or cold inside', createValueFrame('interiorTemp', 40)],
  ])('raises %s only while "%s" is on', async (type, switchName, frame) => {
    const { sendFrame, getAlerts } = await renderSettings();
    await toggleSwitch('Willow');

    await toggleSwitch(switchName);
    await sendFrame(frame);
    const alertsWhileOff = getAlerts();
    await toggleSwitch(switchName);
    await sendFrame(frame);

    expect(alertsWhileOff).toEqual([]);
    expect(getAlerts()).toMatchObject([{ type }]);
  });
});

describe('guard mode', () => {
  it('has a separate switch for each vehicle', async () => {
    const { phone, getHub } = await renderSettings();
    await act(() => phone.pairHub(getHub(MOTORHOME_HUB), 'Blue Van', 'motorhome'));

    await toggleSwitch('Blue Van');

    expect(getSwitch('Blue Van')).toBeChecked();
    expect(getSwitch('Willow')).not.toBeChecked();
  });

  it('says that it cannot alert while its alert type is off', async () => {
    await renderSettings();
    await toggleSwitch('Willow');

    await toggleSwitch('Door or window opened');

    expect(getSwitch('Willow')).toHaveTextContent(/door and window alerts are off/);
  });
});

it('keeps every setting across a restart', async () => {
  const { phone } = await renderSettings();
  const optionNames = ['psi', '°F', 'Light'];
  const switchNames = ['Keep watching in the background', 'Battery low', 'Sound'];
  await toggleSwitch('Willow');
  for (const name of optionNames) await selectOption(name);
  for (const name of switchNames) await toggleSwitch(name);
  await pressButton('Mute all alarms');

  screen.unmount();
  await renderApp(phone);
  await pressButton('Settings');

  expect(getSwitch('Willow')).toBeChecked();
  for (const name of optionNames) expect(getOption(name)).toBeChecked();
  for (const name of switchNames) expect(getSwitch(name)).not.toBeChecked();
});

it('opens without a vehicle, and then offers no guard mode', async () => {
  const { phone } = await createPhone();
  await phone.signIn();
  await renderApp(phone);

  await pressButton('Settings');

  expect(screen.getByText('On this phone')).toBeOnTheScreen();
  expect(screen.queryByText('Guard mode')).not.toBeOnTheScreen();
});

it('shows the app version', async () => {
  await renderSettings({ appVersion: '2.3.1' });

  expect(screen.getByText('Version 2.3.1')).toBeOnTheScreen();
});
