import assert from 'node:assert/strict';
import type { TestContext } from 'node:test';

import { createSoftwareAuthenticator, type SoftwareAuthenticator } from './softwareAuthenticator';
import { EMAIL, startTestServer, type TestServer } from './testServer';

export const REDIRECT_URI = 'hitchlight://passkey';

// The example pair from RFC 7636, appendix B.
const CODE_VERIFIER = 'dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk';
const CODE_CHALLENGE = 'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM';

export function requestPasskeyPage(server: TestServer, overrides: Record<string, string> = {}) {
  const query = new URLSearchParams({
    client_id: 'hitchlight',
    response_type: 'code',
    redirect_uri: REDIRECT_URI,
    state: 'request-state',
    code_challenge: CODE_CHALLENGE,
    code_challenge_method: 'S256',
    ...overrides,
  });
  return server.request(`/passkey?${query}`);
}

export async function enrolPasskey(
  server: TestServer,
  ticket: string,
  authenticator = createSoftwareAuthenticator(server.url),
) {
  const options = await server.post('/auth/passkey/enrolment/options', { ticket });
  const credential = authenticator.createCredential(options.body.challenge);
  return server.post('/auth/passkey/enrolment/verify', { ticket, credential });
}

export async function signNewChallenge(
  server: TestServer,
  authenticator: SoftwareAuthenticator,
  overrides = {},
) {
  const options = await server.post('/auth/passkey/options');
  return authenticator.createAssertion(options.body.challenge, overrides);
}

export function verifyAssertion(
  server: TestServer,
  credential: object,
  redirectUri = REDIRECT_URI,
) {
  return server.post('/auth/passkey/verify', {
    credential,
    codeChallenge: CODE_CHALLENGE,
    redirectUri,
  });
}

/** Signs in on the passkey page and returns the body that the app sends to `/auth/token`. */
export async function obtainGrant(server: TestServer, authenticator: SoftwareAuthenticator) {
  const response = await verifyAssertion(server, await signNewChallenge(server, authenticator));
  assert.equal(response.status, 200);
  return { code: response.body.code, codeVerifier: CODE_VERIFIER, redirectUri: REDIRECT_URI };
}

export async function startServerWithTicket(context: TestContext) {
  const server = await startTestServer(context);
  const { token, user } = await server.signIn(EMAIL);
  const { ticket } = (await server.requestTicket(token)).body;
  return { server, token, user, ticket };
}

export async function startServerWithPasskey(context: TestContext) {
  const { server, token, user, ticket } = await startServerWithTicket(context);
  const authenticator = createSoftwareAuthenticator(server.url);
  assert.equal((await enrolPasskey(server, ticket, authenticator)).status, 204);
  return { server, token, user, authenticator };
}

/** Leaves a row in every table, and returns the secrets that those rows stand for. */
export async function startPopulatedServer(context: TestContext) {
  const { server, token, authenticator } = await startServerWithPasskey(context);
  const secrets = {
    token,
    signInCode: await server.receiveCode(EMAIL),
    ticket: (await server.requestTicket(token)).body.ticket,
    authorizationCode: (await obtainGrant(server, authenticator)).code,
    challenge: (await server.post('/auth/passkey/options')).body.challenge,
  };
  return { server, secrets };
}
