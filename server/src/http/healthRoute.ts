import type { Database } from '../database/database';
import type { HttpServer } from './httpServer';

/** Ignores SMTP: passkeys and sign-out work without it, so the instance should keep its traffic. */
export function registerHealthRoute(server: HttpServer, database: Database): void {
  server.get('/health', { config: { rateLimit: false }, logLevel: 'warn' }, async () => {
    await database.query('SELECT 1');
    return { status: 'ok' };
  });
}
