import {
  generateRegistrationOptions,
  type PublicKeyCredentialCreationOptionsJSON,
  type RegistrationResponseJSON,
  verifyRegistrationResponse,
} from '@simplewebauthn/server';

import { ApiError } from '../ApiError';
import type { Repositories } from '../database/repositories';
import type { Session } from '../database/sessionRepository';
import { requireVerified } from './requireVerified';

export interface PasskeyEnrolmentService {
  createTicket(session: Session): Promise<string>;
  isTicketValid(ticket: string): Promise<boolean>;
  /** Leaves `ticket` valid, so that the user can retry after dismissing the system prompt. */
  createOptions(ticket: string): Promise<PublicKeyCredentialCreationOptionsJSON>;
  addPasskey(ticket: string, credential: RegistrationResponseJSON): Promise<void>;
}

function createInvalidTicketError(): ApiError {
  return new ApiError('invalid_ticket', 'ticket is unknown, expired or already used');
}

export function createPasskeyEnrolmentService(
  { enrolmentTickets, passkeys, passkeyChallenges }: Repositories,
  publicUrl: URL,
): PasskeyEnrolmentService {
  return {
    createTicket: (session) => enrolmentTickets.create(session.id),

    async isTicketValid(ticket) {
      return (await enrolmentTickets.findUser(ticket)) !== undefined;
    },

    async createOptions(ticket) {
      const user = await enrolmentTickets.findUser(ticket);
      if (!user) throw createInvalidTicketError();

      const options = await generateRegistrationOptions({
        rpName: 'Hitchlight',
        rpID: publicUrl.hostname,
        userID: new TextEncoder().encode(user.id),
        userName: user.email,
        userDisplayName: user.email,
        excludeCredentials: await passkeys.listByUser(user.id),
        // Sign-in asks for no address, so the passkey must be discoverable.
        authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
      });
      await passkeyChallenges.insert(options.challenge);
      return options;
    },

    async addPasskey(ticket, credential) {
      const user = await enrolmentTickets.findUser(ticket);
      if (!user) throw createInvalidTicketError();

      const { registrationInfo } = await requireVerified(
        verifyRegistrationResponse({
          response: credential,
          expectedChallenge: passkeyChallenges.consume,
          expectedOrigin: publicUrl.origin,
          expectedRPID: publicUrl.hostname,
        }),
      );
      const isFirstUse = await enrolmentTickets.consume(ticket);
      if (!isFirstUse) throw createInvalidTicketError();

      const isInserted = await passkeys.insert({ ...registrationInfo.credential, userId: user.id });
      if (!isInserted) throw new ApiError('invalid_passkey', 'credential.id is already registered');
    },
  };
}
