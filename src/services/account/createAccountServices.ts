import { createAccountApi } from '../../api/accountApi';
import { createApiClient } from '../../api/apiClient';
import { createSignInApi } from '../../api/signInApi';
import type { ServiceContext } from '../serviceContext';
import type { SessionService } from '../sessionService';
import type { SettingsService } from '../settingsService';
import type { VehicleService } from '../vehicleService';
import { createAccountService, type AccountService } from './accountService';
import { createDeletionService, type DeletionService } from './deletionService';
import { createSignInService, type SignInService } from './signInService';

/** The services that call the sign-in server. */
export interface AccountServices {
  signIn: SignInService;
  account: AccountService;
  deletion: DeletionService;
}

export function createAccountServices(
  context: ServiceContext,
  session: SessionService,
  vehicles: VehicleService,
  settings: SettingsService,
): AccountServices {
  const client = createApiClient({
    baseUrl: context.apiUrl,
    crashReporter: context.crashReporter,
    getToken: () => context.stores.session.getState().session?.token,
    onUnauthorized: () => session.endSession('expired'),
  });
  const accountApi = createAccountApi(client);
  const account = createAccountService(context, accountApi, session);

  return {
    signIn: createSignInService(context, createSignInApi(client), session),
    account,
    deletion: createDeletionService(context, accountApi, { account, session, vehicles, settings }),
  };
}
