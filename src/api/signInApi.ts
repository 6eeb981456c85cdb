import { z } from 'zod/v3';

import { sessionSchema, type Session } from '../domain/session';
import type { AuthorizationGrant } from '../platform/AuthBrowser';
import { emptyReplySchema, type ApiClient } from './apiClient';
import type { ApiOutcome } from './ApiOutcome';

/** The calls that need no token. */
export interface SignInApi {
  checkHealth(): Promise<ApiOutcome>;
  requestCode(email: string): Promise<ApiOutcome>;
  verifyCode(email: string, code: string): Promise<ApiOutcome<Session>>;
  exchangeGrant(grant: AuthorizationGrant): Promise<ApiOutcome<Session>>;
}

export function createSignInApi({ sendRequest }: ApiClient): SignInApi {
  return {
    checkHealth: () => sendRequest({ method: 'GET', path: '/health', replySchema: z.unknown() }),

    requestCode: (email) =>
      sendRequest({
        method: 'POST',
        path: '/auth/code',
        body: { email },
        replySchema: emptyReplySchema,
      }),

    verifyCode: (email, code) =>
      sendRequest({
        method: 'POST',
        path: '/auth/verify',
        body: { email, code },
        replySchema: sessionSchema,
      }),

    exchangeGrant: (grant) =>
      sendRequest({ method: 'POST', path: '/auth/token', body: grant, replySchema: sessionSchema }),
  };
}
