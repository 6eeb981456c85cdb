import { screen } from '@testing-library/react-native';

import { createErrorReply, installFakeApi } from '../../../../dev/fakes/fakeApi';
import { countRows, setDatabaseReadOnly } from '../../../../dev/harness/phoneDatabase';
import { pressButton, pressButtonTwice, renderVehicleList } from '../../../__tests__/renderApp';

const UNAUTHORIZED_REPLY = createErrorReply(401, 'invalid_token');

async function renderSettings() {
  const api = installFakeApi();
  const authorize = jest.fn(async () => ({ code: 'enrolled' }));
  const overrides = { authBrowser: { authorize } };
  const { phone } = await renderVehicleList({ hubMode: 'scripted', overrides });
  await pressButton('Settings');
  return { api, authorize, phone };
}

async function renderFailedDeletion(reply) {
  const settings = await renderSettings();
  settings.api.setReply('DELETE /me', reply);
  await pressButton('Delete my data');
  await pressButton('Delete everything');
  return settings;
}

const queryEmailField = () => screen.queryByLabelText('E-mail address');

describe('Add a passkey', () => {
  it('adds one passkey on a double tap', async () => {
    const { authorize } = await renderSettings();

    await pressButtonTwice('Add a passkey');

    expect(authorize).toHaveBeenCalledTimes(1);
    expect(screen.getByText(/^Passkey added/)).toBeOnTheScreen();
  });

  it('names the cause of a failure', async () => {
    const { api } = await renderSettings();
    api.setReply('POST /auth/passkey/ticket', 'offline');

    await pressButton('Add a passkey');

    expect(screen.getByText(/^No passkey was added\. Check your Wi-Fi/)).toBeOnTheScreen();
  });

  it('returns to Sign-in after a 401 and says that alarms have stopped', async () => {
    const { api } = await renderSettings();
    api.setReply('POST /auth/passkey/ticket', UNAUTHORIZED_REPLY);

    await pressButton('Add a passkey');

    expect(queryEmailField()).toBeOnTheScreen();
    expect(screen.getByText('Alarms have stopped')).toBeOnTheScreen();
    expect(screen.getAllByText(/Your sign-in has expired/)).toHaveLength(1);
  });
});

describe('Sign out', () => {
  it('warns that alarms stop before it signs out', async () => {
    await renderSettings();

    await pressButton('Sign out');

    expect(screen.getByText(/^Alarms stop until you sign in again/)).toBeOnTheScreen();
    expect(queryEmailField()).not.toBeOnTheScreen();
  });

  it('signs out once on a double tap, without a reply from the server', async () => {
    const { api } = await renderSettings();
    api.setReply('POST /auth/sign-out', 'pending');
    await pressButton('Sign out');

    await pressButtonTwice('Sign out and stop alarms');

    expect(queryEmailField()).toBeOnTheScreen();
    expect(api.getRequests('POST /auth/sign-out')).toHaveLength(1);
  });
});

describe('Delete my data', () => {
  it("names the account and the phone's data", async () => {
    await renderSettings();

    await pressButton('Delete my data');

    expect(screen.getByText('owner@example.com and its passkeys')).toBeOnTheScreen();
    expect(screen.getByText('Your data on this phone')).toBeOnTheScreen();
  });

  it('deletes nothing when it is cancelled', async () => {
    const { api, phone } = await renderSettings();
    await pressButton('Delete my data');

    await pressButton('Cancel');

    expect(api.getRequests('DELETE /me')).toEqual([]);
    expect(await countRows(phone, 'vehicles')).toBe(1);
  });

  it('deletes once on a double tap and confirms that on Sign-in', async () => {
    const { api } = await renderSettings();
    await pressButton('Delete my data');

    await pressButtonTwice('Delete everything');

    expect(api.getRequests('DELETE /me')).toHaveLength(1);
    expect(queryEmailField()).toBeOnTheScreen();
    expect(screen.getByText(/have been deleted/)).toBeOnTheScreen();
  });

  it('retries a failed call once on a double tap', async () => {
    const { api } = await renderFailedDeletion('offline');
    api.resetReplies();

    await pressButtonTwice('Try again');

    expect(api.getRequests('DELETE /me')).toHaveLength(2);
    expect(screen.getByText(/have been deleted/)).toBeOnTheScreen();
  });

  describe.each([
    ['a lost connection', 'offline'],
    ['a 401', UNAUTHORIZED_REPLY],
  ])('after %s', (_cause, reply) => {
    it('says that the data was not deleted', async () => {
      await renderFailedDeletion(reply);

      expect(screen.getByRole('heading', { name: 'Your data was not deleted' })).toBeOnTheScreen();
    });

    it('deletes from this phone only', async () => {
      const { phone } = await renderFailedDeletion(reply);

      await pressButtonTwice('Delete from this phone only');

      expect(screen.getByText(/^Deleted from this phone only/)).toBeOnTheScreen();
      expect(queryEmailField()).toBeOnTheScreen();
      expect(await countRows(phone, 'vehicles')).toBe(0);
    });
  });

  it('says when the local data cannot be deleted', async () => {
    const { phone } = await renderSettings();
    await pressButton('Delete my data');
    await setDatabaseReadOnly(phone, true);

    await pressButton('Delete everything');

    expect(screen.getByText(/on this phone could not be deleted/)).toBeOnTheScreen();
  });
});
