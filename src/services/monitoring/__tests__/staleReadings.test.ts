import {
  advanceClock,
  createConnectedVehicle,
  sendEachMinute,
  shiftClock,
} from '../../../../dev/harness/connectedVehicle';
import { createDrawbarFrame } from '../../../../dev/harness/frames';
import { DAY_MS, MINUTE_MS } from '../../../domain/time';

it('keeps the last value and its time when the hub has stopped for 11 minutes', async () => {
  const { hub, getVehicle, getSensor } = await createConnectedVehicle('repeating');
  const lastSeen = Date.now();

  hub.stop();
  await advanceClock(11 * MINUTE_MS);

  expect(getSensor('drawbar')).toMatchObject({ value: 78, isStale: true, lastSeen });
  expect(getVehicle()).toMatchObject({ connection: 'disconnected', lastSeen });
});

it.each([
  [10 * MINUTE_MS, false],
  [10 * MINUTE_MS + 1, true],
])('has, on return from %d ms of suspension, isStale %s', async (durationMs, isExpected) => {
  const { phone, getSensor } = await createConnectedVehicle('repeating');
  phone.dependencies.appLifecycle.setForeground(false);
  shiftClock(durationMs);

  phone.dependencies.appLifecycle.setForeground(true);

  expect(getSensor('drawbar').isStale).toBe(isExpected);
});

it('lets each sensor go stale on its own', async () => {
  const { hub, getSensor } = await createConnectedVehicle('repeating');

  await sendEachMinute(hub, 11, createDrawbarFrame(78));

  expect(getSensor('gasLeak').isStale).toBe(true);
  expect(getSensor('drawbar').isStale).toBe(false);
});

it('refreshes a stale sensor with a frame of the same value', async () => {
  const { hub, getVehicle, getSensor } = await createConnectedVehicle('repeating');
  await advanceClock(11 * MINUTE_MS);

  hub.repeatFrames();

  expect(getSensor('drawbar')).toMatchObject({ isStale: false, lastSeen: 'recent' });
  expect(getVehicle().lastSeen).toBe('recent');
});

it('shows the last values after months in storage and a pruning launch', async () => {
  const { hub, restartApp, getVehicle, getSensor } = await createConnectedVehicle('repeating');
  const lastSeen = Date.now();
  hub.stop();
  shiftClock(120 * DAY_MS);
  await restartApp();

  await restartApp();

  expect(getSensor('battery')).toMatchObject({ value: 86, value2: 12.7, isStale: true, lastSeen });
  expect(getVehicle().lastSeen).toBe(lastSeen);
});
