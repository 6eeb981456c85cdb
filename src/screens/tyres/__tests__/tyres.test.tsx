import { act, screen, within } from '@testing-library/react-native';

import { createTyreFrame } from '../../../../dev/harness/frames';
import { MOTORHOME_HUB } from '../../../../dev/simulator/simulatedHubs';
import { makeSensorsStale } from '../../../__tests__/makeSensorsStale';
import {
  fillField,
  pressButton,
  pressButtonTwice,
  pressElement,
  renderOverview,
  setWindow,
} from '../../../__tests__/renderApp';
import { VehicleTopView } from '../../../components/illustrations/VehicleTopView';
import { darkPalette } from '../../../theme/palettes';

const getTile = () => screen.getByRole('button', { name: /^Tyres,/ });
const getTileText = (text) => within(getTile()).getByText(text);
const selectOption = (name) => pressElement(screen.getByRole('radio', { name }));
const renderMotorhome = () => renderOverview({ definition: MOTORHOME_HUB, type: 'motorhome' });
const selectPsi = (phone) =>
  act(async () => phone.services.settings.updateSettings({ pressureUnit: 'psi' }));

/** Opens the editor of the rear left tyre, which reads 4.6 bar. */
async function renderEditor() {
  const vehicle = await renderMotorhome();
  await pressElement(getTile());
  await selectOption(/^Rear left/);
  await pressButton('Edit limits');
  const listTyres = () => vehicle.getSensors().filter(({ kind }) => kind === 'tyre');
  const listTargets = () => listTyres().map(({ thresholds }) => thresholds.targetBar);
  return { ...vehicle, listTyres, listTargets };
}

describe('tile', () => {
  it.each([
    [4.5, 'Pressure OK', 'Rear left', 'surface'],
    [3.9, '1 tyre low', 'Rear left · low', 'warningSurface'],
    [3.5, '1 tyre low', 'Rear left · very low', 'criticalSurface'],
    [5.3, '1 tyre high', 'Rear left · high', 'criticalSurface'],
  ])(
    'shows %d bar as "%s" and "%s" on %s',
    async (pressureBar, expectedSummary, expectedCaption, expectedColor) => {
      const { sendFrame } = await renderMotorhome();

      await sendFrame(createTyreFrame('RL', pressureBar));

      expect(getTileText(expectedSummary)).toBeOnTheScreen();
      expect(getTileText(expectedCaption)).toBeOnTheScreen();
      expect(getTile()).toHaveStyle({ backgroundColor: darkPalette[expectedColor] });
    },
  );

  it('shows 2.0 bar as 29.0 psi after the unit changes', async () => {
    const { phone, sendFrame } = await renderMotorhome();
    await sendFrame(createTyreFrame('FL', 2));

    await selectPsi(phone);

    expect(getTileText('29.0 psi')).toBeOnTheScreen();
  });

  it('lists an unknown position as the hub sent it', async () => {
    const { sendFrame } = await renderOverview();

    await sendFrame(createTyreFrame('spare', 4.2));

    expect(getTile()).toHaveTextContent(/4\.2 bar\s*spare/);
  });

  it('greys out one stale tyre and withholds "Pressure OK"', async () => {
    const { hub } = await renderOverview();

    await makeSensorsStale(hub, 'tyre-R');

    expect(getTileText('1 not reporting')).toBeOnTheScreen();
    expect(getTileText('last seen 09:00')).toBeOnTheScreen();
    expect(getTileText('4.4 bar')).toHaveStyle({ color: darkPalette.onSurfaceVariant });
    expect(getTileText('4.5 bar')).toHaveStyle({ color: darkPalette.onSurface });
  });

  it.each([
    [[], 'Target 4.5 bar · default limit'],
    [['tyre-L'], '1 tyre has the default limit'],
  ])('with targets saved for %j, says "%s"', async (sensorIds, expectedText) => {
    const { setThresholds } = await renderOverview();

    for (const sensorId of sensorIds) await act(() => setThresholds(sensorId, {}));

    expect(getTileText(expectedText)).toBeOnTheScreen();
  });
});

