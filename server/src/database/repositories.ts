import type { KeyedHash } from '../secrets';
import {
  type AuthorizationCodeRepository,
  createAuthorizationCodeRepository,
} from './authorizationCodeRepository';
import {
  type CodeRequestCounterRepository,
  createCodeRequestCounterRepository,
} from './codeRequestCounterRepository';
import type { Database } from './database';
import {
  createEnrolmentTicketRepository,
  type EnrolmentTicketRepository,
} from './enrolmentTicketRepository';
import {
  createPasskeyChallengeRepository,
  type PasskeyChallengeRepository,
} from './passkeyChallengeRepository';
import { createPasskeyRepository, type PasskeyRepository } from './passkeyRepository';
import { createSessionRepository, type SessionRepository } from './sessionRepository';
import { createSignInCodeRepository, type SignInCodeRepository } from './signInCodeRepository';
import { createUserRepository, type UserRepository } from './userRepository';

export interface Repositories {
  users: UserRepository;
  signInCodes: SignInCodeRepository;
  codeRequestCounters: CodeRequestCounterRepository;
  sessions: SessionRepository;
  passkeys: PasskeyRepository;
  passkeyChallenges: PasskeyChallengeRepository;
  enrolmentTickets: EnrolmentTicketRepository;
  authorizationCodes: AuthorizationCodeRepository;
}

export function createRepositories(database: Database, hash: KeyedHash): Repositories {
  return {
    users: createUserRepository(database),
    signInCodes: createSignInCodeRepository(database, hash),
    codeRequestCounters: createCodeRequestCounterRepository(database, hash),
    sessions: createSessionRepository(database, hash),
    passkeys: createPasskeyRepository(database),
    passkeyChallenges: createPasskeyChallengeRepository(database, hash),
    enrolmentTickets: createEnrolmentTicketRepository(database, hash),
    authorizationCodes: createAuthorizationCodeRepository(database, hash),
  };
}
