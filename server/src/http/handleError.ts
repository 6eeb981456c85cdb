import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { ApiError } from '../ApiError';
import { summarizeError } from '../logging';

function convertToApiError(error: FastifyError): ApiError {
  switch (error.statusCode) {
    case 400:
      return new ApiError('invalid_request', error.message);
    case 413:
      return new ApiError('body_too_large', error.message);
    case 415:
      return new ApiError('unsupported_media_type', 'Content-Type must be application/json');
    default:
      return new ApiError('internal_error', 'Internal server error', { cause: error });
  }
}

/** Sets the reply's status and headers, logs an underlying cause, and returns the public fields. */
export function prepareErrorReply(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): Pick<ApiError, 'code' | 'message'> {
  const { statusCode, code, message, cause, retryAfterSeconds } =
    error instanceof ApiError ? error : convertToApiError(error);

  if (statusCode >= 500) request.log.error({ error: summarizeError(cause) }, message);
  else if (cause) request.log.warn({ error: summarizeError(cause) }, message);

  if (retryAfterSeconds !== undefined) reply.header('Retry-After', retryAfterSeconds);
  reply.status(statusCode);
  return { code, message };
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  reply.send(prepareErrorReply(error, request, reply));
}
