import type { Page } from '@playwright/test';

import type { NotificationPermission } from '../../src/platform/Notifier';

/** Changes the permission as system settings do: the app reads it on returning to the foreground. */
export async function setNotificationPermission(page: Page, permission: NotificationPermission) {
  await page.evaluate(
    (state) => {
      globalThis.browserDependencies.notifier.store.setState(state);
      for (const value of ['hidden', 'visible']) {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      }
    },
    { permission },
  );
}
