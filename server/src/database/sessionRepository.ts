import { generateToken, type KeyedHash } from '../secrets';
import type { Database } from './database';
import { type User, USER_COLUMNS } from './userRepository';

/** Covers a winter in storage. A 401 signs the owner out, which stops their alarms. */
const SESSION_LIFETIME_DAYS = 365;

export interface Session {
  id: string;
  user: User;
}

export interface SessionRepository {
  /** Returns the new session's bearer token. */
  create(userId: string): Promise<string>;
  findByToken(token: string): Promise<Session | undefined>;
  delete(sessionId: string): Promise<void>;
}

export function createSessionRepository(database: Database, hash: KeyedHash): SessionRepository {
  return {
    async create(userId) {
      const token = generateToken();
      await database.query(
        `INSERT INTO sessions (token_hash, user_id, expires_at)
         VALUES ($1, $2, now() + make_interval(days => $3))`,
        [hash(token), userId, SESSION_LIFETIME_DAYS],
      );
      return token;
    },

    async findByToken(token) {
      const [row] = await database.query<User & { sessionId: string }>(
        `SELECT sessions.id AS "sessionId", ${USER_COLUMNS}
         FROM sessions JOIN users ON users.id = sessions.user_id
         WHERE token_hash = $1 AND expires_at > now()`,
        [hash(token)],
      );
      if (!row) return undefined;
      const { sessionId, ...user } = row;
      return { id: sessionId, user };
    },

    async delete(sessionId) {
      await database.query('DELETE FROM sessions WHERE id = $1', [sessionId]);
    },
  };
}
