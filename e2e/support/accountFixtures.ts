import { randomUUID } from 'node:crypto';

import type { ReceivedMail } from '../../dev/server/smtpInbox';
import { startDevApi } from '../../dev/server/startDevApi';
import { createAccountDriver } from './accountDriver';
import { test as appTest } from './fixtures';

interface Fixtures {
  account: ReturnType<typeof createAccountDriver>;
  /** An address that no other test uses. */
  email: string;
}

interface TestApi {
  url: string;
  mails: ReceivedMail[];
}

/** Connects the app to the real server, with a temporary database and an SMTP inbox. */
export const test = appTest.extend<Fixtures, { api: TestApi }>({
  api: [
    async ({ webOrigin }, provide) => {
      const mails: ReceivedMail[] = [];
      const api = await startDevApi({ port: 0, webOrigin, onMail: (mail) => mails.push(mail) });
      await provide({ url: api.url, mails });
      await api.close();
    },
    { scope: 'worker' },
  ],

  async page({ page, api }, provide) {
    await page.addInitScript((url) => (globalThis.testApiUrl = url), api.url);
    await provide(page);
  },

  account: ({ page, app, api }, provide) => provide(createAccountDriver(page, app, api.mails)),

  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  email: ({}, provide) => provide(`${randomUUID()}@example.com`),
});
