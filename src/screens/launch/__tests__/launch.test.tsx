import { act, screen } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';

import { createGasLeakFrame } from '../../../../dev/harness/frames';
import { CARAVAN_HUB } from '../../../../dev/simulator/simulatedHubs';
import {
  createPhone,
  pressButton,
  pressButtonTwice,
  renderApp,
  renderOverview,
} from '../../../__tests__/renderApp';
import { darkPalette, lightPalette } from '../../../theme/palettes';

it.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])(
  'continues the %s native splash screen while the database opens',
  async (systemScheme, expectedPalette) => {
    jest.mocked(useColorScheme).mockReturnValue(systemScheme);
    const { phone } = await createPhone();
    phone.dependencies.openDatabase = () => new Promise(() => {});

    await renderApp(phone);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toHaveStyle({
      backgroundColor: expectedPalette.background,
    });
  },
);

describe('when the database cannot be opened', () => {
  async function renderFailedLaunch() {
    const { phone, getHub } = await createPhone();
    await phone.signIn();
    await phone.pairHub(getHub(CARAVAN_HUB), 'Willow', 'caravan');
    jest
      .spyOn(phone.dependencies, 'openDatabase')
      .mockRejectedValueOnce(new Error('disk I/O error'));
    await renderApp(phone);
  }

  it('says that nothing was deleted', async () => {
    await renderFailedLaunch();

    expect(screen.getByText(/^Nothing was deleted/)).toBeOnTheScreen();
  });

  it('shows each stored vehicle once after a double tap on retry', async () => {
    await renderFailedLaunch();

    await pressButtonTwice('Try again');

    expect(screen.getAllByRole('button', { name: /^Willow/ })).toHaveLength(1);
  });
});

describe('after a render error', () => {
  async function renderCrashedApp() {
    const vehicle = await renderOverview();
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const corruptSensor = { ...vehicle.getSensor('drawbar'), thresholds: null };
    act(() => vehicle.phone.services.stores.sensors.upsertItem(corruptSensor));
    consoleError.mockRestore();
    return vehicle;
  }

  it('reports the error', async () => {
    const { phone } = await renderCrashedApp();

    expect(phone.dependencies.crashReporter.reports).toMatchObject([{ context: 'app.render' }]);
  });

  it('still shows a gas leak', async () => {
    const { sendFrame } = await renderCrashedApp();

    await sendFrame(createGasLeakFrame('leak'));

    expect(screen.getByText('Gas leak in Willow')).toBeOnTheScreen();
  });

  it('restarts at the vehicle list', async () => {
    await renderCrashedApp();

    await pressButton('Restart');

    expect(screen.getByRole('button', { name: /^Willow/ })).toBeOnTheScreen();
  });
});
