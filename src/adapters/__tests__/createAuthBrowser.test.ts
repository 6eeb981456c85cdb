import { createHash } from 'node:crypto';

import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';

import { createAuthBrowser } from '../createAuthBrowser';

jest.mock('expo-web-browser');
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  // A development build, which knows the bundler's host.
  default: {
    executionEnvironment: 'bare',
    expoConfig: { scheme: 'hitchlight', hostUri: '192.0.2.1:8081' },
  },
}));
jest.mock('expo-crypto', () => {
  const nodeCrypto = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomValues: (bytes) => nodeCrypto.randomFillSync(bytes),
    digestStringAsync: async (algorithm, text, { encoding }) =>
      nodeCrypto.createHash(algorithm).update(text).digest(encoding),
  };
});

const PAGE_URL = 'https://api.example.com/passkey';

beforeEach(() => Linking.addEventListener.mockReturnValue({ remove: jest.fn() }));

const getPageParameters = () =>
  Object.fromEntries(new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams);

function createRedirectUrl(parameters) {
  const { redirect_uri: redirectUri, state } = getPageParameters();
  return `${redirectUri}?${new URLSearchParams({ state, ...parameters })}`;
}

function authorizeWithRedirect(parameters) {
  openAuthSessionAsync.mockImplementation(async () => ({
    type: 'success',
    url: createRedirectUrl(parameters),
  }));
  return createAuthBrowser().authorize(PAGE_URL, { ticket: 'ticket-1' });
}

it('opens the page with the client id, the exact redirect URI and the extra parameters', async () => {
  await authorizeWithRedirect({ code: 'code-1' });

  expect(getPageParameters()).toMatchObject({
    client_id: 'hitchlight',
    redirect_uri: 'hitchlight://passkey',
    code_challenge_method: 'S256',
    ticket: 'ticket-1',
  });
});

it('returns the code with the verifier of the PKCE challenge', async () => {
  const grant = await authorizeWithRedirect({ code: 'code-1' });

  const challenge = createHash('sha256').update(grant.codeVerifier).digest('base64url');
  expect(grant).toMatchObject({ code: 'code-1', redirectUri: 'hitchlight://passkey' });
  expect(getPageParameters().code_challenge).toBe(challenge);
});

it.each(['cancel', 'dismiss'])('returns null when the browser reports %s', async (type) => {
  openAuthSessionAsync.mockResolvedValue({ type });

  expect(await createAuthBrowser().authorize(PAGE_URL, {})).toBeNull();
});

it('returns null when the user cancels on the page', async () => {
  expect(await authorizeWithRedirect({ error: 'access_denied' })).toBeNull();
});

it.each([
  [{ error: 'server_error' }, 'server_error'],
  [{ code: 'code-1', state: 'other' }, 'state_mismatch'],
  [{}, 'no code parameter'],
])('rejects a redirect with %j', async (parameters, expectedMessage) => {
  await expect(authorizeWithRedirect(parameters)).rejects.toThrow(expectedMessage);
});

if (Platform.OS === 'android') {
  it('accepts a redirect that arrives just after the dismissal', async () => {
    openAuthSessionAsync.mockImplementation(async () => {
      const [, emitUrl] = Linking.addEventListener.mock.lastCall;
      setTimeout(() => emitUrl({ url: createRedirectUrl({ code: 'code-1' }) }));
      return { type: 'dismiss' };
    });

    const grant = await createAuthBrowser().authorize(PAGE_URL, {});

    expect(grant.code).toBe('code-1');
  });
}
