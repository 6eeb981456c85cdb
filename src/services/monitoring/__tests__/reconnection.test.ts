import {
  advanceClock,
  createConnectedVehicle,
  shiftClock,
} from '../../../../dev/harness/connectedVehicle';
import { createGasLeakFrame } from '../../../../dev/harness/frames';
import { flushPromises } from '../../../../dev/harness/testPhone';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../domain/time';
import { getPairingCodeKey } from '../../pairingCodeKey';

/** Returns a vehicle whose link has dropped and whose immediate attempt has failed. */
async function createDisconnectedVehicle() {
  const vehicle = await createConnectedVehicle('repeating');
  await advanceClock(MINUTE_MS);
  vehicle.hub.stop();
  await flushPromises();
  const { appLifecycle, hubTransport } = vehicle.phone.dependencies;
  return {
    ...vehicle,
    appLifecycle,
    radio: hubTransport.radio,
    connect: jest.spyOn(hubTransport, 'connect'),
  };
}

function lockHub(hub) {
  for (const wrongCode of ['000001', '000002', '000003']) hub.authenticate(wrongCode);
}

it('stays disconnected and retries every 30 s while the hub is out of range', async () => {
  const { connect, getVehicle } = await createDisconnectedVehicle();

  await advanceClock(5 * MINUTE_MS);

  expect(connect).toHaveBeenCalledTimes(10);
  expect(getVehicle().connection).toBe('disconnected');
});

it.each([
  ['disconnected', 30 * SECOND_MS - 1],
  ['connected', 30 * SECOND_MS],
])('is %s %d ms after a failed attempt', async (expectedConnection, delayMs) => {
  const { hub, getVehicle } = await createDisconnectedVehicle();

  hub.start();
  await advanceClock(delayMs);

  expect(getVehicle().connection).toBe(expectedConnection);
});

it('is connecting during the first attempt after launch', async () => {
  const { radio, restartApp, getVehicle } = await createDisconnectedVehicle();
  radio.setState({ connectDelayMs: SECOND_MS });

  await restartApp();

  expect(getVehicle().connection).toBe('connecting');
});

it('attempts at once on returning to the foreground', async () => {
  const { appLifecycle, connect } = await createDisconnectedVehicle();
  appLifecycle.setForeground(false);
  await flushPromises();

  appLifecycle.setForeground(true);
  await flushPromises();

  const attempts = connect.mock.calls.map(([, { mode, signal }]) => [mode, signal.aborted]);
  expect(attempts).toEqual([
    ['pending', true],
    ['timed', false],
  ]);
});

it('reconnects in the background without a timer, and reports a leak', async () => {
  const { hub, appLifecycle, getNotifications } = await createDisconnectedVehicle();
  appLifecycle.setForeground(false);
  await flushPromises();
  shiftClock(HOUR_MS);
  hub.sendFrame(createGasLeakFrame('leak'));

  hub.start();
  await flushPromises();

  expect(getNotifications()).toMatchObject([{ title: 'Willow: Gas leak detected' }]);
});

it('starts a pending connect without a timer when the link drops in the background', async () => {
  const { hub, phone, getVehicle } = await createConnectedVehicle();
  phone.dependencies.appLifecycle.setForeground(false);
  shiftClock(HOUR_MS);
  hub.stop();
  await flushPromises();

  hub.start();
  await flushPromises();

  expect(getVehicle().connection).toBe('connected');
});

it('holds one link when the app switches state during an attempt', async () => {
  const { hub, appLifecycle, radio } = await createDisconnectedVehicle();
  radio.setState({ connectDelayMs: SECOND_MS });
  hub.start();

  for (const isForeground of [false, true, false, true]) {
    appLifecycle.setForeground(isForeground);
    await flushPromises();
  }
  await advanceClock(MINUTE_MS);

  expect(hub.getListenerCount()).toBe(1);
});

it('makes no attempt while it is connected', async () => {
  const { phone } = await createConnectedVehicle();
  const connect = jest.spyOn(phone.dependencies.hubTransport, 'connect');

  phone.dependencies.appLifecycle.setForeground(false);
  phone.dependencies.appLifecycle.setForeground(true);
  await advanceClock(MINUTE_MS);

  expect(connect).not.toHaveBeenCalled();
});

describe('Bluetooth', () => {
  it.each([
    ['off', { power: 'off' }],
    ['unauthorized', { permission: 'blocked' }],
  ])('disconnects and makes no attempt while it is %s', async (bluetoothState, radioState) => {
    const { phone, getVehicle } = await createConnectedVehicle();
    const connect = jest.spyOn(phone.dependencies.hubTransport, 'connect');

    phone.dependencies.hubTransport.radio.setState(radioState);
    await advanceClock(2 * MINUTE_MS);

    expect(phone.services.stores.device.getState()).toMatchObject({ bluetoothState });
    expect(getVehicle().connection).toBe('disconnected');
    expect(connect).not.toHaveBeenCalled();
  });

  it('reconnects at once when it is turned on', async () => {
    const { phone, getVehicle } = await createConnectedVehicle();
    phone.dependencies.hubTransport.radio.setState({ power: 'off' });
    await advanceClock(MINUTE_MS);

    phone.dependencies.hubTransport.radio.setState({ power: 'on' });
    await flushPromises();

    expect(getVehicle().connection).toBe('connected');
  });
});

describe('the stored code', () => {
  it('is tried only once when the hub refuses it', async () => {
    const { hub, appLifecycle, connect, getVehicle } = await createDisconnectedVehicle();
    hub.store.setState({ isRunning: true, pairingCode: '654321' });

    await advanceClock(5 * MINUTE_MS);
    appLifecycle.setForeground(false);
    await flushPromises();

    expect(connect).toHaveBeenCalledTimes(1);
    expect(getVehicle()).toMatchObject({ connection: 'disconnected', isCodeRequired: true });
  });

  it('is requested when it is missing', async () => {
    const { phone, vehicleId, restartApp, getVehicle } = await createConnectedVehicle();
    phone.dependencies.secureStorage.items.delete(getPairingCodeKey(vehicleId));

    await restartApp();

    expect(getVehicle()).toMatchObject({ connection: 'disconnected', isCodeRequired: true });
  });

  it('is read again after secure storage fails', async () => {
    const { hub, phone, getVehicle } = await createDisconnectedVehicle();
    jest
      .spyOn(phone.dependencies.secureStorage, 'getItem')
      .mockRejectedValueOnce(new Error('Keychain locked'));

    hub.start();
    await advanceClock(MINUTE_MS);

    expect(getVehicle()).toMatchObject({ connection: 'connected', isCodeRequired: false });
    expect(phone.dependencies.crashReporter.reports).toMatchObject([
      { context: 'pairingCode.read' },
    ]);
  });
});

describe('a locked hub', () => {
  it('is tried again with the same code once its lock has ended', async () => {
    const { hub, connect, getVehicle } = await createDisconnectedVehicle();
    lockHub(hub);

    hub.start();
    await advanceClock(5 * MINUTE_MS);

    expect(connect).toHaveBeenCalledTimes(2);
    expect(getVehicle()).toMatchObject({ connection: 'connected', isCodeRequired: false });
  });

  it('is not tried again early when a long pending connect finds it', async () => {
    const { hub, appLifecycle, connect } = await createDisconnectedVehicle();
    appLifecycle.setForeground(false);
    await flushPromises();
    shiftClock(HOUR_MS);
    lockHub(hub);

    hub.start();
    await advanceClock(4 * MINUTE_MS);

    expect(connect).toHaveBeenCalledTimes(1);
  });
});
