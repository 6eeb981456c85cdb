import { createConnectedVehicle } from '../../../dev/harness/connectedVehicle';
import { createDrawbarFrame, createGasLeakFrame } from '../../../dev/harness/frames';
import { flushPromises } from '../../../dev/harness/testPhone';

const getSessionState = (phone) => phone.services.stores.session.getState();

it('resumes the session and its monitoring at launch, offline', async () => {
  const { phone, getVehicle } = await createConnectedVehicle();

  await phone.restartApp();

  expect(getSessionState(phone)).toMatchObject({
    launchStatus: 'ready',
    session: { user: { id: 'owner' } },
  });
  expect(getVehicle().connection).toBe('connected');
});

describe.each([
  ['signedOut', false],
  ['expired', true],
])('a session that ends as %s', (reason, hasSessionExpired) => {
  it(`sets hasSessionExpired to ${hasSessionExpired}`, async () => {
    const { phone } = await createConnectedVehicle();

    phone.services.session.endSession(reason);

    expect(getSessionState(phone)).toMatchObject({ session: null, hasSessionExpired });
  });

  it('is not resumed at launch', async () => {
    const { hub, phone } = await createConnectedVehicle();
    phone.services.session.endSession(reason);

    await phone.restartApp();

    expect(getSessionState(phone).session).toBeNull();
    expect(hub.getListenerCount()).toBe(0);
  });

  it("keeps the data for that user's next sign-in", async () => {
    const { hub, phone, getVehicle, getSensors, getAlerts } = await createConnectedVehicle();
    hub.sendFrame(createDrawbarFrame(108));
    phone.services.session.endSession(reason);

    await phone.signIn();

    expect(getVehicle().connection).toBe('connected');
    expect(getSensors()).toMatchObject([{ value: 108 }]);
    expect(getAlerts()).toHaveLength(1);
  });
});

it("shows another user none of the first one's vehicles or alarms", async () => {
  const { hub, phone, getNotifications } = await createConnectedVehicle('repeating');
  phone.services.session.endSession('signedOut');

  await phone.signIn('otherUser');
  hub.sendFrame(createGasLeakFrame('leak'));

  expect(phone.services.stores.vehicles.getState().vehicles).toEqual([]);
  expect(phone.services.stores.sensors.getState()).toEqual({});
  expect(getNotifications()).toEqual([]);
});

it('lets another user pair the same hub as a vehicle of their own', async () => {
  const { hub, phone } = await createConnectedVehicle();
  phone.services.session.endSession('signedOut');
  await phone.signIn('otherUser');

  await phone.pairHub(hub, 'Blue Van', 'caravan');

  expect(phone.services.stores.vehicles.getState().vehicles).toMatchObject([
    { userId: 'otherUser' },
  ]);
});

it('stays signed out when a session ends while its vehicles are loading', async () => {
  const { hub, phone } = await createConnectedVehicle();
  const { database } = phone.dependencies;
  const { query } = database;
  jest.spyOn(database, 'query').mockImplementationOnce((sql, parameters) => {
    phone.services.session.endSession('expired');
    return query(sql, parameters);
  });

  await phone.signIn();

  expect(hub.getListenerCount()).toBe(0);
  expect(getSessionState(phone).session).toBeNull();
});

it('discards a session that the keychain kept across a reinstall', async () => {
  const { phone } = await createConnectedVehicle();
  phone.dependencies.keyValueStorage.items.clear();

  await phone.restartApp();

  expect(getSessionState(phone).session).toBeNull();
  expect(phone.dependencies.secureStorage.items.has('session')).toBe(false);
});

it.each(['{"token":', '{"token":7}'])(
  'launches signed out with the stored session %s',
  async (json) => {
    const { phone } = await createConnectedVehicle();
    phone.dependencies.secureStorage.items.set('session', json);

    await phone.restartApp();

    expect(getSessionState(phone)).toMatchObject({ launchStatus: 'ready', session: null });
  },
);

describe.each([
  ['the keychain is locked', ({ secureStorage }) => jest.spyOn(secureStorage, 'getItem')],
  ['the database does not open', (dependencies) => jest.spyOn(dependencies, 'openDatabase')],
])('when %s at launch', (_cause, createSpy) => {
  async function failLaunch() {
    const vehicle = await createConnectedVehicle();
    createSpy(vehicle.phone.dependencies).mockRejectedValueOnce(new Error('Storage unavailable'));
    await vehicle.phone.restartApp();
    return vehicle;
  }

  it('reports the failure', async () => {
    const { phone } = await failLaunch();

    expect(getSessionState(phone).launchStatus).toBe('failed');
    expect(phone.dependencies.crashReporter.reports).toMatchObject([{ context: 'app.launch' }]);
  });

  it('launches with all data once the app is opened', async () => {
    const { phone, getVehicle } = await failLaunch();

    phone.dependencies.appLifecycle.setForeground(false);
    phone.dependencies.appLifecycle.setForeground(true);
    await flushPromises();

    expect(getSessionState(phone).launchStatus).toBe('ready');
    expect(getVehicle().connection).toBe('connected');
  });
});
