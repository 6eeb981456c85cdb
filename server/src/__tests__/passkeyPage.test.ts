import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { REDIRECT_URI, requestPasskeyPage, startServerWithTicket } from './helpers/passkeyFlows';
import { startTestServer } from './helpers/testServer';

function getVisibleTitle(html: string) {
  return /<section data-state="\w+" *>.*?<h1[^>]*>(.*?)<\/h1>/s.exec(html)?.[1];
}

describe('GET /passkey', () => {
  it('offers sign-in without a ticket', async (context) => {
    const server = await startTestServer(context);

    const page = await requestPasskeyPage(server);

    assert.equal(getVisibleTitle(page.body), 'Sign in with a passkey');
  });

  it('offers enrolment with a ticket', async (context) => {
    const { server, ticket } = await startServerWithTicket(context);

    const page = await requestPasskeyPage(server, { ticket });

    assert.equal(getVisibleTitle(page.body), 'Add a passkey');
  });

  it('explains an expired ticket', async (context) => {
    const { server, ticket } = await startServerWithTicket(context);
    await server.advanceDatabaseClock('5 minutes');

    const page = await requestPasskeyPage(server, { ticket });

    assert.equal(getVisibleTitle(page.body), 'This link has expired');
  });

  for (const [name, value] of [
    ['redirect_uri', `${REDIRECT_URI}/other`],
    ['client_id', 'other'],
    ['response_type', 'token'],
    ['state', ''],
    ['code_challenge', 'short'],
    ['code_challenge_method', 'plain'],
  ]) {
    it(`shows an error that cannot redirect for ${name}=${value}`, async (context) => {
      const server = await startTestServer(context);

      const page = await requestPasskeyPage(server, { [name]: value });

      assert.equal(page.status, 400);
      assert.equal(getVisibleTitle(page.body), 'This link isn’t valid');
      assert.doesNotMatch(page.body, /<script|<a /);
    });
  }

  it('shows a page, not JSON, while PostgreSQL is down', async (context) => {
    const { server, ticket } = await startServerWithTicket(context);
    server.databaseProxy.setMode('down');

    const page = await requestPasskeyPage(server, { ticket });

    assert.equal(page.status, 503);
    assert.equal(getVisibleTitle(page.body), 'Please try again shortly');
  });

  it('copies no query value into the HTML', async (context) => {
    const server = await startTestServer(context);

    const page = await requestPasskeyPage(server, { state: '"><b>query-value</b>' });

    assert.doesNotMatch(page.body, /query-value/);
  });

  it('lets a popup keep window.opener', async (context) => {
    const server = await startTestServer(context);

    const page = await requestPasskeyPage(server);

    assert.equal(page.headers.get('Cross-Origin-Opener-Policy'), null);
  });

  it('serves every asset that the page and its stylesheet reference', async (context) => {
    const server = await startTestServer(context);
    const page = await requestPasskeyPage(server);
    const stylesheet = await server.request('/assets/passkeyPage.css');

    const assetNames = new Set([
      ...page.body.match(/(?<=\/assets\/)[\w.-]+/g),
      ...stylesheet.body.match(/(?<=url\(')[\w.-]+/g),
    ]);

    for (const name of assetNames) {
      assert.equal((await server.request(`/assets/${name}`)).status, 200, name);
    }
  });
});
