import type { KeyedHash } from '../secrets';
import type { Database } from './database';

const CHALLENGE_LIFETIME_MINUTES = 5;

export interface PasskeyChallengeRepository {
  insert(challenge: string): Promise<void>;
  /** Returns whether `challenge` was valid. It is valid at most once. */
  consume(challenge: string): Promise<boolean>;
}

export function createPasskeyChallengeRepository(
  database: Database,
  hash: KeyedHash,
): PasskeyChallengeRepository {
  return {
    async insert(challenge) {
      await database.query(
        `INSERT INTO passkey_challenges (challenge_hash, expires_at)
         VALUES ($1, now() + make_interval(mins => $2))`,
        [hash(challenge), CHALLENGE_LIFETIME_MINUTES],
      );
    },

    async consume(challenge) {
      const deletedRows = await database.query(
        'DELETE FROM passkey_challenges WHERE challenge_hash = $1 AND expires_at > now() RETURNING 1',
        [hash(challenge)],
      );
      return deletedRows.length > 0;
    },
  };
}
