import type { Database } from './database';

export async function pruneExpiredRows(database: Database): Promise<void> {
  await database.query(`
    DELETE FROM sign_in_codes WHERE expires_at <= now();
    DELETE FROM code_request_counters WHERE expires_at <= now();
    DELETE FROM sessions WHERE expires_at <= now();
    DELETE FROM passkey_challenges WHERE expires_at <= now();
    DELETE FROM enrolment_tickets WHERE expires_at <= now();
    DELETE FROM authorization_codes WHERE expires_at <= now();
  `);
}