describe('top view', () => {
  it('colours only the reported wheels, each by its status', async () => {
    const { sendFrame } = await renderOverview({ hubMode: 'scripted', type: 'motorhome' });

    await sendFrame(createTyreFrame('FL', 4.5));
    await sendFrame(createTyreFrame('RR', 3.9));

    const { FL, FR, RL, RR } = getTile().findByType(VehicleTopView.type).props;
    expect([FL, FR, RL, RR]).toEqual(['secondary', undefined, undefined, 'warning']);
  });

  it('gives its width to the readings at twice the text size', async () => {
    await renderMotorhome();

    setWindow({ fontScale: 2 });

    expect(getTile().findAllByType(VehicleTopView.type)).toHaveLength(0);
  });
});

describe('detail', () => {
  it('starts on the tyre that needs attention', async () => {
    const { sendFrame } = await renderMotorhome();
    await sendFrame(createTyreFrame('RL', 3.9));

    await pressElement(getTile());

    expect(screen.getByRole('radio', { name: /^Rear left/ })).toBeChecked();
  });

  it.each([
    [/^Front right/, 'At its 4.5 bar target'],
    [/^Rear left/, '0.1 bar over its 4.5 bar target'],
    [/^Rear right/, '0.1 bar under its 4.5 bar target'],
  ])('selects %s and says "%s"', async (name, expectedText) => {
    await renderMotorhome();
    await pressElement(getTile());

    await selectOption(name);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('keeps the history period when another tyre is selected', async () => {
    await renderMotorhome();
    await pressElement(getTile());
    await selectOption('7 d');

    await selectOption(/^Rear left/);

    expect(screen.getByRole('img', { name: 'Chart of the last 7 days' })).toBeOnTheScreen();
  });

  it('advises checking a high tyre cold', async () => {
    const { sendFrame } = await renderMotorhome();
    await sendFrame(createTyreFrame('FR', 5.4));

    await pressElement(getTile());

    expect(screen.getByText('Warm tyres read higher')).toBeOnTheScreen();
    expect(screen.getByText(/when it is cold/)).toBeOnTheScreen();
  });
});

describe('editor', () => {
  it.each([
    ['This tyre', [4.5, 4.5, 5.5, 4.5]],
    ['This axle', [4.5, 4.5, 5.5, 5.5]],
    ['All tyres', [5.5, 5.5, 5.5, 5.5]],
  ])('applies the target to "%s"', async (scope, expectedTargets) => {
    const { listTargets } = await renderEditor();

    fillField('Target pressure', '5,5');
    await selectOption(scope);
    await pressButton('Save limits');

    expect(listTargets()).toEqual(expectedTargets);
  });

  it('previews the unsaved target on every tyre that it applies to', async () => {
    await renderEditor();

    fillField('Target pressure', '5');
    await selectOption('This axle');

    expect(
      screen.getByText(/^Amber below 4.5 bar, red below 4.0 bar or above 5.75 bar/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Rear left 4.6 bar OK')).toBeOnTheScreen();
    expect(screen.getByLabelText('Rear right 4.4 bar Low')).toBeOnTheScreen();
  });

  it('stores a target that is typed in psi in bar', async () => {
    const { phone, listTargets } = await renderEditor();
    await selectPsi(phone);

    fillField('Target pressure', '58');
    await pressButton('Save limits');

    expect(listTargets()[2]).toBeCloseTo(3.999, 3);
  });

  it('names the range of an invalid target and saves nothing', async () => {
    const { listTargets } = await renderEditor();

    fillField('Target pressure', '65');
    await pressButton('Save limits');

    expect(screen.getByText('Enter a number from 0.5 to 6.0 bar.')).toBeOnTheScreen();
    expect(listTargets()).toEqual([4.5, 4.5, 4.5, 4.5]);
  });

  it('turns alerts off for its own tyre only', async () => {
    const { listTyres } = await renderEditor();

    await pressElement(screen.getByRole('switch', { name: 'Alerts for this sensor' }));
    await pressButton('Save limits');

    expect(listTyres().map(({ enabled }) => enabled)).toEqual([true, true, false, true]);
  });

  it('returns to the detail after a double tap on save', async () => {
    await renderEditor();

    await pressButtonTwice('Save limits');

    expect(screen.getByRole('heading', { name: 'Tyres' })).toBeOnTheScreen();
  });
});
