import type { AccountService } from '../services/accountService';
import type { HttpServer } from './httpServer';

export function registerAccountRoutes(server: HttpServer, accounts: AccountService): void {
  server.post('/auth/sign-out', async ({ headers }, reply) => {
    const session = await accounts.requireSession(headers.authorization);
    await accounts.endSession(session);
    return reply.status(204).send();
  });

  server.delete('/me', async ({ headers }, reply) => {
    const { user } = await accounts.requireSession(headers.authorization);
    await accounts.deleteAccount(user);
    return reply.status(204).send();
  });
}
