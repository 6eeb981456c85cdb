import assert from 'node:assert';

import type { KeyedHash } from '../secrets';
import type { Database } from './database';

interface CodeRequestCounter {
  requestCount: number;
  secondsUntilReset: number;
}

/** Counts an address's code requests in a one-hour window that starts with its first request. */
export interface CodeRequestCounterRepository {
  increment(email: string): Promise<CodeRequestCounter>;
  decrement(email: string): Promise<void>;
}

export function createCodeRequestCounterRepository(
  database: Database,
  hash: KeyedHash,
): CodeRequestCounterRepository {
  return {
    async increment(email) {
      const [counter] = await database.query<CodeRequestCounter>(
        `INSERT INTO code_request_counters AS counter (email_hash, request_count, expires_at)
         VALUES ($1, 1, now() + interval '1 hour')
         ON CONFLICT (email_hash) DO UPDATE SET
           request_count =
             CASE WHEN counter.expires_at > now() THEN counter.request_count + 1 ELSE 1 END,
           expires_at =
             CASE WHEN counter.expires_at > now() THEN counter.expires_at ELSE excluded.expires_at END
         RETURNING
           request_count AS "requestCount",
           ceil(extract(epoch FROM expires_at - now()))::integer AS "secondsUntilReset"`,
        [hash(email)],
      );
      assert(counter, 'The upsert into code_request_counters returned no row');
      return counter;
    },

    async decrement(email) {
      await database.query(
        'UPDATE code_request_counters SET request_count = request_count - 1 WHERE email_hash = $1',
        [hash(email)],
      );
    },
  };
}
