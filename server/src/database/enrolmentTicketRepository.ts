import { generateToken, type KeyedHash } from '../secrets';
import type { Database } from './database';
import { type User, USER_COLUMNS } from './userRepository';

const TICKET_LIFETIME_MINUTES = 5;

/** A ticket lets the browser add one passkey without seeing the session's bearer token. */
export interface EnrolmentTicketRepository {
  create(sessionId: string): Promise<string>;
  findUser(ticket: string): Promise<User | undefined>;
  /** Returns whether `ticket` was valid. It is valid at most once. */
  consume(ticket: string): Promise<boolean>;
}

export function createEnrolmentTicketRepository(
  database: Database,
  hash: KeyedHash,
): EnrolmentTicketRepository {
  return {
    async create(sessionId) {
      const ticket = generateToken();
      await database.query(
        `INSERT INTO enrolment_tickets (ticket_hash, session_id, expires_at)
         VALUES ($1, $2, now() + make_interval(mins => $3))`,
        [hash(ticket), sessionId, TICKET_LIFETIME_MINUTES],
      );
      return ticket;
    },

    async findUser(ticket) {
      const [user] = await database.query<User>(
        `SELECT ${USER_COLUMNS} FROM enrolment_tickets
         JOIN sessions ON sessions.id = enrolment_tickets.session_id
         JOIN users ON users.id = sessions.user_id
         WHERE ticket_hash = $1 AND enrolment_tickets.expires_at > now()`,
        [hash(ticket)],
      );
      return user;
    },

    async consume(ticket) {
      const deletedRows = await database.query(
        'DELETE FROM enrolment_tickets WHERE ticket_hash = $1 AND expires_at > now() RETURNING 1',
        [hash(ticket)],
      );
      return deletedRows.length > 0;
    },
  };
}
