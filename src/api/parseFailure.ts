import type { AxiosResponse } from 'axios';
import { z } from 'zod/v3';

import type { ApiFailure } from './ApiOutcome';

const DEFAULT_RETRY_AFTER_SECONDS = 60;

const errorBodySchema = z.object({ code: z.string() });

/** Returns the failure that `response` reports, or null when the API defines no such reply. */
export function parseFailure({ status, headers, data }: AxiosResponse<unknown>): ApiFailure | null {
  if (status >= 500) return { result: 'serverError' };
  if (status === 429) {
    const seconds = Number(headers['retry-after']);
    const retryAfterSeconds = seconds > 0 ? seconds : DEFAULT_RETRY_AFTER_SECONDS;
    return { result: 'rateLimited', retryAfterSeconds };
  }

  switch (errorBodySchema.safeParse(data).data?.code) {
    case 'undeliverable_email':
      return { result: 'undeliverableEmail' };
    case 'invalid_code':
      return { result: 'invalidCode' };
    case 'invalid_grant':
      return { result: 'passkeyFailed' };
    default:
      return null;
  }
}
