import { createConnectedVehicle, shiftClock } from '../../../../dev/harness/connectedVehicle';
import {
  createDrawbarFrame,
  createOpeningFrame,
  createValueFrame,
} from '../../../../dev/harness/frames';
import { countRows } from '../../../../dev/harness/phoneDatabase';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/time';

async function listStoredLoads({ phone, getSensor }) {
  const readings = await phone.services.history.listReadingPage(getSensor('drawbar'), 100);
  return readings.map(({ value }) => value).reverse();
}

function sendLoads({ hub }, ...loadsKg) {
  for (const loadKg of loadsKg) hub.sendFrame(createDrawbarFrame(loadKg));
}

describe('the write policy', () => {
  it.each([
    [[70, 70], [70]],
    [[70, 71.9, 68.1], [70]],
    [
      [70, 72],
      [70, 72],
    ],
    [
      [70, 68],
      [70, 68],
    ],
    [
      [70, 71, 72, 73],
      [70, 72],
    ],
    [
      [90, 90.1],
      [90, 90.1],
    ],
  ])('stores the loads %j as %j', async (loadsKg, expectedLoadsKg) => {
    const vehicle = await createConnectedVehicle();

    sendLoads(vehicle, ...loadsKg);

    expect(await listStoredLoads(vehicle)).toEqual(expectedLoadsKg);
  });

  it.each([
    [2, 'a change of state', [createOpeningFrame('closed'), createOpeningFrame('open')]],
    [2, 'a move of 0.2 V', [12.7, 12.5].map((volts) => createValueFrame('battery', 80, volts))],
    [1, 'a move of 0.1 V', [12.7, 12.6].map((volts) => createValueFrame('battery', 80, volts))],
    [0, 'level frames', [createValueFrame('level', 0, 0), createValueFrame('level', 9, 9)]],
  ])('stores %d readings for %s', async (expectedCount, _change, frames) => {
    const { hub, phone } = await createConnectedVehicle();

    for (const frame of frames) hub.sendFrame(frame);

    expect(await countRows(phone, 'readings')).toBe(expectedCount);
  });

  it.each([
    [1, MINUTE_MS - 1],
    [2, MINUTE_MS],
    [2, -HOUR_MS],
  ])('stores %d readings for equal values %d ms apart', async (expectedCount, offsetMs) => {
    const vehicle = await createConnectedVehicle();
    sendLoads(vehicle, 70);
    shiftClock(offsetMs);

    sendLoads(vehicle, 70);

    expect(await listStoredLoads(vehicle)).toHaveLength(expectedCount);
  });

  describe.each([
    ['the link drops', ({ hub }) => hub.stop()],
    [
      'the app leaves the foreground',
      ({ phone }) => phone.dependencies.appLifecycle.setForeground(false),
    ],
  ])('when %s', (_cause, runAction) => {
    it('stores the latest skipped reading', async () => {
      const vehicle = await createConnectedVehicle();
      sendLoads(vehicle, 70, 70.5, 71);

      runAction(vehicle);

      expect(await listStoredLoads(vehicle)).toEqual([70, 71]);
    });

    it('stores no reading twice', async () => {
      const vehicle = await createConnectedVehicle();
      sendLoads(vehicle, 70);

      runAction(vehicle);

      expect(await listStoredLoads(vehicle)).toEqual([70]);
    });
  });
});

describe('pruning', () => {
  it.each([
    [7 * DAY_MS, [60, 70]],
    [7 * DAY_MS + 1, [70]],
    [-7 * DAY_MS, [60, 70]],
    [-7 * DAY_MS - 1, [70]],
  ])('keeps, at a launch %d ms after two readings, %j', async (offsetMs, expectedLoadsKg) => {
    const vehicle = await createConnectedVehicle();
    sendLoads(vehicle, 60, 70);
    shiftClock(offsetMs);

    await vehicle.restartApp();

    expect(await listStoredLoads(vehicle)).toEqual(expectedLoadsKg);
  });

  it.each([
    [HOUR_MS - 1, [60, 70, 80]],
    [HOUR_MS, [70, 80]],
  ])('keeps, at a frame %d ms after the last run, %j', async (delayMs, expectedLoadsKg) => {
    const vehicle = await createConnectedVehicle();
    sendLoads(vehicle, 60);
    shiftClock(7 * DAY_MS);
    sendLoads(vehicle, 70);
    shiftClock(delayMs);

    sendLoads(vehicle, 80);

    expect(await listStoredLoads(vehicle)).toEqual(expectedLoadsKg);
  });

  it('keeps alerts', async () => {
    const vehicle = await createConnectedVehicle();
    sendLoads(vehicle, 108, 70);
    vehicle.acknowledgeAlerts();
    shiftClock(365 * DAY_MS);

    await vehicle.restartApp();

    expect(vehicle.getAlerts()).toMatchObject([{ value: 108 }]);
  });
});
