import * as z from 'zod/mini';

/** The length of a sign-in code and of a hub's pairing code. */
export const CODE_LENGTH = 6;

const MAX_EMAIL_LENGTH = 254;

/** Trims and lower-cases an e-mail address. The sign-in form and the server both parse with it. */
export const emailSchema = z.pipe(
  z.string().check(z.trim(), z.toLowerCase(), z.maxLength(MAX_EMAIL_LENGTH)),
  z.email(),
);

/** Returns the digits of a typed or pasted code, such as "123456" for "123 456". */
export function extractCodeDigits(text: string): string {
  return text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
