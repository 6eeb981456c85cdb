import type { PairingReply } from '../../src/domain/hubProtocol';
import { MINUTE_MS, SECOND_MS } from '../../src/domain/time';

const MAX_ATTEMPT_COUNT = 3;
const LOCK_DURATION_MS = 5 * MINUTE_MS;

/** Returns a function that answers one pairing attempt, and locks after three wrong codes. */
export function createPairingLock(): (isCodeCorrect: boolean) => PairingReply {
  let failedAttemptCount = 0;
  let lockedUntil = 0;

  return function answerAttempt(isCodeCorrect) {
    const now = Date.now();
    if (now >= lockedUntil) {
      failedAttemptCount = isCodeCorrect ? 0 : failedAttemptCount + 1;
      if (isCodeCorrect) return { result: 'accepted' };
      if (failedAttemptCount < MAX_ATTEMPT_COUNT) {
        return { result: 'refused', remainingAttemptCount: MAX_ATTEMPT_COUNT - failedAttemptCount };
      }
      failedAttemptCount = 0;
      lockedUntil = now + LOCK_DURATION_MS;
    }
    return { result: 'locked', retryAfterSeconds: Math.ceil((lockedUntil - now) / SECOND_MS) };
  };
}
