import { act, screen, within } from '@testing-library/react-native';

import { createDrawbarFrame, createValueFrame } from '../../../../dev/harness/frames';
import { MOTORHOME_HUB } from '../../../../dev/simulator/simulatedHubs';
import {
  advanceClock,
  openTab,
  pressButton,
  renderApp,
  renderOverview,
  setWindow,
} from '../../../__tests__/renderApp';
import { setNotificationPermission } from '../../../__tests__/setNotificationPermission';
import { DAY_MS, MINUTE_MS } from '../../../domain/time';
import { darkPalette } from '../../../theme/palettes';

async function renderAlerts() {
  const vehicle = await renderOverview({ hubMode: 'scripted' });
  await openTab('Alerts');
  return vehicle;
}

/** Opens the tab last, because FlashList's tree is in display order only until it recycles a row. */
async function renderTwoAlerts() {
  const vehicle = await renderOverview({ hubMode: 'scripted' });
  await vehicle.sendFrame(createValueFrame('freshTank', 18));
  await vehicle.sendFrame(createDrawbarFrame(108));
  await openTab('Alerts');
  return vehicle;
}

const getCardLabels = () =>
  screen
    .getAllByLabelText(/, (Warning|Critical), \d\d:\d\d/)
    .map(({ props }) => props.accessibilityLabel ?? props['aria-label']);

describe('the list', () => {
  it('is empty while only another vehicle has an alert', async () => {
    const { phone, getHub } = await renderAlerts();
    const otherHub = getHub(MOTORHOME_HUB);
    await act(() => phone.pairHub(otherHub, 'Blue Van', 'motorhome'));

    await act(async () => otherHub.sendFrame(createValueFrame('freshTank', 8)));

    expect(screen.getByText('No alerts')).toBeOnTheScreen();
  });

  it('gives the sensor, value, severity and time of each event, newest first', async () => {
    await renderTwoAlerts();

    expect(getCardLabels()).toEqual([
      'Drawbar load too heavy, 108 kg, 8 kg over the maximum, Critical, 09:00',
      'Fresh water low, 18% left, Warning, 09:00',
    ]);
  });

  it.each([
    [95, 'warningSurface'],
    [108, 'criticalSurface'],
  ])('colours the event of a %d kg load with %s', async (loadKg, expectedColor) => {
    const { sendFrame } = await renderAlerts();

    await sendFrame(createDrawbarFrame(loadKg));

    expect(screen.getByRole('button', { name: /^Drawbar load/ })).toHaveStyle({
      backgroundColor: darkPalette[expectedColor],
    });
  });

  it('puts one heading above the events of each day', async () => {
    const { sendFrame } = await renderOverview({ hubMode: 'scripted' });
    await sendFrame(createValueFrame('freshTank', 18));
    await sendFrame(createDrawbarFrame(108));
    jest.setSystemTime(Date.now() + DAY_MS);
    await advanceClock(MINUTE_MS);
    await sendFrame(createValueFrame('gasLevel', 10));

    await openTab('Alerts');

    const texts = screen.getAllByText(/^(Today|Yesterday)$| (low|heavy)$/);
    expect(texts.map(({ props }) => props.children)).toEqual([
      'Today',
      'Gas low',
      'Yesterday',
      'Drawbar load too heavy',
      'Fresh water low',
    ]);
  });

  it('keeps one heading when another event of that day arrives', async () => {
    const { sendFrame } = await renderTwoAlerts();

    await sendFrame(createValueFrame('gasLevel', 10));

    expect(screen.getAllByText('Today')).toHaveLength(1);
  });
});

describe('acknowledging', () => {
  it('applies only to the tapped event', async () => {
    await renderTwoAlerts();

    await pressButton(/^Fresh water low/);

    expect(screen.getByText('Warning · Acknowledged')).toBeOnTheScreen();
    expect(screen.getByText('Willow · 1 new')).toBeOnTheScreen();
  });

  it.each([320, 390])('applies to all events from the header at %d dp', async (width) => {
    await renderTwoAlerts();
    setWindow({ width });

    await pressButton('Acknowledge all');

    expect(screen.getAllByText(/ · Acknowledged$/)).toHaveLength(2);
    expect(screen.queryByRole('button', { name: 'Acknowledge all' })).not.toBeOnTheScreen();
  });
});

