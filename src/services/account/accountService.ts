import type { AccountApi } from '../../api/accountApi';
import type { ServiceContext } from '../serviceContext';
import type { SessionService } from '../sessionService';
import { openPasskeyPage, type PasskeyOutcome } from './openPasskeyPage';

export interface AccountService {
  addPasskey(): Promise<PasskeyOutcome>;
  /** Takes effect at once. Offline, the phone forgets the token and the server lets it expire. */
  signOut(): void;
}

export function createAccountService(
  context: ServiceContext,
  api: AccountApi,
  session: SessionService,
): AccountService {
  return {
    async addPasskey() {
      const outcome = await api.createEnrolmentTicket();
      if (outcome.result !== 'success') return outcome;
      return openPasskeyPage(context, { ticket: outcome.data.ticket });
    },

    signOut() {
      if (!context.stores.session.getState().session) return;
      context.runDetached('account.revokeToken', api.revokeToken);
      session.endSession('signedOut');
    },
  };
}
