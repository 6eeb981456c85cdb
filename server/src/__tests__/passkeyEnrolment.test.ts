import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { assertError, countConcurrentStatuses } from './helpers/apiClient';
import {
  enrolPasskey,
  startServerWithPasskey,
  startServerWithTicket,
} from './helpers/passkeyFlows';
import { createSoftwareAuthenticator } from './helpers/softwareAuthenticator';
import { OTHER_EMAIL } from './helpers/testServer';

describe('passkey enrolment', () => {
  it('accepts a ticket once among concurrent requests', async (context) => {
    const { server, ticket } = await startServerWithTicket(context);

    const statusCounts = await countConcurrentStatuses(5, () => enrolPasskey(server, ticket));

    assert.deepEqual(statusCounts, { 204: 1, 401: 4 });
  });

  it('keeps the ticket valid after an abandoned attempt', async (context) => {
    const { server, ticket } = await startServerWithTicket(context);

    await server.post('/auth/passkey/enrolment/options', { ticket });

    assert.equal((await enrolPasskey(server, ticket)).status, 204);
  });

  it('rejects a ticket after five minutes', async (context) => {
    const { server, ticket } = await startServerWithTicket(context);

    await server.advanceDatabaseClock('5 minutes');

    assertError(await enrolPasskey(server, ticket), 401, 'invalid_ticket');
  });

  it('rejects a ticket after sign-out', async (context) => {
    const { server, token, ticket } = await startServerWithTicket(context);

    await server.signOut(token);

    assertError(await enrolPasskey(server, ticket), 401, 'invalid_ticket');
  });

  it('does not accept a ticket as a bearer token', async (context) => {
    const { server, ticket } = await startServerWithTicket(context);

    assertError(await server.deleteAccount(ticket), 401, 'invalid_token');
  });

  it('rejects a credential from another origin', async (context) => {
    const { server, ticket } = await startServerWithTicket(context);
    const authenticator = createSoftwareAuthenticator('https://other.example');

    assertError(await enrolPasskey(server, ticket, authenticator), 401, 'invalid_passkey');
  });

  it("excludes the user's existing passkeys from the options", async (context) => {
    const { server, token, authenticator } = await startServerWithPasskey(context);
    const { ticket } = (await server.requestTicket(token)).body;

    const options = await server.post('/auth/passkey/enrolment/options', { ticket });

    assert.deepEqual(options.body.excludeCredentials, [
      { id: authenticator.id, type: 'public-key' },
    ]);
  });

  it("rejects another user's credential id", async (context) => {
    const { server, authenticator } = await startServerWithPasskey(context);
    const { token } = await server.signIn(OTHER_EMAIL);
    const { ticket } = (await server.requestTicket(token)).body;

    assertError(await enrolPasskey(server, ticket, authenticator), 401, 'invalid_passkey');
  });
});
