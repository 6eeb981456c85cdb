import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AccountApi } from '../../api/accountApi';
import type { ApiFailure } from '../../api/ApiOutcome';
import type { ServiceContext } from '../serviceContext';
import type { SessionService } from '../sessionService';
import type { SettingsService } from '../settingsService';
import type { VehicleService } from '../vehicleService';
import type { AccountService } from './accountService';

export type DeletionScope = 'all' | 'local';

/** What Sign-in says about the last deletion. It is cleared when the session changes. */
interface DeletionState {
  completedScope: DeletionScope | null;
  /** The user whose deletion got a 401, which signed them out with their data still stored. */
  rejectedUserId: string | null;
}

const INITIAL_STATE: DeletionState = { completedScope: null, rejectedUserId: null };

/** Both deletions reject, and leave the user signed in, when the database cannot be written. */
export interface DeletionService {
  store: StoreApi<DeletionState>;
  /** Deletes the signed-in user's account and, if the server confirms that, the local data. */
  deleteAllData(userId: string): Promise<{ result: 'success' } | ApiFailure>;
  /** Deletes the vehicles of `userId`, resets the settings and signs out. Other users' data stays. */
  deleteLocalData(userId: string): Promise<void>;
  dismissRejection(): void;
}

interface DeletionDependencies {
  account: AccountService;
  session: SessionService;
  vehicles: VehicleService;
  settings: SettingsService;
}

export function createDeletionService(
  context: ServiceContext,
  api: AccountApi,
  { account, session, vehicles, settings }: DeletionDependencies,
): DeletionService {
  const { stores, repositories, crashReporter, runDetached } = context;
  const store = createStore(() => INITIAL_STATE);
  // A deleted account's token gets a 401, so a retry after a database failure skips the server.
  let deletedUserId: string | undefined;

  stores.session.subscribe(() => store.setState(INITIAL_STATE));

  async function completeDeletion(userId: string, completedScope: DeletionScope): Promise<void> {
    for (const { id } of await repositories.vehicles.listVehicles(userId)) {
      await vehicles.removeVehicle(id);
    }
    settings.resetSettings();
    // Deleting the account has already revoked its token.
    if (userId === deletedUserId) session.endSession('signedOut');
    else account.signOut();
    store.setState({ completedScope, rejectedUserId: null });
    runDetached('database.compact', repositories.compactDatabase);
    runDetached('crashReporter.clear', crashReporter.clearStoredData);
  }

  return {
    store,
    deleteLocalData: (userId) => completeDeletion(userId, 'local'),
    dismissRejection: () => store.setState({ rejectedUserId: null }),

    async deleteAllData(userId) {
      if (userId !== deletedUserId) {
        const outcome = await api.deleteAccount();
        if (outcome.result === 'sessionExpired') store.setState({ rejectedUserId: userId });
        if (outcome.result !== 'success') return outcome;
        deletedUserId = userId;
      }
      await completeDeletion(userId, 'all');
      return { result: 'success' };
    },
  };
}
