import { z } from 'zod';

/** The base64url length of a SHA-256 digest. */
const CODE_CHALLENGE_LENGTH = 43;

export const codeChallengeSchema = z.base64url().length(CODE_CHALLENGE_LENGTH);

const credentialSchema = z.object({
  id: z.base64url(),
  rawId: z.base64url(),
  type: z.literal('public-key'),
  clientExtensionResults: z.object({}),
});

export const registrationCredentialSchema = credentialSchema.extend({
  response: z.object({ clientDataJSON: z.base64url(), attestationObject: z.base64url() }),
});

export const authenticationCredentialSchema = credentialSchema.extend({
  response: z.object({
    clientDataJSON: z.base64url(),
    authenticatorData: z.base64url(),
    signature: z.base64url(),
  }),
});
