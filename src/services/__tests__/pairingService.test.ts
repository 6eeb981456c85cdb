import { advanceClock, createConnectedVehicle } from '../../../dev/harness/connectedVehicle';
import { fakeClock } from '../../../dev/harness/fakeClock';
import { countRows, setDatabaseReadOnly } from '../../../dev/harness/phoneDatabase';
import { createTestPhone } from '../../../dev/harness/testPhone';
import { createSimulatedHub } from '../../../dev/simulator/simulatedHub';
import { CARAVAN_HUB } from '../../../dev/simulator/simulatedHubs';
import { MINUTE_MS, SECOND_MS } from '../../domain/time';

const NEW_VEHICLE = { hubId: CARAVAN_HUB.id, nickname: 'Blue Van', type: 'motorhome' };
const WRONG_CODE = '000000';

const listVehicles = (phone) => phone.services.stores.vehicles.getState().vehicles;

function listStoredCodes(phone) {
  return [...phone.dependencies.secureStorage.items.values()].filter((value) =>
    /^\d{6}$/.test(value),
  );
}

async function setUpPairing() {
  fakeClock.reset();
  const hub = createSimulatedHub(CARAVAN_HUB, 'repeating');
  const phone = await createTestPhone([hub]);
  await phone.signIn();
  const controller = new AbortController();
  const submitCode = (code = CARAVAN_HUB.pairingCode) =>
    phone.services.pairing.pairVehicle(NEW_VEHICLE, code, controller.signal);
  return { hub, phone, controller, submitCode };
}

it('adds a connected vehicle and keeps its code in secure storage', async () => {
  const { phone, submitCode } = await setUpPairing();

  const { vehicleId } = await submitCode();

  expect(listVehicles(phone)).toMatchObject([
    { ...NEW_VEHICLE, id: vehicleId, connection: 'connected', guardMode: false },
  ]);
  expect(listStoredCodes(phone)).toEqual(['123456']);
});

it('refuses two wrong codes and locks on the third', async () => {
  const { phone, submitCode } = await setUpPairing();

  const outcomes = [
    await submitCode(WRONG_CODE),
    await submitCode(WRONG_CODE),
    await submitCode(WRONG_CODE),
  ];

  expect(outcomes).toEqual([
    { result: 'refused', remainingAttemptCount: 2 },
    { result: 'refused', remainingAttemptCount: 1 },
    { result: 'locked', retryAfterSeconds: 300 },
  ]);
  expect(listVehicles(phone)).toEqual([]);
});

it.each([
  ['locked', 5 * MINUTE_MS - 1],
  ['paired', 5 * MINUTE_MS],
])('answers %s to the correct code %d ms after the lock', async (result, delayMs) => {
  const { submitCode } = await setUpPairing();
  for (let attempt = 0; attempt < 3; attempt += 1) await submitCode(WRONG_CODE);

  await advanceClock(delayMs);

  expect(await submitCode()).toMatchObject({ result });
});

it('does not report a transport error as a refusal', async () => {
  const { hub, submitCode } = await setUpPairing();

  hub.stop();

  expect(await submitCode(WRONG_CODE)).toEqual({ result: 'linkLost' });
});

it.each([
  ['the link drops', ({ hub }) => hub.stop()],
  [
    'Bluetooth turns off',
    ({ phone }) => phone.dependencies.hubTransport.radio.setState({ power: 'off' }),
  ],
  ['the owner cancels', ({ controller }) => controller.abort()],
  ['the session ends', ({ phone }) => phone.services.session.endSession('expired')],
])('stores nothing when %s during the connect', async (_cause, interruptPairing) => {
  const pairing = await setUpPairing();
  const { hub, phone } = pairing;
  phone.dependencies.hubTransport.radio.setState({ connectDelayMs: SECOND_MS });
  const outcome = pairing.submitCode();

  interruptPairing(pairing);
  await advanceClock(SECOND_MS);

  expect(await outcome).toEqual({ result: 'linkLost' });
  expect(await countRows(phone, 'vehicles')).toBe(0);
  expect(listStoredCodes(phone)).toEqual([]);
  expect(hub.getListenerCount()).toBe(0);
});

