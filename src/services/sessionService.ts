import { parseJson } from '../domain/json';
import { sessionSchema, type Session } from '../domain/session';
import type { MonitoringService } from './monitoring/monitoringService';
import type { ServiceContext } from './serviceContext';

const SESSION_KEY = 'session';

/** Set with each sign-in. The iOS keychain outlives a reinstall; this marker does not. */
const INSTALL_MARKER_KEY = 'installMarker';

/** Ties monitoring to the signed-in user. It never uses the network. */
export interface SessionService {
  /** Resumes the stored session, if there is one. Rejects when storage cannot be read. */
  restoreSession(): Promise<void>;
  startSession(session: Session): Promise<void>;
  /** Stops monitoring and forgets the token. The user's data stays for their next sign-in. */
  endSession(reason: 'signedOut' | 'expired'): void;
}

export function createSessionService(
  context: ServiceContext,
  monitoring: MonitoringService,
): SessionService {
  const { stores, secureStorage, keyValueStorage, backgroundWriter } = context;

  /** Resolves with false if the session was ended or replaced while its vehicles were loading. */
  async function activateSession(session: Session): Promise<boolean> {
    const isMonitoring = await monitoring.startMonitoring(session.user.id);
    if (isMonitoring) stores.session.setState({ session, hasSessionExpired: false });
    return isMonitoring;
  }

  return {
    async restoreSession() {
      if ((await keyValueStorage.getItem(INSTALL_MARKER_KEY)) === null) {
        await secureStorage.removeItem(SESSION_KEY);
        return;
      }
      const json = await secureStorage.getItem(SESSION_KEY);
      const session = json === null ? undefined : sessionSchema.safeParse(parseJson(json)).data;
      if (session) await activateSession(session);
    },

    async startSession(session) {
      await keyValueStorage.setItem(INSTALL_MARKER_KEY, 'true');
      if (!(await activateSession(session))) return;
      backgroundWriter.enqueueWrite(SESSION_KEY, () =>
        secureStorage.setItem(SESSION_KEY, JSON.stringify(session)),
      );
    },

    endSession(reason) {
      stores.session.setState({ session: null, hasSessionExpired: reason === 'expired' });
      monitoring.stopMonitoring();
      backgroundWriter.enqueueWrite(SESSION_KEY, () => secureStorage.removeItem(SESSION_KEY));
    },
  };
}
