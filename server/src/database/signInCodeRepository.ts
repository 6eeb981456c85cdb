import type { KeyedHash } from '../secrets';
import type { Database } from './database';

export const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

export interface SignInCodeRepository {
  /** Stores `code` as the only valid code for `email`. */
  replace(email: string, code: string): Promise<void>;
  /** Counts one attempt and returns whether `code` was valid. It is valid at most once. */
  consume(email: string, code: string): Promise<boolean>;
  delete(email: string): Promise<void>;
}

export function createSignInCodeRepository(
  database: Database,
  hash: KeyedHash,
): SignInCodeRepository {
  /** Includes `email`, so that equal codes of different addresses have different hashes. */
  function hashCode(email: string, code: string): Buffer {
    return hash(`${email}:${code}`);
  }

  return {
    async replace(email, code) {
      await database.query(
        `INSERT INTO sign_in_codes (email_hash, code_hash, expires_at)
         VALUES ($1, $2, now() + make_interval(mins => $3))
         ON CONFLICT (email_hash) DO UPDATE SET
           code_hash = excluded.code_hash,
           expires_at = excluded.expires_at,
           attempt_count = 0,
           is_used = false`,
        [hash(email), hashCode(email, code), CODE_LIFETIME_MINUTES],
      );
    },

    async consume(email, code) {
      // One statement compares and counts, so the row lock serializes concurrent attempts.
      const [attempt] = await database.query<{ isMatch: boolean }>(
        `UPDATE sign_in_codes SET attempt_count = attempt_count + 1, is_used = (code_hash = $2)
         WHERE email_hash = $1 AND NOT is_used AND attempt_count < $3 AND expires_at > now()
         RETURNING is_used AS "isMatch"`,
        [hash(email), hashCode(email, code), MAX_ATTEMPT_COUNT],
      );
      return attempt?.isMatch ?? false;
    },

    async delete(email) {
      await database.query('DELETE FROM sign_in_codes WHERE email_hash = $1', [hash(email)]);
    },
  };
}
