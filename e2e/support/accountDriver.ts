import { expect, type Page } from '@playwright/test';

import type { ReceivedMail } from '../../dev/server/smtpInbox';
import type { createAppDriver } from './appDriver';

const AUTHENTICATOR_OPTIONS = {
  protocol: 'ctap2',
  transport: 'internal',
  hasResidentKey: true,
  hasUserVerification: true,
  isUserVerified: true,
} as const;

export function createAccountDriver(
  page: Page,
  app: ReturnType<typeof createAppDriver>,
  mails: ReceivedMail[],
) {
  // A virtual authenticator ends with its window, so each popup gets the earlier credentials.
  const credentials = [];

  async function addAuthenticator(target: Page) {
    const session = await target.context().newCDPSession(target);
    await session.send('WebAuthn.enable');
    const { authenticatorId } = await session.send('WebAuthn.addVirtualAuthenticator', {
      options: AUTHENTICATOR_OPTIONS,
    });
    for (const credential of credentials) {
      await session.send('WebAuthn.addCredential', { authenticatorId, credential });
    }
    session.on('WebAuthn.credentialAdded', ({ credential }) => credentials.push(credential));
  }

  /** Returns the mail that the server sent. */
  async function requestCode(email: string) {
    await app.fillField('E-mail address', email);
    await app.pressButton('Send me a code');
    await expect(app.getText('Check your e-mail')).toBeVisible();
    return mails.findLast(({ to }) => to === email);
  }

  return {
    requestCode,

    async signIn(email: string) {
      const { code } = await requestCode(email);
      await app.fillField('Sign-in code', code);
      await expect(app.getButton('Settings')).toBeVisible();
    },

    /** Starts on Settings. */
    async signOut() {
      await app.pressButton('Sign out');
      await app.pressButton('Sign out and stop alarms');
    },

    /** Presses `buttonName` and returns the popup that opens, with a virtual authenticator. */
    async openPasskeyPage(buttonName: string) {
      const [popup] = await Promise.all([page.waitForEvent('popup'), app.pressButton(buttonName)]);
      await popup.waitForLoadState();
      await addAuthenticator(popup);
      return popup;
    },
  };
}
