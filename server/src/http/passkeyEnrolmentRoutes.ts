import { z } from 'zod';

import type { AccountService } from '../services/accountService';
import type { PasskeyEnrolmentService } from '../services/passkeyEnrolmentService';
import type { HttpServer } from './httpServer';
import { registrationCredentialSchema } from './passkeySchemas';

const optionsBodySchema = z.object({ ticket: z.string() });
const verifyBodySchema = z.object({ ticket: z.string(), credential: registrationCredentialSchema });

export function registerPasskeyEnrolmentRoutes(
  server: HttpServer,
  enrolment: PasskeyEnrolmentService,
  accounts: AccountService,
): void {
  server.post('/auth/passkey/ticket', async ({ headers }) => {
    const session = await accounts.requireSession(headers.authorization);
    return { ticket: await enrolment.createTicket(session) };
  });

  server.post(
    '/auth/passkey/enrolment/options',
    { schema: { body: optionsBodySchema } },
    ({ body }) => enrolment.createOptions(body.ticket),
  );

  server.post(
    '/auth/passkey/enrolment/verify',
    { schema: { body: verifyBodySchema } },
    async ({ body }, reply) => {
      await enrolment.addPasskey(body.ticket, body.credential);
      return reply.status(204).send();
    },
  );
}
