import {
  createConnectedVehicle,
  sendEachMinute,
  shiftClock,
} from '../../../../dev/harness/connectedVehicle';
import { createGasLeakFrame } from '../../../../dev/harness/frames';
import { HOUR_MS, MINUTE_MS } from '../../../domain/time';

const LEAK_FRAME = createGasLeakFrame('leak');
const OK_FRAME = createGasLeakFrame('ok');

it('raises a critical alert whose notification says what to do', async () => {
  const { hub, getAlerts, getNotifications } = await createConnectedVehicle();

  hub.sendFrame(LEAK_FRAME);

  expect(getAlerts()).toMatchObject([{ type: 'gasLeak', severity: 'critical' }]);
  expect(getNotifications()).toMatchObject([
    { title: 'Willow: Gas leak detected', body: expect.stringContaining('Get everyone out') },
  ]);
});

it('notifies in the background while no timer or promise runs', async () => {
  const { hub, phone, getNotifications } = await createConnectedVehicle('repeating');
  phone.dependencies.appLifecycle.setForeground(false);
  shiftClock(8 * HOUR_MS);

  hub.sendFrame(LEAK_FRAME);

  expect(getNotifications()).toMatchObject([{ severity: 'critical', isSilent: false }]);
});

it('raises nothing for a healthy vehicle', async () => {
  const { hub, getAlerts } = await createConnectedVehicle('repeating');

  await sendEachMinute(hub, 40, ...hub.definition.frames);

  expect(getAlerts()).toEqual([]);
});

it.each([
  [MINUTE_MS - 1, 1],
  [MINUTE_MS, 2],
])(
  'has, for a leak frame %d ms after the first, notified %d times',
  async (delayMs, expectedCount) => {
    const { hub, getAlerts, getNotifications } = await createConnectedVehicle();
    hub.sendFrame(LEAK_FRAME);
    shiftClock(delayMs);

    hub.sendFrame(LEAK_FRAME);

    expect(getNotifications()).toHaveLength(expectedCount);
    expect(getAlerts()).toHaveLength(1);
  },
);

it('sounds every minute and raises an event every 15 minutes until acknowledged', async () => {
  const { hub, getAlerts, getNotifications } = await createConnectedVehicle();

  await sendEachMinute(hub, 31, LEAK_FRAME, LEAK_FRAME);

  expect(getNotifications().filter(({ isSilent }) => !isSilent)).toHaveLength(31);
  expect(getAlerts()).toHaveLength(3);
});

it.each([
  [14, 1],
  [15, 2],
])(
  'has, %d minutes into an acknowledged leak, notified %d times',
  async (minuteCount, expectedCount) => {
    const { hub, acknowledgeAlerts, getAlerts, getNotifications } = await createConnectedVehicle();
    hub.sendFrame(LEAK_FRAME);
    acknowledgeAlerts();

    await sendEachMinute(hub, minuteCount, LEAK_FRAME);

    expect(getNotifications()).toHaveLength(expectedCount);
    expect(getAlerts()).toHaveLength(expectedCount);
  },
);

it('stops reminding once the sensor reports ok', async () => {
  const { hub, getNotifications } = await createConnectedVehicle();
  hub.sendFrame(LEAK_FRAME);

  await sendEachMinute(hub, 16, OK_FRAME);

  expect(getNotifications()).toHaveLength(1);
});

it('raises a new event at once when an acknowledged leak clears and returns', async () => {
  const { hub, acknowledgeAlerts, getAlerts } = await createConnectedVehicle();
  hub.sendFrame(LEAK_FRAME);
  acknowledgeAlerts();
  hub.sendFrame(OK_FRAME);

  hub.sendFrame(LEAK_FRAME);

  expect(getAlerts()).toMatchObject([{ acknowledged: true }, { acknowledged: false }]);
});

it('notifies when an unacknowledged leak returns within 15 minutes', async () => {
  const { hub, getAlerts, getNotifications } = await createConnectedVehicle();
  hub.sendFrame(LEAK_FRAME);
  await sendEachMinute(hub, 5, OK_FRAME);

  hub.sendFrame(LEAK_FRAME);

  expect(getNotifications()).toHaveLength(2);
  expect(getAlerts()).toHaveLength(1);
});

it('keeps reminding after a restart', async () => {
  const { hub, restartApp, getAlerts, getNotifications } = await createConnectedVehicle();
  hub.sendFrame(LEAK_FRAME);
  await restartApp();

  await sendEachMinute(hub, 1, LEAK_FRAME);

  expect(getNotifications()).toHaveLength(2);
  expect(getAlerts()).toHaveLength(1);
});

it('alerts although its toggle is stored as off', async () => {
  const { hub, phone, getNotifications } = await createConnectedVehicle();
  phone.services.settings.setAlertToggle('gasLeak', false);

  hub.sendFrame(LEAK_FRAME);

  expect(getNotifications()).toHaveLength(1);
});

it('alerts although the sensor is stored as disabled', async () => {
  const { hub, phone, getSensor, getNotifications } = await createConnectedVehicle('repeating');
  await phone.services.sensors.saveSettings(getSensor('gasLeak'), {
    thresholds: {},
    enabled: false,
  });

  hub.sendFrame(LEAK_FRAME);

  expect(getNotifications()).toHaveLength(1);
});

it('notifies while the sound is muted', async () => {
  const { hub, phone, getNotifications } = await createConnectedVehicle();
  phone.services.settings.updateSettings({ isSoundMuted: true });

  hub.sendFrame(LEAK_FRAME);

  expect(getNotifications()).toHaveLength(1);
});

it('alerts for a second detector while the first one is acknowledged', async () => {
  const { hub, acknowledgeAlerts, getAlerts } = await createConnectedVehicle();
  hub.sendFrame(LEAK_FRAME);
  acknowledgeAlerts();

  hub.sendFrame({ ...LEAK_FRAME, s: 'gasLeak-locker' });

  expect(getAlerts()).toMatchObject([{ sensorId: 'gasLeak' }, { sensorId: 'gasLeak-locker' }]);
});

it('keeps a stored leak critical after a restart, without a false alarm', async () => {
  const { hub, restartApp, getSensor, getNotifications } = await createConnectedVehicle();
  hub.sendFrame(LEAK_FRAME);
  shiftClock(HOUR_MS);

  await restartApp();

  expect(getSensor('gasLeak')).toMatchObject({ state: 'leak', status: 'critical', isStale: true });
  expect(getNotifications()).toHaveLength(1);
});