it.each([
  ['the code', 'secureStorage', 'setItem'],
  ['the vehicle', 'database', 'run'],
])(
  'pairs, and reconnects later, when the link drops while %s is saved',
  async (_step, name, method) => {
    const { hub, phone, submitCode } = await setUpPairing();
    const write = phone.dependencies[name][method];
    jest.spyOn(phone.dependencies[name], method).mockImplementationOnce((...parameters) => {
      hub.stop();
      return write(...parameters);
    });
    await submitCode();
    expect(listVehicles(phone)).toMatchObject([{ connection: 'disconnected' }]);

    hub.start();
    await advanceClock(30 * SECOND_MS);

    expect(listVehicles(phone)).toMatchObject([{ connection: 'connected' }]);
  },
);

it.each([
  ['the vehicle', (phone) => setDatabaseReadOnly(phone, true)],
  [
    'the code',
    (phone) =>
      jest
        .spyOn(phone.dependencies.secureStorage, 'setItem')
        .mockRejectedValue(new Error('Keychain locked')),
  ],
])('stores nothing when %s cannot be saved', async (_step, breakStorage) => {
  const { phone, submitCode } = await setUpPairing();
  await breakStorage(phone);

  const outcome = await submitCode();

  expect(outcome).toEqual({ result: 'saveFailed' });
  expect(await countRows(phone, 'vehicles')).toBe(0);
  expect(listStoredCodes(phone)).toEqual([]);
});

it('starts no monitoring when the session ends while the vehicle is saved', async () => {
  const { hub, phone, submitCode } = await setUpPairing();
  const { run } = phone.dependencies.database;
  jest.spyOn(phone.dependencies.database, 'run').mockImplementationOnce((sql, parameters) => {
    phone.services.session.endSession('expired');
    return run(sql, parameters);
  });

  await submitCode();

  expect(listVehicles(phone)).toEqual([]);
  expect(hub.getListenerCount()).toBe(0);
});

it('adds one vehicle when the same hub is submitted twice', async () => {
  const { hub, phone, submitCode } = await setUpPairing();

  await Promise.all([submitCode(), submitCode()]);

  expect(await countRows(phone, 'vehicles')).toBe(1);
  expect(listStoredCodes(phone)).toHaveLength(1);
  expect(hub.getListenerCount()).toBe(1);
});

describe('renewing a refused code', () => {
  async function setUpRenewal() {
    const vehicle = await createConnectedVehicle();
    vehicle.hub.store.setState({ pairingCode: '654321' });
    await vehicle.restartApp();
    const submitCode = (code) =>
      vehicle.phone.services.pairing.renewPairingCode(
        vehicle.getVehicle(),
        code,
        new AbortController().signal,
      );
    return { ...vehicle, submitCode };
  }

  it('connects and replaces the stored code', async () => {
    const { phone, getVehicle, submitCode } = await setUpRenewal();

    await submitCode('654321');

    expect(getVehicle()).toMatchObject({ connection: 'connected', isCodeRequired: false });
    expect(listStoredCodes(phone)).toEqual(['654321']);
  });

  it('resumes automatic reconnection', async () => {
    const { hub, getVehicle, submitCode } = await setUpRenewal();
    await submitCode('654321');
    hub.stop();

    hub.start();
    await advanceClock(30 * SECOND_MS);

    expect(getVehicle().connection).toBe('connected');
  });

  it('still requires a code after a wrong one', async () => {
    const { getVehicle, submitCode } = await setUpRenewal();

    const outcome = await submitCode(WRONG_CODE);

    expect(outcome.result).toBe('refused');
    expect(getVehicle().isCodeRequired).toBe(true);
  });

  it('stores no code for a vehicle that is removed during the connect', async () => {
    const { phone, vehicleId, submitCode } = await setUpRenewal();
    phone.dependencies.hubTransport.radio.setState({ connectDelayMs: SECOND_MS });
    const outcome = submitCode('654321');

    await phone.services.vehicles.removeVehicle(vehicleId);
    await advanceClock(SECOND_MS);

    expect(await outcome).toEqual({ result: 'linkLost' });
    expect(listStoredCodes(phone)).toEqual([]);
  });
});
