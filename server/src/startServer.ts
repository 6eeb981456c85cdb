import { MINUTE_MS } from '../../src/domain/time';
import type { Config } from './config';
import { createDatabase } from './database/database';
import { migrateDatabase } from './database/migrateDatabase';
import { pruneExpiredRows } from './database/pruneExpiredRows';
import { createHttpServer } from './http/httpServer';
import { registerRoutes } from './http/registerRoutes';
import { type LogStream, summarizeError } from './logging';
import { createMailer } from './mail/mailer';
import type { CodeGenerator } from './services/codeSignInService';

const PRUNE_INTERVAL_MS = 10 * MINUTE_MS;

interface ServerOptions {
  config: Config;
  generateCode: CodeGenerator;
  /** Defaults to standard output. */
  logStream?: LogStream;
}

export interface RunningServer {
  /** Finishes the requests in progress, then releases the port and all connections. */
  close(): Promise<void>;
}

/** Migrates the database and starts listening. */
export async function startServer({
  config,
  generateCode,
  logStream,
}: ServerOptions): Promise<RunningServer> {
  const server = await createHttpServer(config, logStream);
  await migrateDatabase(config.DATABASE_URL, server.log);

  const database = createDatabase(config.DATABASE_URL, (error) => {
    server.log.warn({ error: summarizeError(error) }, 'An idle database connection failed');
  });
  const mailer = createMailer(config.SMTP_URL, config.MAIL_FROM);
  registerRoutes(server, { config, database, mailer, generateCode });
  await server.listen({ host: config.HOST, port: config.PORT });

  const pruneTimer = setInterval(() => {
    pruneExpiredRows(database).catch((error: unknown) => {
      server.log.error({ error: summarizeError(error) }, 'Pruning expired rows failed');
    });
  }, PRUNE_INTERVAL_MS);

  return {
    async close() {
      server.log.info('Shutting down');
      clearInterval(pruneTimer);
      await server.close();
      mailer.close();
      await database.close();
    },
  };
}
