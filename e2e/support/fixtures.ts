import { test as baseTest, expect } from '@playwright/test';

import { serveWebExport } from '../../dev/web/webExport';
import { createAppDriver } from './appDriver';

/** What libraries and the browser log for the preview, whatever the app does. */
const LIBRARY_MESSAGES = /useNativeDriver|^Failed to load resource|^Blocked aria-hidden/;

interface Fixtures {
  app: ReturnType<typeof createAppDriver>;
  /** Console warnings and errors. A test fails unless this is empty when it ends. */
  consoleProblems: string[];
}

export const test = baseTest.extend<Fixtures, { webOrigin: string }>({
  webOrigin: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide) => {
      const server = await serveWebExport();
      await provide(server.origin);
      server.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ webOrigin }, provide) => provide(webOrigin),

  app: ({ page }, provide) => provide(createAppDriver(page)),

  consoleProblems: [
    async ({ page }, provide) => {
      const problems: string[] = [];
      page.on('pageerror', (error) => problems.push(error.message));
      page.on('console', (message) => {
        const isProblem = ['warning', 'error'].includes(message.type());
        if (isProblem && !LIBRARY_MESSAGES.test(message.text())) problems.push(message.text());
      });
      await provide(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
