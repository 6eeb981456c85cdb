import { TEST_LOGIN } from '../../dev/testLogin';
import { test } from '../support/accountFixtures';
import { expect } from '../support/fixtures';

const EMPTY_STATE = /^No vehicle yet/;

const getStoredSession = (page) =>
  page.evaluate(() => JSON.parse(localStorage.getItem('secure.session')));

test.beforeEach(({ app }) => app.launchApp({ email: null }));

test('signs in with a mailed code', async ({ app, account, email, page }) => {
  const { code } = await account.requestCode(email);

  await page.keyboard.type(code);

  await expect(app.getText(EMPTY_STATE)).toBeVisible();
});

test('skips Sign-in after a reload while the API is unreachable', async ({
  app,
  account,
  email,
  api,
  page,
}) => {
  await account.signIn(email);
  await page.route(`${api.url}/**`, (route) => route.abort());

  await page.reload();

  await expect(app.getText(EMPTY_STATE)).toBeVisible();
});

test('gives the test login its two vehicles', async ({ app, account }) => {
  await account.requestCode(TEST_LOGIN.email);

  await app.fillField('Sign-in code', TEST_LOGIN.code);

  await expect(app.getButton(/^Willow/)).toBeVisible();
  await expect(app.getButton(/^Blue Van/)).toBeVisible();
});

test('signs in with an enrolled passkey', async ({ app, account, email }) => {
  await account.signIn(email);
  await app.pressButton('Settings');
  const enrolmentPage = await account.openPasskeyPage('Add a passkey');
  await enrolmentPage.getByRole('button', { name: 'Create a passkey' }).click();
  await expect(app.getText(/^Passkey added/)).toBeVisible();
  await account.signOut();

  const signInPage = await account.openPasskeyPage('Sign in with a passkey');
  await signInPage.getByRole('button', { name: 'Use my passkey' }).click();

  await app.pressButton('Settings');
  await expect(app.getText(email)).toBeVisible();
});

test("deletes the account and the phone's data", async ({ app, account, page }) => {
  await account.signIn(TEST_LOGIN.email);
  await expect(app.getButton(/^Blue Van/)).toBeVisible();
  const deletedSession = await getStoredSession(page);

  await app.pressButton('Settings');
  await app.pressButton('Delete my data');
  await app.pressButton('Delete everything');

  // The browser's SQLite writes slowly, and the test login has a day of readings.
  await expect(app.getText('Everything is deleted')).toBeVisible({ timeout: 60_000 });
  const remainingRows = await page.evaluate(async () => {
    const database = await globalThis.browserDependencies.openDatabase();
    return database.query('SELECT 1 FROM vehicles UNION SELECT 1 FROM readings', []);
  });
  expect(remainingRows).toEqual([]);
  await account.signIn(TEST_LOGIN.email);
  expect((await getStoredSession(page)).user.id).not.toBe(deletedSession.user.id);
});

test("shows a user's vehicles to no other user of the phone", async ({ app, account, email }) => {
  await account.signIn(TEST_LOGIN.email);
  await expect(app.getButton(/^Blue Van/)).toBeVisible();
  await app.pressButton('Settings');
  await account.signOut();

  await account.signIn(email);
  await expect(app.getText(EMPTY_STATE)).toBeVisible();

  await app.pressButton('Settings');
  await account.signOut();
  await account.signIn(TEST_LOGIN.email);
  await expect(app.getButton(/^Blue Van/)).toBeVisible();
});
