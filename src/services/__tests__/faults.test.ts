import {
  advanceClock,
  createConnectedVehicle,
  sendEachMinute,
  shiftClock,
} from '../../../dev/harness/connectedVehicle';
import { createDrawbarFrame, createGasLeakFrame } from '../../../dev/harness/frames';
import { countRows, setDatabaseReadOnly } from '../../../dev/harness/phoneDatabase';
import { flushPromises } from '../../../dev/harness/testPhone';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../domain/time';

const LEAK_FRAME = createGasLeakFrame('leak');

describe('while database writes fail', () => {
  const hasStorageError = (phone) => phone.services.stores.device.getState().hasStorageError;

  async function createVehicleWithFullDisk() {
    const vehicle = await createConnectedVehicle();
    await setDatabaseReadOnly(vehicle.phone, true);
    return vehicle;
  }

  it('sounds and shows the alarm', async () => {
    const { hub, getSensor, getAlerts, getNotifications } = await createVehicleWithFullDisk();

    await sendEachMinute(hub, 2, LEAK_FRAME);

    expect(getNotifications()).toHaveLength(2);
    expect(getAlerts()).toMatchObject([{ type: 'gasLeak' }]);
    expect(getSensor('gasLeak').status).toBe('critical');
  });

  it('tells the owner and reports the error once', async () => {
    const { hub, phone } = await createVehicleWithFullDisk();

    await sendEachMinute(hub, 5, LEAK_FRAME);

    expect(hasStorageError(phone)).toBe(true);
    expect(phone.dependencies.crashReporter.reports).toMatchObject([{ context: 'storage.write' }]);
  });

  it('keeps the error when only a write to other storage succeeds', async () => {
    const { hub, phone } = await createVehicleWithFullDisk();
    await sendEachMinute(hub, 2, LEAK_FRAME);

    phone.services.settings.updateSettings({ tempUnit: 'F' });
    await flushPromises();

    expect(hasStorageError(phone)).toBe(true);
  });

  it('clears the error and stores the missed event once writes succeed', async () => {
    const { hub, phone } = await createVehicleWithFullDisk();
    hub.sendFrame(createDrawbarFrame(108));

    await setDatabaseReadOnly(phone, false);
    await sendEachMinute(hub, 1, createDrawbarFrame(108));

    expect(await countRows(phone, 'alerts')).toBe(1);
    expect(hasStorageError(phone)).toBe(false);
  });

  it('stores a sensor that first reported in that time once writes succeed', async () => {
    const { hub, phone, restartApp, getSensors } = await createVehicleWithFullDisk();
    hub.sendFrame(createDrawbarFrame(70));

    await setDatabaseReadOnly(phone, false);
    await sendEachMinute(hub, 1, createDrawbarFrame(80));
    await restartApp();

    expect(getSensors()).toMatchObject([{ id: 'drawbar', value: 80 }]);
  });
});

it('notifies before the first database write', async () => {
  const { hub, phone } = await createConnectedVehicle();
  const notify = jest.spyOn(phone.dependencies.notifier, 'notify');
  const run = jest.spyOn(phone.dependencies.database, 'run');

  hub.sendFrame(LEAK_FRAME);
  await flushPromises();

  expect(notify.mock.invocationCallOrder[0]).toBeLessThan(run.mock.invocationCallOrder[0]);
});

it('keeps notifying while a database write never settles', async () => {
  const { hub, phone, getNotifications } = await createConnectedVehicle();
  jest.spyOn(phone.dependencies.database, 'run').mockReturnValue(new Promise(() => {}));

  await sendEachMinute(hub, 3, LEAK_FRAME);

  expect(getNotifications()).toHaveLength(3);
});

describe.each([
  ['rejects', () => Promise.reject(new Error('Delivery failed'))],
  [
    'throws',
    () => {
      throw new Error('Delivery failed');
    },
  ],
])('when the notifier %s', (_failure, failDelivery) => {
  it('stores the event and reports the error', async () => {
    const { hub, phone } = await createConnectedVehicle();
    jest.spyOn(phone.dependencies.notifier, 'notify').mockImplementation(failDelivery);

    hub.sendFrame(LEAK_FRAME);

    expect(await countRows(phone, 'alerts')).toBe(1);
    expect(phone.dependencies.crashReporter.reports).toMatchObject([
      { context: 'notifier.notify' },
    ]);
  });

  it('delivers a gas alarm with the next reminder', async () => {
    const { hub, phone, getNotifications } = await createConnectedVehicle();
    jest.spyOn(phone.dependencies.notifier, 'notify').mockImplementationOnce(failDelivery);

    await sendEachMinute(hub, 2, LEAK_FRAME);

    expect(getNotifications()).toHaveLength(1);
  });
});

describe.each([-30 * DAY_MS, -HOUR_MS, HOUR_MS, 30 * DAY_MS])(
  'after the clock jumps by %d ms',
  (offsetMs) => {
    it.each([false, true])(
      'notifies once more of a lasting leak with acknowledged %s',
      async (isAcknowledged) => {
        const { hub, acknowledgeAlerts, getNotifications } = await createConnectedVehicle();
        hub.sendFrame(LEAK_FRAME);
        if (isAcknowledged) acknowledgeAlerts();
        shiftClock(offsetMs);

        hub.sendFrame(LEAK_FRAME);
        hub.sendFrame(LEAK_FRAME);

        expect(getNotifications()).toHaveLength(2);
      },
    );

    it('raises a returning overload once, also across a restart', async () => {
      const { hub, restartApp, getAlerts } = await createConnectedVehicle();
      hub.sendFrame(createDrawbarFrame(108));
      hub.sendFrame(createDrawbarFrame(70));
      shiftClock(offsetMs);

      hub.sendFrame(createDrawbarFrame(109));
      await restartApp();
      hub.sendFrame(createDrawbarFrame(110));

      expect(getAlerts()).toMatchObject([{ value: 108 }, { value: 109 }]);
    });

    it('counts earlier readings as stale and raises nothing', async () => {
      const { getSensor, getAlerts } = await createConnectedVehicle('repeating');

      shiftClock(offsetMs);
      await advanceClock(MINUTE_MS);

      expect(getSensor('gasLeak').isStale).toBe(true);
      expect(getAlerts()).toEqual([]);
    });

    it('restores the reading that arrived last', async () => {
      const { hub, restartApp, getSensor } = await createConnectedVehicle();
      hub.sendFrame(createGasLeakFrame('ok'));
      shiftClock(offsetMs);
      hub.sendFrame(LEAK_FRAME);

      await restartApp();

      expect(getSensor('gasLeak')).toMatchObject({ state: 'leak', isStale: false });
    });

    it('reconnects within 30 s', async () => {
      const { hub, getVehicle } = await createConnectedVehicle();
      shiftClock(offsetMs);
      hub.stop();
      await flushPromises();

      hub.start();
      await advanceClock(30 * SECOND_MS);

      expect(getVehicle().connection).toBe('connected');
    });
  },
);
