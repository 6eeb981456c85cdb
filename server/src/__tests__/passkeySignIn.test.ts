import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { assertError, countConcurrentStatuses } from './helpers/apiClient';
import {
  obtainGrant,
  signNewChallenge,
  startServerWithPasskey,
  verifyAssertion,
} from './helpers/passkeyFlows';
import { createSoftwareAuthenticator } from './helpers/softwareAuthenticator';

describe('POST /auth/passkey/verify', () => {
  it('accepts an assertion once', async (context) => {
    const { server, authenticator } = await startServerWithPasskey(context);
    const assertion = await signNewChallenge(server, authenticator);

    const statusCounts = await countConcurrentStatuses(5, () => verifyAssertion(server, assertion));

    assert.deepEqual(statusCounts, { 200: 1, 401: 4 });
  });

  it('rejects a challenge after five minutes', async (context) => {
    const { server, authenticator } = await startServerWithPasskey(context);
    const assertion = await signNewChallenge(server, authenticator);

    await server.advanceDatabaseClock('5 minutes');

    assertError(await verifyAssertion(server, assertion), 401, 'invalid_passkey');
  });

  for (const overrides of [{ pageOrigin: 'https://other.example' }, { isUserVerified: false }]) {
    it(`rejects an assertion with ${JSON.stringify(overrides)}`, async (context) => {
      const { server, authenticator } = await startServerWithPasskey(context);
      const assertion = await signNewChallenge(server, authenticator, overrides);

      assertError(await verifyAssertion(server, assertion), 401, 'invalid_passkey');
    });
  }

  it('rejects a signature from another key', async (context) => {
    const { server, authenticator } = await startServerWithPasskey(context);
    const { id } = authenticator;
    const assertion = await signNewChallenge(server, createSoftwareAuthenticator(server.url));

    const response = await verifyAssertion(server, { ...assertion, id, rawId: id });

    assertError(response, 401, 'invalid_passkey');
  });

  it('rejects a signature counter that did not increase', async (context) => {
    const { server, authenticator } = await startServerWithPasskey(context);
    await verifyAssertion(server, await signNewChallenge(server, authenticator, { counter: 3 }));

    const assertion = await signNewChallenge(server, authenticator, { counter: 3 });

    assertError(await verifyAssertion(server, assertion), 401, 'invalid_passkey');
  });

  it('reports the passkey of a deleted account as unknown', async (context) => {
    const { server, token, authenticator } = await startServerWithPasskey(context);
    await server.deleteAccount(token);

    const assertion = await signNewChallenge(server, authenticator);

    assertError(await verifyAssertion(server, assertion), 401, 'unknown_passkey');
  });

  it('rejects a redirect URI that is not configured', async (context) => {
    const { server, authenticator } = await startServerWithPasskey(context);
    const assertion = await signNewChallenge(server, authenticator);

    const response = await verifyAssertion(server, assertion, 'other://passkey');

    assertError(response, 400, 'invalid_request');
  });
});

describe('POST /auth/token', () => {
  it("starts a session for the passkey's user", async (context) => {
    const { server, user, authenticator } = await startServerWithPasskey(context);
    const grant = await obtainGrant(server, authenticator);

    const { body } = await server.post('/auth/token', grant);

    assert.deepEqual(body.user, user);
    assert.equal((await server.requestTicket(body.token)).status, 200);
  });

  it('accepts a code once among concurrent requests', async (context) => {
    const { server, authenticator } = await startServerWithPasskey(context);
    const grant = await obtainGrant(server, authenticator);

    const statusCounts = await countConcurrentStatuses(5, () => server.post('/auth/token', grant));

    assert.deepEqual(statusCounts, { 200: 1, 401: 4 });
  });

  it('rejects a code after five minutes', async (context) => {
    const { server, authenticator } = await startServerWithPasskey(context);
    const grant = await obtainGrant(server, authenticator);

    await server.advanceDatabaseClock('5 minutes');

    assertError(await server.post('/auth/token', grant), 401, 'invalid_grant');
  });

  for (const overrides of [
    { code: 'enrolled' },
    { codeVerifier: 'other' },
    { redirectUri: 'other://passkey' },
  ]) {
    it(`rejects a grant with ${JSON.stringify(overrides)}`, async (context) => {
      const { server, authenticator } = await startServerWithPasskey(context);
      const grant = await obtainGrant(server, authenticator);

      const response = await server.post('/auth/token', { ...grant, ...overrides });

      assertError(response, 401, 'invalid_grant');
    });
  }
});
