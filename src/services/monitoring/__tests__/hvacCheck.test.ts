import {
  advanceClock,
  createConnectedVehicle,
  sendEachMinute,
  shiftClock,
} from '../../../../dev/harness/connectedVehicle';
import { createHvacFrame, createValueFrame } from '../../../../dev/harness/frames';
import { HOUR_MS, MINUTE_MS } from '../../../domain/time';

const createInteriorFrame = (celsius) => createValueFrame('interiorTemp', celsius);

const HEATER_FRAME = createHvacFrame('heater', 'on', 22);
const COLD_FRAME = createInteriorFrame(15);

/** Returns a vehicle whose hub has sent the same frames for `minuteCount` minutes. */
async function runDevice(minuteCount, deviceFrame = HEATER_FRAME, interiorFrame = COLD_FRAME) {
  const vehicle = await createConnectedVehicle();
  await sendEachMinute(vehicle.hub, minuteCount + 1, deviceFrame, interiorFrame);
  return { ...vehicle, hasWarning: () => vehicle.getSensor('interiorTemp').isHvacIneffective };
}

it('turns the interior amber after 30 minutes without progress, and raises no event', async () => {
  const { getSensor, getAlerts } = await runDevice(30);

  expect(getSensor('interiorTemp')).toMatchObject({ status: 'warning', isHvacIneffective: true });
  expect(getAlerts()).toEqual([]);
});

it('does not warn after 29 minutes', async () => {
  const { getSensor } = await runDevice(29);

  expect(getSensor('interiorTemp')).toMatchObject({ status: 'normal', isHvacIneffective: false });
});

it.each([
  ['heater', 15.9, 16.3, true],
  ['heater', 15.9, 16.4, false],
  ['heater', 15, 14, true],
  ['heater', 20.9, 20.9, true],
  ['heater', 21, 21, false],
  ['heater', 26, 26, false],
  ['ac', 30, 29.6, true],
  ['ac', 30, 29.5, false],
  ['ac', 30, 31, true],
  ['ac', 23.1, 23.1, true],
  ['ac', 23, 23, false],
  ['ac', 18, 18, false],
  ['roof', 18, 18, true],
  ['roof', 26, 26, true],
])(
  'judges %s from %d to %d °C with a target of 22 °C as ineffective: %s',
  async (position, startCelsius, endCelsius, isExpected) => {
    const deviceFrame = createHvacFrame(position, 'on', 22);
    const { hub, hasWarning } = await runDevice(29, deviceFrame, createInteriorFrame(startCelsius));

    await sendEachMinute(hub, 1, deviceFrame, createInteriorFrame(endCelsius));

    expect(hasWarning()).toBe(isExpected);
  },
);

it.each([
  [30, false],
  [31, true],
])(
  'judges %d equal readings after an initial rise as ineffective: %s',
  async (minuteCount, isExpected) => {
    const { hub, hasWarning } = await runDevice(10);

    await sendEachMinute(hub, minuteCount, HEATER_FRAME, createInteriorFrame(18));

    expect(hasWarning()).toBe(isExpected);
  },
);

it.each([
  ['the heater turns off', createHvacFrame('heater', 'off', 22)],
  ['the target changes', createHvacFrame('heater', 'on', 23)],
  ['the temperature rises', createInteriorFrame(15.5)],
])('clears the warning as soon as %s', async (_cause, frame) => {
  const { hub, hasWarning } = await runDevice(30);

  hub.sendFrame(frame);

  expect(hasWarning()).toBe(false);
});

it.each([
  ['heater', COLD_FRAME],
  ['interior sensor', HEATER_FRAME],
])('does not warn when the %s went stale in the last 30 minutes', async (_sensor, otherFrame) => {
  const { hub, hasWarning } = await runDevice(5);
  await sendEachMinute(hub, 11, otherFrame);

  await sendEachMinute(hub, 30, HEATER_FRAME, COLD_FRAME);

  expect(hasWarning()).toBe(false);
});

it('clears the warning when the readings go stale', async () => {
  const { hasWarning } = await runDevice(30);

  await advanceClock(11 * MINUTE_MS);

  expect(hasWarning()).toBe(false);
});

it.each([
  [19.9, true],
  [20, false],
])(
  'judges %d °C against the default target of 21 °C as ineffective: %s',
  async (celsius, isExpected) => {
    const { hasWarning } = await runDevice(
      30,
      createHvacFrame('heater', 'on'),
      createInteriorFrame(celsius),
    );

    expect(hasWarning()).toBe(isExpected);
  },
);

it.each([
  [undefined, false],
  [22, true],
])(
  "judges the owner's target, when the frame's is %s, as ineffective: %s",
  async (frameTarget, isExpected) => {
    const deviceFrame = createHvacFrame('heater', 'on', frameTarget);
    const { hub, setThresholds, hasWarning } = await runDevice(0, deviceFrame);
    await setThresholds('hvac-heater', { targetCelsius: 15 });

    await sendEachMinute(hub, 30, deviceFrame, COLD_FRAME);

    expect(hasWarning()).toBe(isExpected);
  },
);

it('counts the minutes before a restart', async () => {
  const { hub, restartApp, hasWarning } = await runDevice(20);
  await restartApp();

  await sendEachMinute(hub, 10, HEATER_FRAME, COLD_FRAME);

  expect(hasWarning()).toBe(true);
});

it.each([HOUR_MS, -HOUR_MS])('does not warn because the clock jumps by %d ms', async (offsetMs) => {
  const { hub, hasWarning } = await runDevice(5);

  shiftClock(offsetMs);
  await sendEachMinute(hub, 1, HEATER_FRAME, COLD_FRAME);

  expect(hasWarning()).toBe(false);
});
