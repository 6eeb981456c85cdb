import { readFile } from 'node:fs/promises';

import { createCodeMail } from '../../server/src/mail/codeMail';
import { ERROR_STATES } from '../../server/src/passkeyPage/pageStates';
import { renderErrorPage } from '../../server/src/passkeyPage/renderPage';
import { test } from '../support/accountFixtures';
import { createAppDriver, VIEWPORT_HEIGHT } from '../support/appDriver';
import { expect } from '../support/fixtures';

async function capturePage(page, name, expectedHeading) {
  await page.setViewportSize({ width: 390, height: 844 });
  await expect(page.getByRole('heading', { name: expectedHeading })).toBeVisible();
  await createAppDriver(page).captureScreen(name);
}

const pressMainButton = (page) => page.getByRole('button').click();

/** A 204 cancels the navigation, as a browser does that blocks the redirect to the app. */
const blockRedirect = (page, webOrigin) =>
  page.route(`${webOrigin}/**`, (route) => route.fulfill({ status: 204 }));

async function openEnrolmentPage({ app, account, email }) {
  await app.launchApp({ email: null });
  await account.signIn(email);
  await app.pressButton('Settings');
  return account.openPasskeyPage('Add a passkey');
}

async function enrolPasskey({ app, account, email }) {
  await pressMainButton(await openEnrolmentPage({ app, account, email }));
  await expect(app.getText(/^Passkey added/)).toBeVisible();
}

test('passkey page: enrolment', async ({ app, account, email, webOrigin }) => {
  const popup = await openEnrolmentPage({ app, account, email });
  await capturePage(popup, 'passkey-add', 'Add a passkey');
  await popup.route('**/options', (route) => route.abort(), { times: 1 });
  await pressMainButton(popup);
  await capturePage(popup, 'passkey-add-failed', 'No passkey was added');
  await blockRedirect(popup, webOrigin);
  await pressMainButton(popup);
  await capturePage(popup, 'passkey-add-done', 'Passkey added');
  await popup.reload();
  await capturePage(popup, 'passkey-add-expired', 'This link has expired');
});

test('passkey page: already enrolled', async ({ app, account, email }) => {
  await enrolPasskey({ app, account, email });
  await app.captureScreen('account-passkey-added', VIEWPORT_HEIGHT);
  const popup = await account.openPasskeyPage('Add a passkey');
  await pressMainButton(popup);
  await capturePage(popup, 'passkey-add-duplicate', 'You already have a passkey');
});

test('passkey page: sign-in', async ({ app, account, email, webOrigin }) => {
  await enrolPasskey({ app, account, email });
  await account.signOut();
  const popup = await account.openPasskeyPage('Sign in with a passkey');
  await capturePage(popup, 'passkey-sign-in', 'Sign in with a passkey');

  const pendingRoutes = [];
  await popup.route('**/options', (route) => pendingRoutes.push(route));
  await pressMainButton(popup);
  await capturePage(popup, 'passkey-working', 'Confirm that it’s you');
  await pendingRoutes[0].abort();
  await capturePage(popup, 'passkey-sign-in-failed', 'We couldn’t sign you in');
  await popup.unroute('**/options');

  const unknownPasskeyReply = { status: 401, json: { code: 'unknown_passkey' } };
  await popup.route('**/verify', (route) => route.fulfill(unknownPasskeyReply), { times: 1 });
  await pressMainButton(popup);
  await capturePage(popup, 'passkey-sign-in-unknown', 'Passkey not recognised');
  await blockRedirect(popup, webOrigin);
  await pressMainButton(popup);
  await capturePage(popup, 'passkey-sign-in-done', 'Passkey accepted');

  await popup.addInitScript(() => delete globalThis.PublicKeyCredential);
  await popup.reload();
  await capturePage(popup, 'passkey-unsupported', 'Passkeys don’t work here');
});

test('passkey page: invalid link', async ({ page, api }) => {
  await page.goto(`${api.url}/passkey`);
  await capturePage(page, 'passkey-invalid-link', 'This link isn’t valid');
});

test('passkey page: unavailable', async ({ page, api }) => {
  const body = renderErrorPage(ERROR_STATES.unavailable);
  await page.route('**/passkey', (route) => route.fulfill({ body, contentType: 'text/html' }));
  await page.goto(`${api.url}/passkey`);
  await capturePage(page, 'passkey-unavailable', 'Please try again shortly');
});

test('code e-mail', async ({ page }) => {
  const { html, attachments } = createCodeMail('482913');
  const [{ cid, path }] = attachments;
  const logoUrl = `data:image/png;base64,${await readFile(path, 'base64')}`;
  await page.setContent(html.replace(`cid:${cid}`, logoUrl));
  await capturePage(page, 'email-sign-in-code', 'Your sign-in code');
});
