import { act, screen, within } from '@testing-library/react-native';

import { createHvacFrame, createValueFrame } from '../../../../dev/harness/frames';
import { CARAVAN_HUB, MOTORHOME_HUB } from '../../../../dev/simulator/simulatedHubs';
import { advanceClock, pressButton, renderOverview } from '../../../__tests__/renderApp';
import { MINUTE_MS, SECOND_MS } from '../../../domain/time';
import { darkPalette } from '../../../theme/palettes';

const NO_SENSORS_TEXT = 'No sensors found – check that the sensor package is installed';
const CARAVAN_TILE_NAMES = [
  'Gas leak',
  'Doors & windows',
  'Drawbar load',
  'Fresh water',
  'Waste water',
  'Gas',
  'Battery',
  'Interior',
  'Tyres',
];

/** A tile's label is its name, a comma and its reading. */
const listTiles = () => screen.queryAllByRole('button', { name: /^(?!Alerts).+, / });
const listTileNames = () => listTiles().map((tile) => tile.props.accessibilityLabel.split(',')[0]);

describe('tiles', () => {
  it('keeps its order whatever the order of the frames', async () => {
    const { sendFrame } = await renderOverview({ hubMode: 'scripted' });

    for (const frame of [...CARAVAN_HUB.frames].reverse()) await sendFrame(frame);

    expect(listTileNames()).toEqual(CARAVAN_TILE_NAMES);
  });

  it('keeps its order when a tile turns red', async () => {
    const { sendFrame } = await renderOverview();

    await sendFrame(createValueFrame('battery', 5));

    expect(listTileNames()).toEqual(CARAVAN_TILE_NAMES);
  });

  it('shows one tile for each reported sensor and no other', async () => {
    const { sendFrame } = await renderOverview({ hubMode: 'scripted' });

    await sendFrame({ s: 'gasLevel-1', k: 'gasLevel', v: 40 });
    await sendFrame({ s: 'gasLevel-2', k: 'gasLevel', v: 90 });

    expect(listTileNames()).toEqual(['Gas (1)', 'Gas (2)']);
  });

  it('gives the heater a tile when there is no interior sensor', async () => {
    const { sendFrame } = await renderOverview({ hubMode: 'scripted' });

    await sendFrame(createHvacFrame('heater', 'on', 21));

    expect(listTileNames()).toEqual(['Heater']);
  });
});

describe('connection', () => {
  it('says that the values are live', async () => {
    await renderOverview();

    expect(screen.getByText('Connected · just now')).toBeOnTheScreen();
  });

  it('greys out the tiles once the hub has been stopped for 11 minutes', async () => {
    const { hub } = await renderOverview();

    act(() => hub.stop());
    await advanceClock(11 * MINUTE_MS);

    expect(screen.getByText('Not connected')).toBeOnTheScreen();
    expect(listTileNames()).toEqual(CARAVAN_TILE_NAMES);
    for (const tile of listTiles()) {
      expect(within(tile).getByText('last seen 09:00')).toBeOnTheScreen();
    }
    for (const value of ['Unknown', 'All closed', '78 kg', '72 %', '86 %', '21.5 °C', '4.4 bar']) {
      expect(screen.getByText(value)).toHaveStyle({ color: darkPalette.onSurfaceVariant });
    }
  });

  it('asks for Bluetooth while it is off', async () => {
    const { phone } = await renderOverview();

    await act(async () => phone.dependencies.hubTransport.radio.setState({ power: 'off' }));

    expect(screen.getByText('Turn on Bluetooth to see live values')).toBeOnTheScreen();
  });
});

describe('without tiles', () => {
  it('waits for the first readings', async () => {
    await renderOverview({ hubMode: 'scripted' });

    expect(screen.getByText('Waiting for first readings')).toBeOnTheScreen();
  });

  it('reports no sensors after five seconds without a frame', async () => {
    await renderOverview({ hubMode: 'scripted' });

    await advanceClock(5 * SECOND_MS);

    expect(screen.getByText(NO_SENSORS_TEXT)).toBeOnTheScreen();
  });

  it('does not report missing sensors while the hub is out of range', async () => {
    const { hub } = await renderOverview({ hubMode: 'scripted' });

    act(() => hub.stop());
    await advanceClock(5 * SECOND_MS);

    expect(screen.getByText('No readings yet')).toBeOnTheScreen();
    expect(screen.queryByText(NO_SENSORS_TEXT)).toBeNull();
  });

  it('leads to the Level tab when only the level sensor reports', async () => {
    const { sendFrame } = await renderOverview({ hubMode: 'scripted' });
    await sendFrame(createValueFrame('level', 0.2, 0));
    await advanceClock(5 * SECOND_MS);

    await pressButton('Open the spirit level');

    expect(screen.getByRole(/button|tab/, { name: 'Level', selected: true })).toBeOnTheScreen();
  });
});

describe('"Check your limits"', () => {
  it('drops the row of a limit that is saved, and keeps the other', async () => {
    await renderOverview();

    await pressButton('Drawbar load limits');
    await pressButton('Save limits');

    expect(screen.queryByRole('button', { name: 'Drawbar load limits' })).toBeNull();
    expect(screen.getByRole('button', { name: 'Tyre limits' })).toBeOnTheScreen();
  });

  it('is finished for four tyres in one save', async () => {
    await renderOverview({ definition: MOTORHOME_HUB, type: 'motorhome' });

    await pressButton('Tyre limits');
    await pressButton('Save limits');

    expect(screen.getByText('Pressure OK')).toBeOnTheScreen();
    expect(screen.queryByText('Check your limits')).toBeNull();
  });
});
