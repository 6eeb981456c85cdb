import { createErrorReply } from '../../../../dev/fakes/fakeApi';
import { countRows } from '../../../../dev/harness/phoneDatabase';
import { flushPromises } from '../../../../dev/harness/testPhone';
import { setUpAccount } from './setUpAccount';

describe('signOut', () => {
  it('revokes the token', async () => {
    const { services, api } = await setUpAccount();

    services.account.signOut();
    await flushPromises();

    expect(api.getRequests('POST /auth/sign-out')).toMatchObject([
      { authorization: 'Bearer token-owner' },
    ]);
  });

  it('stops monitoring without waiting for the server', async () => {
    const { services, api, getSessionState, getVehicles } = await setUpAccount();
    api.setReply('POST /auth/sign-out', 'pending');

    services.account.signOut();

    expect(getSessionState().session).toBeNull();
    expect(getVehicles()).toEqual([]);
  });

  it.each(['offline', createErrorReply(401, 'invalid_token')])(
    'ignores the reply %j',
    async (reply) => {
      const { services, api, dependencies, getSessionState } = await setUpAccount();
      api.setReply('POST /auth/sign-out', reply);

      services.account.signOut();
      await flushPromises();

      expect(getSessionState()).toMatchObject({ session: null, hasSessionExpired: false });
      expect(dependencies.crashReporter.reports).toEqual([]);
    },
  );
});

describe('addPasskey', () => {
  it('opens the passkey page with a ticket and without the token', async () => {
    const { services, authorize } = await setUpAccount();

    await services.account.addPasskey();

    expect(authorize).toHaveBeenCalledWith('https://api.example.com/passkey', {
      ticket: 'issued-ticket',
    });
  });

  it('opens no page while offline', async () => {
    const { services, api, authorize } = await setUpAccount();
    api.setReply('POST /auth/passkey/ticket', 'offline');

    const outcome = await services.account.addPasskey();

    expect(outcome).toEqual({ result: 'offline' });
    expect(authorize).not.toHaveBeenCalled();
  });

  it('ends the session on a 401 and keeps the data', async () => {
    const { services, api, phone, getSessionState } = await setUpAccount();
    api.setReply('POST /auth/passkey/ticket', createErrorReply(401, 'invalid_token'));

    await services.account.addPasskey();

    expect(getSessionState()).toMatchObject({ session: null, hasSessionExpired: true });
    expect(await countRows(phone, 'vehicles')).toBe(1);
  });
});
