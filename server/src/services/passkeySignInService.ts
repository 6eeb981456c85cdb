import { createHash } from 'node:crypto';

import {
  type AuthenticationResponseJSON,
  generateAuthenticationOptions,
  type PublicKeyCredentialRequestOptionsJSON,
  verifyAuthenticationResponse,
} from '@simplewebauthn/server';

import { ApiError } from '../ApiError';
import type { PkceBinding } from '../database/authorizationCodeRepository';
import type { Repositories } from '../database/repositories';
import type { User } from '../database/userRepository';
import { requireVerified } from './requireVerified';

interface AuthorizationGrant {
  code: string;
  codeVerifier: string;
  redirectUri: string;
}

export interface PasskeySignInService {
  createOptions(): Promise<PublicKeyCredentialRequestOptionsJSON>;
  /** Returns an authorization code that only the holder of the PKCE verifier can redeem. */
  verifyPasskey(credential: AuthenticationResponseJSON, binding: PkceBinding): Promise<string>;
  redeemGrant(grant: AuthorizationGrant): Promise<User>;
}

export function createPasskeySignInService(
  { authorizationCodes, passkeys, passkeyChallenges }: Repositories,
  publicUrl: URL,
): PasskeySignInService {
  return {
    async createOptions() {
      const options = await generateAuthenticationOptions({
        rpID: publicUrl.hostname,
        userVerification: 'required',
      });
      await passkeyChallenges.insert(options.challenge);
      return options;
    },

    async verifyPasskey(credential, binding) {
      const passkey = await passkeys.findById(credential.id);
      if (!passkey) throw new ApiError('unknown_passkey', 'credential.id is not registered');

      const { authenticationInfo } = await requireVerified(
        verifyAuthenticationResponse({
          response: credential,
          credential: passkey,
          expectedChallenge: passkeyChallenges.consume,
          expectedOrigin: publicUrl.origin,
          expectedRPID: publicUrl.hostname,
        }),
      );
      await passkeys.updateCounter(passkey.id, authenticationInfo.newCounter);
      return authorizationCodes.create(passkey.userId, binding);
    },

    async redeemGrant({ code, codeVerifier, redirectUri }) {
      const authorization = await authorizationCodes.consume(code);
      const codeChallenge = createHash('sha256').update(codeVerifier).digest('base64url');
      if (
        authorization?.codeChallenge !== codeChallenge ||
        authorization.redirectUri !== redirectUri
      ) {
        throw new ApiError('invalid_grant', 'code is not valid for codeVerifier and redirectUri');
      }
      return authorization.user;
    },
  };
}
