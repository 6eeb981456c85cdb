import { generateToken, type KeyedHash } from '../secrets';
import type { Database } from './database';
import { type User, USER_COLUMNS } from './userRepository';

/** Leaves time to tap "Return to the app" when the browser blocks the automatic redirect. */
const AUTHORIZATION_CODE_LIFETIME_MINUTES = 5;

/** The values that tie an authorization code to the app instance that opened the passkey page. */
export interface PkceBinding {
  codeChallenge: string;
  redirectUri: string;
}

export interface AuthorizationCodeRepository {
  create(userId: string, binding: PkceBinding): Promise<string>;
  /** Returns what `code` was issued for. It is valid at most once. */
  consume(code: string): Promise<(PkceBinding & { user: User }) | undefined>;
}

export function createAuthorizationCodeRepository(
  database: Database,
  hash: KeyedHash,
): AuthorizationCodeRepository {
  return {
    async create(userId, { codeChallenge, redirectUri }) {
      const code = generateToken();
      await database.query(
        `INSERT INTO authorization_codes (code_hash, user_id, code_challenge, redirect_uri, expires_at)
         VALUES ($1, $2, $3, $4, now() + make_interval(mins => $5))`,
        [hash(code), userId, codeChallenge, redirectUri, AUTHORIZATION_CODE_LIFETIME_MINUTES],
      );
      return code;
    },

    async consume(code) {
      const [row] = await database.query<User & PkceBinding>(
        `DELETE FROM authorization_codes USING users
         WHERE code_hash = $1 AND expires_at > now() AND users.id = user_id
         RETURNING code_challenge AS "codeChallenge", redirect_uri AS "redirectUri", ${USER_COLUMNS}`,
        [hash(code)],
      );
      if (!row) return undefined;
      const { codeChallenge, redirectUri, ...user } = row;
      return { codeChallenge, redirectUri, user };
    },
  };
}
