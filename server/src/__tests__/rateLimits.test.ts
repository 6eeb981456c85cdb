import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { assertError, countConcurrentStatuses } from './helpers/apiClient';
import { EMAIL, OTHER_EMAIL, startTestServer, type TestServer } from './helpers/testServer';

describe('the limit per e-mail address', () => {
  const environment = { CODES_PER_EMAIL_PER_HOUR: '1' };

  it('mails five codes an hour across all instances', async (context) => {
    const server = await startTestServer(context);
    const instances = [server, await server.startInstance()];

    const statusCounts = await countConcurrentStatuses(12, (index) =>
      instances[index % 2].requestCode(EMAIL),
    );

    assert.deepEqual(statusCounts, { 204: 5, 429: 7 });
    assert.equal(server.mails.length, 5);
  });

  it('gives the rest of the hour in Retry-After', async (context) => {
    const server = await startTestServer(context, { environment });
    await server.requestCode(EMAIL);
    await server.advanceDatabaseClock('45 minutes');

    const response = await server.requestCode(EMAIL);

    assertError(response, 429, 'rate_limited');
    assert.equal(Math.ceil(Number(response.headers.get('Retry-After')) / 60), 15);
  });

  it('ends after an hour, even if requests were refused meanwhile', async (context) => {
    const server = await startTestServer(context, { environment });
    await server.requestCode(EMAIL);
    await server.advanceDatabaseClock('30 minutes');
    await server.requestCode(EMAIL);

    await server.advanceDatabaseClock('30 minutes');

    assert.equal((await server.requestCode(EMAIL)).status, 204);
  });

  it('does not affect another address', async (context) => {
    const server = await startTestServer(context, { environment });
    await server.requestCode(EMAIL);

    assert.equal((await server.requestCode(OTHER_EMAIL)).status, 204);
  });

  it('leaves the last mailed code valid', async (context) => {
    const server = await startTestServer(context, { environment });
    const code = await server.receiveCode(EMAIL);

    await server.requestCode(EMAIL);

    assert.equal((await server.verifyCode(EMAIL, code)).status, 200);
  });
});

describe('the limit per IP address', () => {
  const environment = { REQUESTS_PER_IP_PER_MINUTE: '1' };

  function requestCodeForwardedFor(server: TestServer, ipAddress: string) {
    return server.post('/auth/code', { email: EMAIL }, { 'X-Forwarded-For': ipAddress });
  }

  it('answers 429 with Retry-After', async (context) => {
    const server = await startTestServer(context, { environment });
    await server.requestCode(EMAIL);

    const response = await server.requestCode(OTHER_EMAIL);

    assertError(response, 429, 'rate_limited');
    assert.equal(Math.ceil(Number(response.headers.get('Retry-After')) / 60), 1);
  });

  it('ignores X-Forwarded-For by default', async (context) => {
    const server = await startTestServer(context, { environment });
    await requestCodeForwardedFor(server, '192.0.2.1');

    assert.equal((await requestCodeForwardedFor(server, '192.0.2.2')).status, 429);
  });

  it('counts the clients of a trusted proxy separately', async (context) => {
    const server = await startTestServer(context, {
      environment: { ...environment, TRUSTED_PROXIES: '127.0.0.1' },
    });
    await requestCodeForwardedFor(server, '192.0.2.1');

    assert.equal((await requestCodeForwardedFor(server, '192.0.2.2')).status, 204);
    assert.equal((await requestCodeForwardedFor(server, '192.0.2.1')).status, 429);
  });

  it('exempts the health check', async (context) => {
    const server = await startTestServer(context, { environment });

    const statusCounts = await countConcurrentStatuses(3, () => server.request('/health'));

    assert.deepEqual(statusCounts, { 200: 3 });
  });
});
