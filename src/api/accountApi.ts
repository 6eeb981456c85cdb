import { z } from 'zod/v3';

import { emptyReplySchema, type ApiClient } from './apiClient';
import type { ApiOutcome } from './ApiOutcome';

const ticketSchema = z.object({ ticket: z.string() });

/** The calls of a signed-in user. */
export interface AccountApi {
  createEnrolmentTicket(): Promise<ApiOutcome<{ ticket: string }>>;
  revokeToken(): Promise<ApiOutcome>;
  deleteAccount(): Promise<ApiOutcome>;
}

export function createAccountApi({ sendRequest }: ApiClient): AccountApi {
  return {
    createEnrolmentTicket: () =>
      sendRequest({
        method: 'POST',
        path: '/auth/passkey/ticket',
        body: {},
        isAuthenticated: true,
        replySchema: ticketSchema,
      }),

    revokeToken: () =>
      sendRequest({
        method: 'POST',
        path: '/auth/sign-out',
        body: {},
        isAuthenticated: true,
        replySchema: emptyReplySchema,
      }),

    deleteAccount: () =>
      sendRequest({
        method: 'DELETE',
        path: '/me',
        isAuthenticated: true,
        replySchema: emptyReplySchema,
      }),
  };
}