describe('the tab badge', () => {
  const queryBadge = () => within(screen.getByLabelText(/^Alerts/)).queryByText(/^\d/);

  it('counts the unacknowledged events', async () => {
    await renderTwoAlerts();

    await pressButton(/^Fresh water low/);

    expect(queryBadge()).toHaveTextContent('1');
    expect(screen.getByLabelText('Alerts, 1 new')).toBeOnTheScreen();
  });

  it('disappears once every event is acknowledged', async () => {
    await renderTwoAlerts();

    await pressButton('Acknowledge all');

    expect(queryBadge()).not.toBeOnTheScreen();
  });

  it('shows 100 events as 99+', async () => {
    const { hub } = await renderOverview({ hubMode: 'scripted' });

    await act(async () => {
      for (let dayIndex = 0; dayIndex < 100; dayIndex += 1) {
        jest.setSystemTime(Date.now() + DAY_MS);
        hub.sendFrame(createDrawbarFrame(108));
      }
    });

    expect(queryBadge()).toHaveTextContent('99+');
  });
});

describe('after a restart with two acknowledged events of one sensor', () => {
  async function restartWithHistory() {
    const { phone, sendFrame } = await renderAlerts();
    for (const loadKg of [108, 115]) {
      await sendFrame(createDrawbarFrame(loadKg));
      await pressButton('Acknowledge all');
      await sendFrame(createDrawbarFrame(70));
    }
    screen.unmount();
    await renderApp(phone);
    await pressButton(/^Willow/);
    return phone.dependencies;
  }

  async function openAlertsWithFailingQuery() {
    const dependencies = await restartWithHistory();
    await dependencies.database.execute('ALTER TABLE alerts RENAME TO unreadable_alerts');
    await openTab('Alerts');
    return dependencies;
  }

  it('lists the older event too', async () => {
    await restartWithHistory();

    await openTab('Alerts');

    expect(getCardLabels()).toEqual([
      expect.stringMatching(/115 kg.*acknowledged$/),
      expect.stringMatching(/108 kg.*acknowledged$/),
    ]);
  });

  it('shows and reports a failure to load the older event', async () => {
    const { crashReporter } = await openAlertsWithFailingQuery();

    expect(screen.getByText('Could not load older alerts')).toBeOnTheScreen();
    expect(getCardLabels()).toEqual([expect.stringContaining('115 kg')]);
    expect(crashReporter.reports).toMatchObject([{ context: 'alerts.loadHistory' }]);
  });

  it('loads the older event on a retry', async () => {
    const { database } = await openAlertsWithFailingQuery();
    await database.execute('ALTER TABLE unreadable_alerts RENAME TO alerts');

    await pressButton(/^Could not load older alerts/);

    expect(getCardLabels()).toHaveLength(2);
    expect(screen.queryByText('Could not load older alerts')).not.toBeOnTheScreen();
  });
});

describe('while notifications are off', () => {
  it('says so, and still lists a new event', async () => {
    const { phone, sendFrame } = await renderAlerts();
    await setNotificationPermission(phone, 'blocked');

    await sendFrame(createDrawbarFrame(108));

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
    expect(screen.getByText('Drawbar load too heavy')).toBeOnTheScreen();
  });

  it('removes the notice once the owner allows them at the prompt', async () => {
    const { phone } = await renderAlerts();
    await setNotificationPermission(phone, 'undetermined');

    await pressButton(/^Notifications are off/);

    expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen();
  });

  it('opens the system settings when they are blocked', async () => {
    const { phone } = await renderAlerts();
    await setNotificationPermission(phone, 'blocked');

    await pressButton(/^Notifications are off/);

    expect(phone.dependencies.deviceControls.counts.openedSettings).toBe(1);
  });
});
