import { once } from 'node:events';
import { createServer } from 'node:http';
import { setImmediate } from 'node:timers/promises';
import { inspect } from 'node:util';

import { ISSUED_SESSION } from '../../../dev/fakes/fakeApi';
import { createRecordingCrashReporter } from '../../../dev/fakes/recordingCrashReporter';
import { createAccountApi } from '../accountApi';
import { createApiClient } from '../apiClient';
import { createSignInApi } from '../signInApi';

const EMAIL = 'owner@example.com';
const server = createServer();

beforeEach(() => once(server.listen(0, '127.0.0.1'), 'listening'));

afterEach(async () => {
  jest.useRealTimers();
  server.removeAllListeners('request').close().closeAllConnections();
  await once(server, 'close');
});

function setUpClient() {
  const options = {
    baseUrl: `http://127.0.0.1:${server.address().port}`,
    crashReporter: createRecordingCrashReporter(),
    getToken: jest.fn(() => 'current-token'),
    onUnauthorized: jest.fn(),
  };
  const client = createApiClient(options);
  return { ...options, ...createSignInApi(client), ...createAccountApi(client) };
}

function setReply(status, body, headers = {}) {
  server.on('request', (_request, response) => {
    response.writeHead(status, headers).end(JSON.stringify(body));
  });
}

it('returns the parsed reply without unknown fields', async () => {
  setReply(200, { ...ISSUED_SESSION, addedLater: true });

  const outcome = await setUpClient().verifyCode(EMAIL, '123456');

  expect(outcome).toEqual({ result: 'success', data: ISSUED_SESSION });
});

it('accepts an empty reply', async () => {
  setReply(204);

  expect(await setUpClient().deleteAccount()).toMatchObject({ result: 'success' });
});

it.each([
  ['deleteAccount', 'Bearer current-token'],
  ['checkHealth', undefined],
])('sends %s with the authorization header %s', async (callName, expectedHeader) => {
  setReply(204);

  const [[request]] = await Promise.all([once(server, 'request'), setUpClient()[callName]()]);

  expect(request.headers.authorization).toBe(expectedHeader);
});

it.each([
  [400, 'undeliverable_email', 'undeliverableEmail'],
  [401, 'invalid_code', 'invalidCode'],
  [401, 'invalid_grant', 'passkeyFailed'],
  [429, 'rate_limited', 'rateLimited'],
  [500, 'internal_error', 'serverError'],
  [502, undefined, 'serverError'],
  [503, 'service_unavailable', 'serverError'],
])('returns %d %s as %s, without a crash report', async (status, code, expectedResult) => {
  const { requestCode, crashReporter } = setUpClient();
  setReply(status, { code });

  const outcome = await requestCode(EMAIL);

  expect(outcome.result).toBe(expectedResult);
  expect(crashReporter.reports).toEqual([]);
});

it.each([
  [{ 'Retry-After': '3600' }, 3600],
  [{ 'Retry-After': 'Tue, 15 Jun 2027 09:00:00 GMT' }, 60],
  [{}, 60],
])('reads the 429 headers %j as a delay of %d s', async (headers, retryAfterSeconds) => {
  setReply(429, { code: 'rate_limited' }, headers);

  const outcome = await setUpClient().requestCode(EMAIL);

  expect(outcome).toEqual({ result: 'rateLimited', retryAfterSeconds });
});

it('returns a lost connection as offline, without a crash report', async () => {
  const { requestCode, crashReporter } = setUpClient();
  server.on('request', ({ socket }) => socket.destroy());

  const outcome = await requestCode(EMAIL);

  expect(outcome).toEqual({ result: 'offline' });
  expect(crashReporter.reports).toEqual([]);
});

it.each([
  [9_999, 'pending'],
  [10_000, 'offline'],
])('after %d ms without a reply the request is %s', async (elapsedMs, expectedResult) => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const request = setUpClient().requestCode(EMAIL);
  await once(server, 'request');

  await jest.advanceTimersByTimeAsync(elapsedMs);

  const outcome = await Promise.race([request, setImmediate({ result: 'pending' })]);
  expect(outcome).toEqual({ result: expectedResult });
});

describe('a 401', () => {
  beforeEach(() => setReply(401, { code: 'invalid_token' }));

  it('calls onUnauthorized for the current token', async () => {
    const { deleteAccount, onUnauthorized } = setUpClient();

    const outcome = await deleteAccount();

    expect(outcome).toEqual({ result: 'sessionExpired' });
    expect(onUnauthorized).toHaveBeenCalledTimes(1);
  });

  it('does not call onUnauthorized for a token that has been replaced', async () => {
    const { revokeToken, getToken, onUnauthorized } = setUpClient();

    const request = revokeToken();
    getToken.mockReturnValue('newer-token');
    await request;

    expect(onUnauthorized).not.toHaveBeenCalled();
  });

  it('does not call onUnauthorized for a call without a token', async () => {
    const { verifyCode, onUnauthorized } = setUpClient();

    await verifyCode(EMAIL, '000000');

    expect(onUnauthorized).not.toHaveBeenCalled();
  });
});

describe('an unexpected reply', () => {
  it.each([
    [200, '<html>Campsite Wi-Fi</html>'],
    [404, { code: 'not_found' }],
    [403, undefined],
  ])('with status %d is a reported server error', async (status, body) => {
    const { deleteAccount, crashReporter } = setUpClient();
    setReply(status, body);

    const outcome = await deleteAccount();

    expect(outcome).toEqual({ result: 'serverError' });
    expect(crashReporter.reports).toMatchObject([{ context: 'api.reply' }]);
  });

  it('is reported without the address, code or token', async () => {
    const { verifyCode, crashReporter } = setUpClient();
    setReply(200, { token: 'issued-token', user: { email: EMAIL } });

    await verifyCode(EMAIL, '482913');

    const report = inspect(crashReporter.reports, { depth: null });
    expect(report).toContain('POST /auth/verify with status 200');
    expect(report).not.toMatch(/owner@example|482913|issued-token/);
  });
});
