import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Session } from '../domain/session';

interface SessionState {
  launchStatus: 'loading' | 'failed' | 'ready';
  session: Session | null;
  /** True after the server rejected the token, until the next sign-in. */
  hasSessionExpired: boolean;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(): SessionStore {
  return createStore<SessionState>(() => ({
    launchStatus: 'loading',
    session: null,
    hasSessionExpired: false,
  }));
}
