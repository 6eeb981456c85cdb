import type { ApiOutcome } from '../../api/ApiOutcome';
import type { SignInApi } from '../../api/signInApi';
import type { Session } from '../../domain/session';
import type { ServiceContext } from '../serviceContext';
import type { SessionService } from '../sessionService';
import { openPasskeyPage, type PasskeyOutcome } from './openPasskeyPage';

export interface SignInService {
  requestCode(email: string): Promise<ApiOutcome>;
  signInWithCode(email: string, code: string): Promise<ApiOutcome>;
  signInWithPasskey(): Promise<PasskeyOutcome>;
}

export function createSignInService(
  context: ServiceContext,
  api: SignInApi,
  session: SessionService,
): SignInService {
  async function completeSignIn(outcome: ApiOutcome<Session>): Promise<ApiOutcome> {
    if (outcome.result === 'success') await session.startSession(outcome.data);
    return outcome;
  }

  return {
    requestCode: api.requestCode,

    signInWithCode: async (email, code) => completeSignIn(await api.verifyCode(email, code)),

    async signInWithPasskey() {
      // The browser reports a page that failed to load as cancelled, which would hide the cause.
      const health = await api.checkHealth();
      if (health.result !== 'success') return health;

      const outcome = await openPasskeyPage(context, {});
      if (outcome.result !== 'success') return outcome;
      return completeSignIn(await api.exchangeGrant(outcome.data));
    },
  };
}
