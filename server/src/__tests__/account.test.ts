import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { assertError, createBearerHeader } from './helpers/apiClient';
import { startPopulatedServer } from './helpers/passkeyFlows';
import { EMAIL, OTHER_EMAIL, startTestServer } from './helpers/testServer';

describe('bearer tokens', () => {
  for (const [method, path] of [
    ['POST', '/auth/passkey/ticket'],
    ['POST', '/auth/sign-out'],
    ['DELETE', '/me'],
  ]) {
    it(`are required for ${method} ${path}`, async (context) => {
      const server = await startTestServer(context);

      assertError(await server.request(path, { method }), 401, 'invalid_token');
    });
  }

  for (const [age, expectedStatus] of [
    ['364 days', 200],
    ['366 days', 401],
  ] as const) {
    it(`get ${expectedStatus} after ${age}`, async (context) => {
      const server = await startTestServer(context);
      const { token } = await server.signIn(EMAIL);

      await server.advanceDatabaseClock(age);

      assert.equal((await server.requestTicket(token)).status, expectedStatus);
    });
  }
});

describe('POST /auth/sign-out', () => {
  it('revokes the token', async (context) => {
    const server = await startTestServer(context);
    const { token } = await server.signIn(EMAIL);

    const response = await server.signOut(token);

    assert.equal(response.status, 204);
    assertError(await server.requestTicket(token), 401, 'invalid_token');
  });

  it("keeps the user's other tokens", async (context) => {
    const server = await startTestServer(context);
    const firstSession = await server.signIn(EMAIL);
    const secondSession = await server.signIn(EMAIL);

    await server.signOut(firstSession.token);

    assert.equal((await server.requestTicket(secondSession.token)).status, 200);
  });

  it('accepts a request without a body', async (context) => {
    const server = await startTestServer(context);
    const headers = createBearerHeader((await server.signIn(EMAIL)).token);

    const response = await server.request('/auth/sign-out', { method: 'POST', headers });

    assert.equal(response.status, 204);
  });
});

describe('DELETE /me', () => {
  it('removes everything except the hashed rate-limit counter', async (context) => {
    const { server, secrets } = await startPopulatedServer(context);

    const response = await server.deleteAccount(secrets.token);

    assert.equal(response.status, 204);
    assert.deepEqual(await server.listNonEmptyTables(), [
      'code_request_counters',
      // A challenge is a random value that belongs to no user.
      'passkey_challenges',
    ]);
  });

  it('keeps other users signed in', async (context) => {
    const server = await startTestServer(context);
    const session = await server.signIn(EMAIL);
    const otherSession = await server.signIn(OTHER_EMAIL);

    await server.deleteAccount(session.token);

    assert.equal((await server.requestTicket(otherSession.token)).status, 200);
  });

  it('lets the address start again as a new user', async (context) => {
    const server = await startTestServer(context);
    const { token, user } = await server.signIn(EMAIL);

    await server.deleteAccount(token);

    assert.notEqual((await server.signIn(EMAIL)).user.id, user.id);
  });
});
