import { createErrorReply, createRateLimitReply } from '../../../../dev/fakes/fakeApi';
import { createDrawbarFrame } from '../../../../dev/harness/frames';
import { countRows, setDatabaseReadOnly } from '../../../../dev/harness/phoneDatabase';
import { flushPromises } from '../../../../dev/harness/testPhone';
import { DEFAULT_SETTINGS } from '../../../domain/settings';
import { setUpAccount } from './setUpAccount';

async function setUpDeletion() {
  const account = await setUpAccount();
  const { deletion } = account.services;
  account.hub.sendFrame(createDrawbarFrame(108));
  await flushPromises();

  async function deleteAllData() {
    const outcome = await deletion.deleteAllData('owner');
    await flushPromises();
    return outcome;
  }
  return { ...account, deletion, deleteAllData };
}

it('deletes the account and signs out', async () => {
  const { deleteAllData, api, getSessionState } = await setUpDeletion();

  await deleteAllData();

  expect(api.getRequests('DELETE /me')).toMatchObject([{ authorization: 'Bearer token-owner' }]);
  expect(getSessionState()).toMatchObject({ session: null, hasSessionExpired: false });
});

it.each(['vehicles', 'sensors', 'readings', 'alerts'])("deletes the user's %s", async (table) => {
  const { deleteAllData, phone } = await setUpDeletion();
  expect(await countRows(phone, table)).toBe(1);

  await deleteAllData();

  expect(await countRows(phone, table)).toBe(0);
});

it('sends no sign-out request for the deleted account', async () => {
  const { deleteAllData, api } = await setUpDeletion();

  await deleteAllData();

  expect(api.getRequests('POST /auth/sign-out')).toEqual([]);
});

it('leaves no token or pairing code', async () => {
  const { deleteAllData, dependencies } = await setUpDeletion();

  await deleteAllData();

  expect([...dependencies.secureStorage.items]).toEqual([]);
});

it('discards an unsaved reading without a storage error', async () => {
  const { deleteAllData, hub, phone, services } = await setUpDeletion();
  hub.sendFrame(createDrawbarFrame(108.5));

  await deleteAllData();

  expect(await countRows(phone, 'readings')).toBe(0);
  expect(services.stores.device.getState().hasStorageError).toBe(false);
});

it('resets the settings', async () => {
  const { deleteAllData, services } = await setUpDeletion();
  services.settings.updateSettings({ pressureUnit: 'psi', isSoundMuted: true });

  await deleteAllData();

  expect(services.stores.settings.getState()).toEqual(DEFAULT_SETTINGS);
});

it('leaves no page of deleted rows in the database file', async () => {
  const { deleteAllData, hub, dependencies } = await setUpDeletion();
  for (let index = 0; index < 500; index += 1)
    hub.sendFrame(createDrawbarFrame(index % 2 ? 60 : 70));

  await deleteAllData();

  const rows = await dependencies.database.query('PRAGMA freelist_count', []);
  expect(rows).toEqual([{ freelist_count: 0 }]);
});

it('clears the stored crash reports', async () => {
  const { deleteAllData, dependencies } = await setUpDeletion();
  dependencies.crashReporter.reportError(new Error('Earlier failure'), 'storage.write');

  await deleteAllData();

  expect(dependencies.crashReporter.reports).toEqual([]);
});

it("keeps another user's vehicle and its pairing code", async () => {
  const { deleteAllData, phone, hub, getVehicles } = await setUpDeletion();
  await phone.signIn('co-traveller');
  await phone.pairHub(hub, 'Shared caravan', 'caravan');
  await phone.signIn('owner');

  await deleteAllData();
  await phone.signIn('co-traveller');

  expect(getVehicles()).toMatchObject([{ nickname: 'Shared caravan', connection: 'connected' }]);
});

it.each([
  ['offline', 'offline'],
  ['rateLimited', createRateLimitReply(30)],
  ['serverError', createErrorReply(503, 'service_unavailable')],
])('keeps monitoring after the failure %s', async (expectedResult, reply) => {
  const { deleteAllData, api, getVehicles } = await setUpDeletion();
  api.setReply('DELETE /me', reply);

  const outcome = await deleteAllData();

  expect(outcome.result).toBe(expectedResult);
  expect(getVehicles()).toMatchObject([{ nickname: 'Willow', connection: 'connected' }]);
});

it('deletes the local data alone without deleting the account', async () => {
  const { deletion, api, phone } = await setUpDeletion();

  await deletion.deleteLocalData('owner');

  expect(await countRows(phone, 'vehicles')).toBe(0);
  expect(api.getRequests('DELETE /me')).toEqual([]);
});

it('does not announce a deletion to the next user', async () => {
  const { deleteAllData, deletion, phone } = await setUpDeletion();
  await deleteAllData();

  await phone.signIn('co-traveller');

  expect(deletion.store.getState().completedScope).toBeNull();
});

describe('after a 401', () => {
  async function setUpRejectedDeletion() {
    const account = await setUpDeletion();
    account.api.setReply('DELETE /me', createErrorReply(401, 'invalid_token'));
    await account.deleteAllData();
    return account;
  }

  it('records whose data is still stored', async () => {
    const { deletion, phone } = await setUpRejectedDeletion();

    expect(deletion.store.getState().rejectedUserId).toBe('owner');
    expect(await countRows(phone, 'vehicles')).toBe(1);
  });

  it('deletes the local data while signed out', async () => {
    const { deletion, phone, dependencies } = await setUpRejectedDeletion();

    await deletion.deleteLocalData('owner');

    expect(await countRows(phone, 'vehicles')).toBe(0);
    expect([...dependencies.secureStorage.items]).toEqual([]);
  });
});

it('finishes after a database failure without deleting the account twice', async () => {
  const { deleteAllData, api, phone } = await setUpDeletion();
  await setDatabaseReadOnly(phone, true);
  await expect(deleteAllData()).rejects.toThrow('readonly');
  await setDatabaseReadOnly(phone, false);

  await deleteAllData();

  expect(await countRows(phone, 'vehicles')).toBe(0);
  expect(api.getRequests('DELETE /me')).toHaveLength(1);
});
