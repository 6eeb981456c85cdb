import { createErrorReply, ISSUED_SESSION } from '../../../../dev/fakes/fakeApi';
import { GRANT, setUpAccount } from './setUpAccount';

async function setUpSignedOut() {
  const account = await setUpAccount();
  account.services.account.signOut();
  return { ...account, ...account.services.signIn };
}

describe('signInWithCode', () => {
  it('keeps the issued session across a restart', async () => {
    const { signInWithCode, restartApp, getSessionState } = await setUpSignedOut();

    await signInWithCode('owner@example.com', '482913');
    await restartApp();

    expect(getSessionState().session).toEqual(ISSUED_SESSION);
  });

  it("monitors the user's vehicles again", async () => {
    const { signInWithCode, getVehicles } = await setUpSignedOut();

    await signInWithCode('owner@example.com', '482913');

    expect(getVehicles()).toMatchObject([{ nickname: 'Willow' }]);
  });

  it('does not take a wrong code for an expired session', async () => {
    const { signInWithCode, api, getSessionState } = await setUpSignedOut();
    api.setReply('POST /auth/verify', createErrorReply(401, 'invalid_code'));

    const outcome = await signInWithCode('owner@example.com', '000000');

    expect(outcome).toEqual({ result: 'invalidCode' });
    expect(getSessionState()).toMatchObject({ session: null, hasSessionExpired: false });
  });
});

describe('signInWithPasskey', () => {
  it('opens the passkey page without a ticket', async () => {
    const { signInWithPasskey, authorize } = await setUpSignedOut();

    await signInWithPasskey();

    expect(authorize).toHaveBeenCalledWith('https://api.example.com/passkey', {});
  });

  it('exchanges the grant for a session', async () => {
    const { signInWithPasskey, api, getSessionState } = await setUpSignedOut();

    await signInWithPasskey();

    expect(api.getRequests('POST /auth/token')).toMatchObject([{ body: GRANT }]);
    expect(getSessionState().session).toEqual(ISSUED_SESSION);
  });

  it.each([
    ['offline', 'offline'],
    ['serverError', createErrorReply(503, 'service_unavailable')],
  ])('returns %s without opening the page', async (expectedResult, healthReply) => {
    const { signInWithPasskey, api, authorize } = await setUpSignedOut();
    api.setReply('GET /health', healthReply);

    const outcome = await signInWithPasskey();

    expect(outcome).toEqual({ result: expectedResult });
    expect(authorize).not.toHaveBeenCalled();
  });

  it('returns a closed page as cancelled', async () => {
    const { signInWithPasskey, authorize } = await setUpSignedOut();
    authorize.mockResolvedValue(null);

    expect(await signInWithPasskey()).toEqual({ result: 'cancelled' });
  });

  it('returns an error of the browser as passkeyFailed', async () => {
    const { signInWithPasskey, authorize } = await setUpSignedOut();
    authorize.mockRejectedValue(new Error('No browser is installed'));

    expect(await signInWithPasskey()).toEqual({ result: 'passkeyFailed' });
  });
});
