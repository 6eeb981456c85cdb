import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { assertError } from './helpers/apiClient';
import { requestPasskeyPage, startPopulatedServer } from './helpers/passkeyFlows';
import { EMAIL, REJECTING_SMTP_OPTIONS, startTestServer } from './helpers/testServer';

/** Ignores matches inside longer numbers, where a timestamp can contain a code by chance. */
function assertOmitsValues(text: string, values: string[]) {
  assert.notEqual(text, '');
  for (const value of values) assert.doesNotMatch(text, new RegExp(`(?<!\\d)${value}(?!\\d)`));
}

describe('the database', () => {
  it('holds no code, token or ticket in clear text', async (context) => {
    const { server, secrets } = await startPopulatedServer(context);

    assertOmitsValues(await server.dumpDatabase(), Object.values(secrets));
  });

  it('holds no address before its first sign-in', async (context) => {
    const server = await startTestServer(context);

    await server.requestCode(EMAIL);

    assertOmitsValues(await server.dumpDatabase(), [EMAIL]);
  });

  it('holds hashes that depend on HASH_SECRET', async (context) => {
    const server = await startTestServer(context);
    const code = await server.receiveCode(EMAIL);

    const instance = await server.startInstance({ HASH_SECRET: 'b'.repeat(32) });

    assertError(await instance.verifyCode(EMAIL, code), 401, 'invalid_code');
  });
});

describe('the log', () => {
  it('holds no code, token, ticket or address', async (context) => {
    const { server, secrets } = await startPopulatedServer(context);

    await requestPasskeyPage(server, { ticket: secrets.ticket });
    await server.request(`/unknown?ticket=${secrets.ticket}`);
    await server.deleteAccount(secrets.token);

    assertOmitsValues(server.logLines.join(''), [EMAIL, ...Object.values(secrets)]);
  });

  it('records an SMTP error without the address that it quotes', async (context) => {
    const server = await startTestServer(context, { smtpOptions: REJECTING_SMTP_OPTIONS });

    await server.requestCode(EMAIL);

    const log = server.logLines.join('');
    assert.match(log, /EENVELOPE/);
    assertOmitsValues(log, [EMAIL]);
  });
});
