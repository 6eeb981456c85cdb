import { ApiError } from '../ApiError';
import type { Repositories } from '../database/repositories';
import type { Session } from '../database/sessionRepository';
import type { User } from '../database/userRepository';

export interface AccountService {
  startSession(user: User): Promise<{ token: string; user: User }>;
  /** Rejects with `invalid_token` unless `authorizationHeader` holds a valid bearer token. */
  requireSession(authorizationHeader: string | undefined): Promise<Session>;
  endSession(session: Session): Promise<void>;
  deleteAccount(user: User): Promise<void>;
}

export function createAccountService({
  users,
  sessions,
  signInCodes,
}: Repositories): AccountService {
  return {
    async startSession(user) {
      return { token: await sessions.create(user.id), user };
    },

    async requireSession(authorizationHeader) {
      const token = authorizationHeader?.match(/^Bearer +(\S+)$/i)?.[1];
      const session = token ? await sessions.findByToken(token) : undefined;
      if (!session) {
        throw new ApiError('invalid_token', 'The bearer token is missing, expired or revoked');
      }
      return session;
    },

    endSession: (session) => sessions.delete(session.id),

    async deleteAccount(user) {
      // The user goes last, so that the token still authorizes a retry after a failure.
      await signInCodes.delete(user.email);
      await users.delete(user.id);
    },
  };
}
