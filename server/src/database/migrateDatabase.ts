import path from 'node:path';

import type { FastifyBaseLogger } from 'fastify';
import { runner } from 'node-pg-migrate';
import { Client } from 'pg';

import { CONNECTION_TIMEOUT_MS } from './database';

/** Applies the pending migrations. Instances that start together wait for each other. */
export async function migrateDatabase(
  databaseUrl: string,
  logger: FastifyBaseLogger,
): Promise<void> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((error: unknown) => {
    throw new Error('Cannot connect to PostgreSQL at DATABASE_URL', { cause: error });
  });
  try {
    await runner({
      dbClient: client,
      dir: path.join(__dirname, '../../migrations'),
      direction: 'up',
      migrationsTable: 'migrations',
      advisoryLockMode: 'wait',
      logger,
    });
  } finally {
    await client.end();
  }
}
