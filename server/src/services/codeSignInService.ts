import { ApiError } from '../ApiError';
import type { Repositories } from '../database/repositories';
import type { User } from '../database/userRepository';
import type { Mailer } from '../mail/mailer';

export type CodeGenerator = (email: string) => string;

interface CodeSignInOptions {
  mailer: Mailer;
  generateCode: CodeGenerator;
  maxCodesPerHour: number;
}

/** Reads `users` only after a correct code, so no reply reveals whether an account exists. */
export interface CodeSignInService {
  sendCode(email: string): Promise<void>;
  /** Creates the account on the first sign-in. */
  verifyCode(email: string, code: string): Promise<User>;
}

export function createCodeSignInService(
  { users, signInCodes, codeRequestCounters }: Repositories,
  { mailer, generateCode, maxCodesPerHour }: CodeSignInOptions,
): CodeSignInService {
  return {
    async sendCode(email) {
      const { requestCount, secondsUntilReset } = await codeRequestCounters.increment(email);
      if (requestCount > maxCodesPerHour) {
        throw new ApiError('rate_limited', 'Too many codes were requested for this address', {
          retryAfterSeconds: secondsUntilReset,
        });
      }

      // A failed delivery neither counts against the limit nor replaces the previous code.
      const code = generateCode(email);
      try {
        await mailer.sendCode(email, code);
      } catch (error) {
        await codeRequestCounters.decrement(email);
        throw error;
      }
      await signInCodes.replace(email, code);
    },

    async verifyCode(email, code) {
      const isValid = await signInCodes.consume(email, code);
      if (!isValid) throw new ApiError('invalid_code', 'code is wrong, expired or already used');
      return users.findOrCreate(email);
    },
  };
}
