import { test } from '../support/accountFixtures';
import { VIEWPORT_HEIGHT } from '../support/appDriver';

const EMAIL = 'owner@example.com';
const LONG_EMAIL = 'the.wandering.holiday.home@touring-club.example.com';

const REQUEST_FAILURES = [
  ['rate-limited', /in 45 minutes/, 429, 'rate_limited'],
  ['server-error', /in a moment/, 503, 'service_unavailable'],
  ['undeliverable', /cannot send mail/, 400, 'undeliverable_email'],
];

const RETRY_HEADERS = { 'Retry-After': '2700', 'Access-Control-Expose-Headers': 'Retry-After' };

async function openAccountSection(app) {
  await app.pressButton('Settings');
  await app.getButton('Delete my data').scrollIntoViewIfNeeded();
}

test('sign-in: e-mail', async ({ app, page }) => {
  await app.launchApp({ email: null });
  await app.captureState('sign-in-email', 'Send me a code');
  await app.fillField('E-mail address', 'owner@example');
  await app.pressButton('Send me a code');
  await app.captureState('sign-in-invalid-email', 'Enter an address like');

  await app.fillField('E-mail address', EMAIL);
  await page.route('**/auth/code', (route) => route.abort());
  await app.pressButton('Send me a code');
  await app.captureState('sign-in-offline', 'Sign-in needs a connection');
  for (const [name, expectedText, status, code] of REQUEST_FAILURES) {
    await page.route('**/auth/code', (route) =>
      route.fulfill({ status, json: { code }, headers: RETRY_HEADERS }),
    );
    await app.pressButton('Send me a code');
    await app.captureState(`sign-in-${name}`, expectedText);
  }
  await page.route('**/auth/code', () => {});
  await app.pressButton('Send me a code');
  await app.captureState('sign-in-sending', 'Sending your code');
});

test('sign-in: code', async ({ app, account, page }) => {
  await page.clock.install();
  await app.launchApp({ email: null });
  const { code } = await account.requestCode(EMAIL);
  await app.fillField('Sign-in code', '482');
  await app.captureState('sign-in-code', 'Send a new code in');
  await page.clock.fastForward('00:30');
  await app.pressButton('Send a new code');
  await app.captureState('sign-in-code-resent', 'We sent a new code');
  await page.clock.fastForward('00:30');
  await app.fillField('Sign-in code', code);
  await app.captureState('sign-in-code-wrong', 'wrong or has expired');
  await page.route('**/auth/verify', (route) => route.abort());
  await app.fillField('Sign-in code', '482913');
  await app.captureState('sign-in-code-offline', 'Sign-in needs a connection');
});

test('sign-in: passkey failed', async ({ app, page }) => {
  await app.launchApp({ email: null });
  await page.evaluate(() => {
    globalThis.browserDependencies.authBrowser.authorize = async () => ({
      code: 'unissued-code',
      codeVerifier: 'v'.repeat(43),
      redirectUri: 'hitchlight://passkey',
    });
  });
  await app.pressButton('Sign in with a passkey');
  await app.captureState('sign-in-passkey-failed', 'Passkey sign-in failed');
});

test('account: sign-out and deletion', async ({ app, page }) => {
  await app.launchApp({ email: EMAIL });
  await openAccountSection(app);
  await app.captureState('account-section', EMAIL, VIEWPORT_HEIGHT);
  await app.pressButton('Sign out');
  await app.captureState('account-sign-out', 'Sign out?', VIEWPORT_HEIGHT);
  await app.pressButton('Cancel');

  await app.pressButton('Delete my data');
  await app.captureState('account-delete', 'Delete your data?', VIEWPORT_HEIGHT);
  await page.route('**/me', (route) => route.abort(), { times: 1 });
  await app.pressButton('Delete everything');
  await app.captureState('account-delete-failed', 'did not confirm', VIEWPORT_HEIGHT);
  // The server never issued the stored token, so it answers 401.
  await app.pressButton('Try again');
  await app.captureState('account-delete-rejected', 'refused the request', VIEWPORT_HEIGHT);
  await app.pressButton('Sign in again');
  await app.captureState('sign-in-expired', 'Alarms have stopped');
});

test('account: small phone', async ({ app, account, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.launchApp({ email: null });
  await app.captureState('sign-in-email-small', 'Send me a code', VIEWPORT_HEIGHT);
  await page.route('**/auth/code', (route) => route.abort(), { times: 1 });
  await app.fillField('E-mail address', LONG_EMAIL);
  await app.pressButton('Send me a code');
  await app.captureState('sign-in-offline-small', 'Sign-in needs a connection', VIEWPORT_HEIGHT);
  const { code } = await account.requestCode(LONG_EMAIL);
  await app.captureState('sign-in-code-small', LONG_EMAIL, VIEWPORT_HEIGHT);

  await app.fillField('Sign-in code', code);
  await openAccountSection(app);
  await app.captureState('account-section-small', LONG_EMAIL, VIEWPORT_HEIGHT);
  await app.pressButton('Delete my data');
  await app.captureState('account-delete-small', 'Delete your data?', VIEWPORT_HEIGHT);
  await page.route('**/me', (route) => route.abort(), { times: 1 });
  await app.pressButton('Delete everything');
  await app.captureState('account-delete-failed-small', 'did not confirm', VIEWPORT_HEIGHT);
});

test('account: deleted', async ({ app, account, email, page }) => {
  await app.launchApp({ email: null });
  await account.signIn(email);
  await openAccountSection(app);
  await app.pressButton('Delete my data');
  await page.route('**/me', (route) => route.abort(), { times: 1 });
  await app.pressButton('Delete everything');
  await app.pressButton('Delete from this phone only');
  await app.captureState('account-deleted-locally', 'Deleted from this phone only');

  await account.signIn(email);
  await openAccountSection(app);
  await app.pressButton('Delete my data');
  await app.pressButton('Delete everything');
  await app.captureState('account-deleted', 'Everything is deleted');
});
