import { createDrawbarFrame, createOpeningFrame } from '../../harness/frames';
import { parseReplaySteps } from '../replaySteps';
import { runReplay } from '../runReplay';

const OVERLOAD_STEP = { action: 'sendFrame', frame: createDrawbarFrame(108) };

async function replaySteps(...steps) {
  return runReplay(
    parseReplaySteps(JSON.stringify(steps.map((step) => ({ atSeconds: 0, ...step })))),
  );
}

it('starts with a connected hub that has sent nothing', async () => {
  expect(await replaySteps()).toEqual({
    connection: 'connected',
    sensors: [],
    alerts: [],
    notificationCount: 0,
  });
});

it('joins text across steps', async () => {
  const { sensors } = await replaySteps(
    { action: 'sendText', text: '{"s":"drawbar","k":' },
    { action: 'sendText', text: '"drawbar","v":78}\n' },
  );

  expect(sensors).toMatchObject([{ id: 'drawbar', value: 78 }]);
});

it('passes a malformed frame to the app, which drops it', async () => {
  expect(await replaySteps({ action: 'sendFrame', frame: { k: 7 } })).toMatchObject({
    sensors: [],
  });
});

it('lists acknowledged alerts from before a restart, oldest first', async () => {
  const { alerts } = await replaySteps(
    { action: 'sendFrame', frame: createDrawbarFrame(93) },
    { action: 'acknowledgeAlerts' },
    OVERLOAD_STEP,
    { action: 'restartApp' },
  );

  expect(alerts).toMatchObject([
    { severity: 'warning', acknowledged: true },
    { severity: 'critical', acknowledged: false },
  ]);
});

it('counts alert notifications only', async () => {
  const result = await replaySteps(
    { action: 'setGuardMode', enabled: true },
    { action: 'sendFrame', frame: createOpeningFrame('open') },
    { action: 'stopHub' },
  );

  expect(result).toMatchObject({ connection: 'disconnected', notificationCount: 1 });
});

it('applies an alert toggle', async () => {
  const result = await replaySteps(
    { action: 'setAlertToggle', type: 'drawbarHigh', enabled: false },
    OVERLOAD_STEP,
  );

  expect(result).toMatchObject({ sensors: [{ status: 'critical' }], alerts: [] });
});

it('keeps the thresholds that a step omits', async () => {
  const { sensors } = await replaySteps(
    OVERLOAD_STEP,
    { action: 'setThresholds', sensorId: 'drawbar', thresholds: { maxKg: 150 } },
    { action: 'setThresholds', sensorId: 'drawbar', thresholds: { ladenWeightKg: 1800 } },
  );

  expect(sensors).toMatchObject([{ status: 'normal' }]);
});

it('reconnects to a restarted hub, which resends nothing', async () => {
  const result = await replaySteps(
    OVERLOAD_STEP,
    { action: 'stopHub' },
    { atSeconds: 570, action: 'startHub' },
    { atSeconds: 601, action: 'advanceClock' },
  );

  expect(result).toMatchObject({ connection: 'connected', sensors: [{ isStale: true }] });
});

it.each([
  [[{ action: 'reboot' }], '[0].action'],
  [[{ action: 'sendText' }], '[0].text'],
  [[{ action: 'sendFrame' }], '[0].frame'],
  [[{ action: 'stopHub', atSeconds: -1 }], '[0].atSeconds'],
  [[{ action: 'setAlertToggle', type: 'fire', enabled: true }], '[0].type'],
  [[{ action: 'stopHub', atSeconds: 60 }, OVERLOAD_STEP], '[1].atSeconds must be at least 60'],
])('rejects the steps %j at %s', async (steps, expectedMessage) => {
  await expect(replaySteps(...steps)).rejects.toThrow(expectedMessage);
});

it('rejects a file that is not an array', () => {
  expect(() => parseReplaySteps('{}')).toThrow('expected array');
});
