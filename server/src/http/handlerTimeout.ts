import type { FastifyInstance } from 'fastify';

import { ApiError } from '../ApiError';

/** Below the app's 10 s timeout, for steps that are slow without reaching their own timeouts. */
const HANDLER_TIMEOUT_MS = 8000;

async function rejectOnTimeout(handlerResult: unknown): Promise<unknown> {
  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise((_resolve, reject) => {
    timer = setTimeout(() => {
      reject(new ApiError('service_unavailable', `The request exceeded ${HANDLER_TIMEOUT_MS} ms`));
    }, HANDLER_TIMEOUT_MS);
  });
  try {
    return await Promise.race([handlerResult, timeout]);
  } finally {
    clearTimeout(timer);
  }
}

/** Replaces Fastify's `handlerTimeout`, whose timer is cleared once a request body has been read. */
export function registerHandlerTimeout(server: FastifyInstance): void {
  server.addHook('onRoute', (route) => {
    const { handler } = route;
    route.handler = (request, reply) => rejectOnTimeout(handler.call(server, request, reply));
  });
}
