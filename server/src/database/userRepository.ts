import assert from 'node:assert';

import type { Database } from './database';

export interface User {
  id: string;
  email: string;
  createdAt: Date;
}

/** The select list that yields a `User`. */
export const USER_COLUMNS = 'users.id, users.email, users.created_at AS "createdAt"';

export interface UserRepository {
  findOrCreate(email: string): Promise<User>;
  /** Cascades to the user's sessions, tickets, passkeys and authorization codes. */
  delete(userId: string): Promise<void>;
}

export function createUserRepository(database: Database): UserRepository {
  return {
    async findOrCreate(email) {
      // DO NOTHING would return no row for an existing user.
      const [user] = await database.query<User>(
        `INSERT INTO users (email) VALUES ($1)
         ON CONFLICT (email) DO UPDATE SET email = excluded.email
         RETURNING ${USER_COLUMNS}`,
        [email],
      );
      assert(user, 'The upsert into users returned no row');
      return user;
    },

    async delete(userId) {
      await database.query('DELETE FROM users WHERE id = $1', [userId]);
    },
  };
}
