import { randomUUID } from 'node:crypto';

import { Client, escapeIdentifier } from 'pg';

const DEFAULT_SERVER_URL = 'postgres://postgres:postgres@localhost:5432';
const CONNECTION_TIMEOUT_MS = 5000;
const SETUP_HINT =
  'Start PostgreSQL and set DATABASE_URL to postgres://user:password@host:port, with a role that can create databases.';

export interface DevDatabase {
  url: string;
  /** Drops a temporary database and keeps a named one. */
  release(): Promise<void>;
}

function getServerUrl(): URL {
  const url = String(process.env.DATABASE_URL || DEFAULT_SERVER_URL);
  if (!URL.canParse(url)) throw new Error(`DATABASE_URL is not a URL. ${SETUP_HINT}`);
  return new URL(url);
}

async function runAdminQuery(sql: string, parameters: string[] = []): Promise<unknown[]> {
  const url = getServerUrl();
  // pg defaults to a database named after the role, which most roles lack.
  if (url.pathname.length <= 1) url.pathname = '/postgres';

  const client = new Client({
    connectionString: url.href,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return (await client.query<object>(sql, parameters)).rows;
  } catch (cause) {
    // A refused connection to a host with several addresses has a code and an empty message.
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new Error(`Cannot use PostgreSQL at ${url.host} (${message || code}). ${SETUP_HINT}`, {
      cause,
    });
  } finally {
    await client.end();
  }
}

/** Creates `databaseName` unless it exists. Without a name, creates a temporary database. */
export async function createDevDatabase(databaseName?: string): Promise<DevDatabase> {
  const isTemporary = databaseName === undefined;
  const name = databaseName ?? `hitchlight_test_${randomUUID().replaceAll('-', '')}`;

  const existingRows = await runAdminQuery('SELECT 1 FROM pg_database WHERE datname = $1', [name]);
  if (existingRows.length === 0) await runAdminQuery(`CREATE DATABASE ${escapeIdentifier(name)}`);

  const url = getServerUrl();
  url.pathname = `/${name}`;
  return {
    url: url.href,
    async release() {
      if (isTemporary) await runAdminQuery(`DROP DATABASE ${escapeIdentifier(name)} WITH (FORCE)`);
    },
  };
}
