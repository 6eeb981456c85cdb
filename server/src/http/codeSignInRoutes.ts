import { z } from 'zod';

import { CODE_LENGTH, parseEmail } from '../../../src/domain/credentials';
import type { AccountService } from '../services/accountService';
import type { CodeSignInService } from '../services/codeSignInService';
import type { HttpServer } from './httpServer';

const emailSchema = z.string().transform(parseEmail).pipe(z.string('must be an e-mail address'));
const codeSchema = z
  .string()
  .overwrite((text) => text.replace(/\s/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `must have ${CODE_LENGTH} digits`);

const codeBodySchema = z.object({ email: emailSchema });
const verifyBodySchema = z.object({ email: emailSchema, code: codeSchema });

export function registerCodeSignInRoutes(
  server: HttpServer,
  codeSignIn: CodeSignInService,
  accounts: AccountService,
): void {
  server.post('/auth/code', { schema: { body: codeBodySchema } }, async ({ body }, reply) => {
    await codeSignIn.sendCode(body.email);
    return reply.status(204).send();
  });

  server.post('/auth/verify', { schema: { body: verifyBodySchema } }, async ({ body }) => {
    const user = await codeSignIn.verifyCode(body.email, body.code);
    return accounts.startSession(user);
  });
}
