import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { assertError, countConcurrentStatuses } from './helpers/apiClient';
import { EMAIL, startTestServer } from './helpers/testServer';

// These tests mostly wait for the server's timeouts, so they run concurrently.
describe('outages', { concurrency: true }, () => {
  for (const proxyName of ['databaseProxy', 'smtpProxy'] as const) {
    for (const mode of ['down', 'hanging'] as const) {
      it(`answers 503 on open and new connections while ${proxyName} is ${mode}`, async (context) => {
        const server = await startTestServer(context);
        await server.signIn(EMAIL);
        server[proxyName].setMode(mode);

        const statusCounts = await countConcurrentStatuses(3, () => server.requestCode(EMAIL));

        assert.deepEqual(statusCounts, { 503: 3 });
      });

      it(`recovers after ${proxyName} was ${mode}`, async (context) => {
        const server = await startTestServer(context);
        const { user } = await server.signIn(EMAIL);
        server[proxyName].setMode(mode);
        await server.requestCode(EMAIL);

        server[proxyName].setMode('up');

        assert.deepEqual((await server.signIn(EMAIL)).user, user);
      });
    }
  }

  it('answers 503 when each SMTP reply is slow but within its own timeout', async (context) => {
    const server = await startTestServer(context);
    server.smtpProxy.setMode('slow');

    assertError(await server.requestCode(EMAIL), 503, 'service_unavailable');
  });

  it('answers 503, not 401, for a token that it cannot check', async (context) => {
    const server = await startTestServer(context);
    const { token } = await server.signIn(EMAIL);
    server.databaseProxy.setMode('down');

    assertError(await server.requestTicket(token), 503, 'service_unavailable');
  });

  it('fails the health check while PostgreSQL is down', async (context) => {
    const server = await startTestServer(context);
    server.databaseProxy.setMode('down');

    assertError(await server.request('/health'), 503, 'service_unavailable');
  });

  it('keeps the previous code when a resend fails', async (context) => {
    const server = await startTestServer(context);
    const code = await server.receiveCode(EMAIL);
    server.smtpProxy.setMode('down');

    await server.requestCode(EMAIL);

    assert.equal((await server.verifyCode(EMAIL, code)).status, 200);
  });

  it('does not count a failed delivery against the limit', async (context) => {
    const environment = { CODES_PER_EMAIL_PER_HOUR: '1' };
    const server = await startTestServer(context, { environment });
    server.smtpProxy.setMode('down');
    await server.requestCode(EMAIL);

    server.smtpProxy.setMode('up');

    assert.equal((await server.requestCode(EMAIL)).status, 204);
  });
});
