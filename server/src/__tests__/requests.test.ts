import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { assertError } from './helpers/apiClient';
import { EMAIL, REJECTING_SMTP_OPTIONS, startTestServer } from './helpers/testServer';

describe('invalid requests', () => {
  for (const [description, email] of [
    ['is missing', undefined],
    ['has no domain', 'owner@'],
    ['lists two addresses', 'a@example.com,b@example.com'],
    ['has a line break', 'a@example.com\r\nBcc: b@example.com'],
    ['is too long', `${'a'.repeat(243)}@example.com`],
  ]) {
    it(`names the field when email ${description}`, async (context) => {
      const server = await startTestServer(context);

      const response = await server.requestCode(email);

      assertError(response, 400, 'invalid_request');
      assert.match(response.body.message, /^body\/email /);
    });
  }

  for (const code of ['12345', '1234567', '12345a']) {
    it(`names the rule for the code ${code}`, async (context) => {
      const server = await startTestServer(context);

      const response = await server.verifyCode(EMAIL, code);

      assertError(response, 400, 'invalid_request');
      assert.equal(response.body.message, 'body/code must have 6 digits');
    });
  }

  for (const [description, contentType, body, status, code] of [
    ['malformed JSON', 'application/json', '{"email":', 400, 'invalid_request'],
    ['an empty body', 'application/json', '', 400, 'invalid_request'],
    ['an oversized body', 'application/json', `"${'a'.repeat(20_000)}"`, 413, 'body_too_large'],
    ['XML', 'application/xml', '<email/>', 415, 'unsupported_media_type'],
  ] as const) {
    it(`answers ${status} for ${description}`, async (context) => {
      const server = await startTestServer(context);
      const headers = { 'Content-Type': contentType };

      const response = await server.request('/auth/code', { method: 'POST', headers, body });

      assertError(response, status, code);
    });
  }

  it('answers 400 for an address that the mail server rejects', async (context) => {
    const server = await startTestServer(context, { smtpOptions: REJECTING_SMTP_OPTIONS });

    assertError(await server.requestCode(EMAIL), 400, 'undeliverable_email');
  });

  it('answers 400 for a malformed path', async (context) => {
    const server = await startTestServer(context);

    assertError(await server.request('/%E0'), 400, 'invalid_request');
  });

  it('answers 404 for an unknown path', async (context) => {
    const server = await startTestServer(context);

    assertError(await server.request('/vehicles'), 404, 'not_found');
  });
});

describe('CORS', () => {
  const origin = 'https://app.example';
  const environment = { CORS_ORIGINS: origin };

  it('allows DELETE from a configured origin', async (context) => {
    const server = await startTestServer(context, { environment });

    const { headers } = await server.request('/me', {
      method: 'OPTIONS',
      headers: { Origin: origin, 'Access-Control-Request-Method': 'DELETE' },
    });

    assert.equal(headers.get('Access-Control-Allow-Origin'), origin);
    assert.match(headers.get('Access-Control-Allow-Methods'), /DELETE/);
  });

  it('exposes Retry-After on a rate-limited reply', async (context) => {
    const server = await startTestServer(context, {
      environment: { ...environment, REQUESTS_PER_IP_PER_MINUTE: '1' },
    });
    await server.requestCode(EMAIL);

    const response = await server.post('/auth/code', { email: EMAIL }, { Origin: origin });

    assert.equal(response.status, 429);
    assert.equal(response.headers.get('Access-Control-Expose-Headers'), 'Retry-After');
  });

  it('does not allow another origin', async (context) => {
    const server = await startTestServer(context, { environment });

    const response = await server.request('/health', {
      headers: { Origin: 'https://other.example' },
    });

    assert.equal(response.headers.get('Access-Control-Allow-Origin'), null);
  });
});
