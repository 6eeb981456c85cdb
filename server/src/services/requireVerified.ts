import { ApiError } from '../ApiError';

const MESSAGE = 'credential failed WebAuthn verification';

/** Maps both failure modes of @simplewebauthn, a rejection and `verified: false`, to one error. */
export async function requireVerified<Result extends { verified: boolean }>(
  verification: Promise<Result>,
): Promise<Result & { verified: true }> {
  const result = await verification.catch((cause: unknown) => {
    // The challenge lookup runs inside the verification, and a database outage stays a 503.
    throw cause instanceof ApiError ? cause : new ApiError('invalid_passkey', MESSAGE, { cause });
  });
  if (!result.verified) throw new ApiError('invalid_passkey', MESSAGE);
  return { ...result, verified: true };
}
