import type { ApiOutcome } from '../../api/ApiOutcome';
import type { AuthorizationGrant } from '../../platform/AuthBrowser';
import type { ServiceContext } from '../serviceContext';

export type PasskeyOutcome<Data = unknown> = ApiOutcome<Data> | { result: 'cancelled' };

/** With a `ticket` among `parameters` the page adds a passkey; without one it signs in. */
export async function openPasskeyPage(
  { authBrowser, apiUrl, crashReporter }: ServiceContext,
  parameters: Record<string, string>,
): Promise<PasskeyOutcome<AuthorizationGrant>> {
  try {
    const grant = await authBrowser.authorize(new URL('/passkey', apiUrl).href, parameters);
    return grant ? { result: 'success', data: grant } : { result: 'cancelled' };
  } catch (error) {
    crashReporter.reportError(error, 'passkey.authorize');
    return { result: 'passkeyFailed' };
  }
}
