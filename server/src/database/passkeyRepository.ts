import type { WebAuthnCredential } from '@simplewebauthn/server';

import type { Database } from './database';

interface Passkey extends WebAuthnCredential {
  userId: string;
}

interface PasskeyRow {
  user_id: string;
  public_key: Buffer;
  /** pg returns a bigint as a string. */
  signature_counter: string;
}

export interface PasskeyRepository {
  /** Returns false, and changes nothing, when the credential id is already registered. */
  insert(passkey: Passkey): Promise<boolean>;
  findById(credentialId: string): Promise<Passkey | undefined>;
  listByUser(userId: string): Promise<{ id: string }[]>;
  updateCounter(credentialId: string, counter: number): Promise<void>;
}

export function createPasskeyRepository(database: Database): PasskeyRepository {
  return {
    async insert({ id, userId, publicKey, counter }) {
      const insertedRows = await database.query(
        `INSERT INTO passkeys (credential_id, user_id, public_key, signature_counter)
         VALUES ($1, $2, $3, $4) ON CONFLICT DO NOTHING RETURNING 1`,
        [id, userId, publicKey, counter],
      );
      return insertedRows.length > 0;
    },

    async findById(credentialId) {
      const [row] = await database.query<PasskeyRow>(
        'SELECT user_id, public_key, signature_counter FROM passkeys WHERE credential_id = $1',
        [credentialId],
      );
      if (!row) return undefined;
      return {
        id: credentialId,
        userId: row.user_id,
        publicKey: new Uint8Array(row.public_key),
        counter: Number(row.signature_counter),
      };
    },

    listByUser: (userId) =>
      database.query('SELECT credential_id AS id FROM passkeys WHERE user_id = $1', [userId]),

    async updateCounter(credentialId, counter) {
      await database.query('UPDATE passkeys SET signature_counter = $2 WHERE credential_id = $1', [
        credentialId,
        counter,
      ]);
    },
  };
}
