import { z } from 'zod';

import type { AccountService } from '../services/accountService';
import type { PasskeySignInService } from '../services/passkeySignInService';
import type { HttpServer } from './httpServer';
import { authenticationCredentialSchema, codeChallengeSchema } from './passkeySchemas';

const tokenBodySchema = z.object({
  code: z.string(),
  codeVerifier: z.string(),
  redirectUri: z.string(),
});

export function registerPasskeySignInRoutes(
  server: HttpServer,
  passkeySignIn: PasskeySignInService,
  accounts: AccountService,
  redirectUris: string[],
): void {
  const verifyBodySchema = z.object({
    credential: authenticationCredentialSchema,
    codeChallenge: codeChallengeSchema,
    redirectUri: z.enum(redirectUris),
  });

  server.post('/auth/passkey/options', () => passkeySignIn.createOptions());

  server.post('/auth/passkey/verify', { schema: { body: verifyBodySchema } }, async ({ body }) => {
    const { credential, ...binding } = body;
    return { code: await passkeySignIn.verifyPasskey(credential, binding) };
  });

  server.post('/auth/token', { schema: { body: tokenBodySchema } }, async ({ body }) => {
    const user = await passkeySignIn.redeemGrant(body);
    return accounts.startSession(user);
  });
}
