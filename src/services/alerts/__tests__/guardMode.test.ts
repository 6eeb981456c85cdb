import {
  advanceClock,
  createConnectedVehicle,
  sendEachMinute,
  shiftClock,
} from '../../../../dev/harness/connectedVehicle';
import { createOpeningFrame } from '../../../../dev/harness/frames';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../../domain/time';

const OPEN_FRAME = createOpeningFrame('open');
const CLOSED_FRAME = createOpeningFrame('closed');

async function createGuardedVehicle() {
  const vehicle = await createConnectedVehicle('repeating');
  vehicle.setGuardMode(true);
  return vehicle;
}

async function reconnectHub(hub) {
  hub.start();
  await advanceClock(30 * SECOND_MS);
}

it('raises a critical alert when a guarded door opens', async () => {
  const { hub, getSensor, getAlerts, getNotifications } = await createGuardedVehicle();

  hub.sendFrame(OPEN_FRAME);

  expect(getSensor('door-entry').status).toBe('critical');
  expect(getAlerts()).toMatchObject([{ type: 'openingWhileGuarded', severity: 'critical' }]);
  expect(getNotifications()).toMatchObject([{ title: 'Willow: Entry door opened' }]);
});

it('shows an unguarded open door as normal and raises nothing', async () => {
  const { hub, getSensor, getAlerts } = await createConnectedVehicle('repeating');

  hub.sendFrame(OPEN_FRAME);

  expect(getSensor('door-entry')).toMatchObject({ state: 'open', status: 'normal' });
  expect(getAlerts()).toEqual([]);
});

it.each([MINUTE_MS, 16 * MINUTE_MS, 2 * DAY_MS])(
  'raises no second event for a door that is still open after %d ms',
  async (durationMs) => {
    const { hub, getNotifications } = await createGuardedVehicle();
    hub.sendFrame(OPEN_FRAME);
    shiftClock(durationMs);

    hub.sendFrame(OPEN_FRAME);

    expect(getNotifications()).toHaveLength(1);
  },
);

it('raises an event for the next open episode once the first is acknowledged', async () => {
  const { hub, acknowledgeAlerts, getAlerts } = await createGuardedVehicle();
  hub.sendFrame(OPEN_FRAME);
  acknowledgeAlerts();
  hub.sendFrame(CLOSED_FRAME);

  hub.sendFrame(OPEN_FRAME);

  expect(getAlerts()).toHaveLength(2);
});

it.each([
  [14, 1],
  [15, 2],
])(
  'has, %d minutes after an unacknowledged event, %d events for a reopened door',
  async (minuteCount, expectedCount) => {
    const { hub, getAlerts } = await createGuardedVehicle();
    hub.sendFrame(OPEN_FRAME);
    hub.sendFrame(CLOSED_FRAME);

    await sendEachMinute(hub, minuteCount, OPEN_FRAME);

    expect(getAlerts()).toHaveLength(expectedCount);
  },
);

it('raises one event for each opening, also on its first frame', async () => {
  const { hub, getAlerts } = await createGuardedVehicle();

  hub.sendFrame(OPEN_FRAME);
  hub.sendFrame(createOpeningFrame('open', 'skylight'));

  expect(getAlerts()).toMatchObject([{ sensorId: 'door-entry' }, { sensorId: 'skylight' }]);
});

it('keeps guard mode on across a restart', async () => {
  const { hub, restartApp, getAlerts } = await createGuardedVehicle();
  await restartApp();

  hub.sendFrame(OPEN_FRAME);

  expect(getAlerts()).toHaveLength(1);
});

it('shows an open door as normal as soon as guard mode is turned off', async () => {
  const { hub, setGuardMode, getSensor } = await createGuardedVehicle();
  hub.sendFrame(OPEN_FRAME);

  setGuardMode(false);

  expect(getSensor('door-entry').status).toBe('normal');
});

describe('with a door that is open before guard mode', () => {
  async function createOpenVehicle() {
    const vehicle = await createConnectedVehicle('repeating');
    vehicle.hub.sendFrame(OPEN_FRAME);
    return vehicle;
  }

  it('returns that door when guard mode is turned on', async () => {
    const { phone, vehicleId } = await createOpenVehicle();

    const openSensors = phone.services.vehicles.setGuardMode(vehicleId, true);

    expect(openSensors).toMatchObject([{ id: 'door-entry' }]);
  });

  it('raises nothing while it stays open, also after a restart', async () => {
    const { hub, setGuardMode, restartApp, getAlerts } = await createOpenVehicle();
    setGuardMode(true);

    hub.repeatFrames();
    await restartApp();

    expect(getAlerts()).toEqual([]);
  });

  it('alerts when it closes and opens again', async () => {
    const { hub, setGuardMode, getAlerts } = await createOpenVehicle();
    setGuardMode(true);

    hub.sendFrame(CLOSED_FRAME);
    hub.sendFrame(OPEN_FRAME);

    expect(getAlerts()).toHaveLength(1);
  });

  it('alerts on reconnect if guard mode was turned on without a link', async () => {
    const { hub, setGuardMode, getAlerts } = await createOpenVehicle();
    hub.stop();
    setGuardMode(true);

    await reconnectHub(hub);

    expect(getAlerts()).toHaveLength(1);
  });
});

describe('when the link drops', () => {
  it('alerts on reconnect for a door that was opened out of range', async () => {
    const { hub, getAlerts } = await createGuardedVehicle();
    hub.stop();
    hub.sendFrame(OPEN_FRAME);

    await reconnectHub(hub);

    expect(getAlerts()).toMatchObject([{ sensorId: 'door-entry' }]);
  });

  it('posts one silent notification and no event', async () => {
    const { hub, phone, getAlerts } = await createGuardedVehicle();

    hub.stop();
    await advanceClock(2 * MINUTE_MS);

    expect(phone.dependencies.notifier.store.getState().notifications).toMatchObject([
      { title: 'Willow is not being guarded', isSilent: true },
    ]);
    expect(getAlerts()).toEqual([]);
  });

  it('withdraws that notification on reconnect', async () => {
    const { hub, phone } = await createGuardedVehicle();
    hub.stop();

    await reconnectHub(hub);

    const { notifications, dismissedIds } = phone.dependencies.notifier.store.getState();
    expect(dismissedIds).toEqual([notifications[0].id]);
  });

  it('withdraws that notification when guard mode is turned off', async () => {
    const { hub, phone, setGuardMode } = await createGuardedVehicle();
    hub.stop();

    setGuardMode(false);

    const { notifications, dismissedIds } = phone.dependencies.notifier.store.getState();
    expect(dismissedIds).toEqual([notifications[0].id]);
  });

  it('posts nothing with guard mode off', async () => {
    const { hub, phone } = await createConnectedVehicle('repeating');

    hub.stop();

    expect(phone.dependencies.notifier.store.getState().notifications).toEqual([]);
  });
});
