import { z } from 'zod/v3';

/** The length of a sign-in code and of a hub's pairing code. */
export const CODE_LENGTH = 6;

const MAX_EMAIL_LENGTH = 254;

const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).email();

/** Returns `text` trimmed and lower-cased, or null if it is no address. The server uses it too. */
export function parseEmail(text: string): string | null {
  return emailSchema.safeParse(text).data ?? null;
}

/** Returns the digits of a typed or pasted code, such as "123456" for "123 456". */
export function extractCodeDigits(text: string): string {
  return text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
