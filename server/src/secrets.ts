import { createHmac, randomBytes, randomInt } from 'node:crypto';

import { CODE_LENGTH } from '../../src/domain/credentials';

const TOKEN_BYTE_COUNT = 32;

export type KeyedHash = (value: string) => Buffer;

/** The key keeps six-digit codes and addresses from being brute-forced out of a database dump. */
export function createKeyedHash(secret: string): KeyedHash {
  return (value) => createHmac('sha256', secret).update(value).digest();
}

export function generateToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

export function generateRandomCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}
