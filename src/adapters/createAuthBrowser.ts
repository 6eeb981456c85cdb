import { AuthRequest, type AuthSessionResult, makeRedirectUri } from 'expo-auth-session';
import { Linking, Platform } from 'react-native';

import type { AuthBrowser } from '../platform/AuthBrowser';

const CLIENT_ID = 'hitchlight';
const REDIRECT_PATH = 'passkey';
const LATE_REDIRECT_TIMEOUT_MS = 500;

/**
 * Android races the redirect against the app's return to the foreground, and reports `dismiss`
 * when the redirect is second. This function still returns that redirect's result.
 */
async function promptForResult(request: AuthRequest, pageUrl: string): Promise<AuthSessionResult> {
  let redirectUrl: string | undefined;
  const subscription = Linking.addEventListener('url', ({ url }) => {
    if (url.startsWith(request.redirectUri)) redirectUrl = url;
  });

  try {
    const result = await request.promptAsync({ authorizationEndpoint: pageUrl });
    if (Platform.OS !== 'android' || result.type !== 'dismiss') return result;

    await new Promise((resolve) => setTimeout(resolve, LATE_REDIRECT_TIMEOUT_MS));
    return redirectUrl === undefined ? result : request.parseReturnUrl(redirectUrl);
  } finally {
    subscription.remove();
  }
}

export function createAuthBrowser(): AuthBrowser {
  return {
    async authorize(pageUrl, extraParameters) {
      // Without `native`, a development build can put the bundler's host into the URI.
      const redirectUri = makeRedirectUri({
        native: `hitchlight://${REDIRECT_PATH}`,
        path: REDIRECT_PATH,
      });
      const request = new AuthRequest({
        clientId: CLIENT_ID,
        redirectUri,
        extraParams: extraParameters,
      });

      const result = await promptForResult(request, pageUrl);
      if (result.type === 'error' && result.error?.code !== 'access_denied') {
        throw new Error(`Authorization failed with error code ${result.error?.code}`);
      }
      if (result.type !== 'success') return null;

      const { code } = result.params;
      const { codeVerifier } = request;
      if (!code || !codeVerifier) throw new Error('Authorization redirect has no code parameter');
      return { code, codeVerifier, redirectUri };
    },
  };
}
