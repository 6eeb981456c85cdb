import { DatabaseError, Pool, type QueryResultRow } from 'pg';

import { ApiError } from '../ApiError';

export const CONNECTION_TIMEOUT_MS = 4000;
const QUERY_TIMEOUT_MS = 3000;

/** The SQLSTATE classes for connection failure, insufficient resources and shutdown. */
const OUTAGE_SQLSTATE_PATTERN = /^(08|53|57)/;

export interface Database {
  /** Rejects with `service_unavailable` when PostgreSQL is unreachable or does not respond. */
  query<Row extends QueryResultRow>(sql: string, parameters?: unknown[]): Promise<Row[]>;
  close(): Promise<void>;
}

function isOutage(error: unknown): boolean {
  // Socket errors and timeouts are plain errors; only a reply from PostgreSQL has a SQLSTATE.
  return !(error instanceof DatabaseError) || OUTAGE_SQLSTATE_PATTERN.test(error.code ?? '');
}

export function createDatabase(databaseUrl: string, onIdleError: (error: Error) => void): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  pool.on('error', onIdleError);

  return {
    async query<Row extends QueryResultRow>(sql: string, parameters: unknown[] = []) {
      try {
        return (await pool.query<Row>(sql, parameters)).rows;
      } catch (error) {
        if (!isOutage(error)) throw error;
        throw new ApiError('service_unavailable', 'The database is unavailable', { cause: error });
      }
    },
    close: () => pool.end(),
  };
}
