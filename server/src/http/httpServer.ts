import type { Server } from 'node:http';

import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import fastify, {
  type FastifyBaseLogger,
  type FastifyInstance,
  type RawReplyDefaultExpression,
  type RawRequestDefaultExpression,
} from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';

import { MINUTE_MS } from '../../../src/domain/time';
import { ApiError } from '../ApiError';
import type { Config } from '../config';
import { createLoggerOptions, type LogStream } from '../logging';
import { registerConnectionDraining } from './connectionDraining';
import { handleError } from './handleError';
import { registerHandlerTimeout } from './handlerTimeout';

const BODY_LIMIT_BYTES = 16 * 1024;
const REQUEST_UPLOAD_TIMEOUT_MS = 15_000;

export type HttpServer = FastifyInstance<
  Server,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** Returns a Fastify instance with the limits, headers and error format that all routes share. */
export async function createHttpServer(config: Config, logStream?: LogStream): Promise<HttpServer> {
  const server = fastify({
    logger: createLoggerOptions(config.LOG_LEVEL, logStream),
    trustProxy: config.TRUSTED_PROXIES,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_UPLOAD_TIMEOUT_MS,
    frameworkErrors: handleError,
  }).withTypeProvider<ZodTypeProvider>();

  registerHandlerTimeout(server);
  registerConnectionDraining(server);
  server.setValidatorCompiler(validatorCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'No route matches the method and path');
  });
  server.addHook('onRequest', async (_request, reply) => {
    reply.header('Cache-Control', 'no-store');
  });

  await server.register(helmet, {
    // A passkey page in a popup returns its result through window.opener, which this header clears.
    crossOriginOpenerPolicy: false,
    // Safari applies the upgrade to http://localhost too. All resources are same-origin.
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
  });
  await server.register(cors, {
    origin: config.CORS_ORIGINS,
    methods: ['GET', 'POST', 'DELETE'],
    exposedHeaders: ['Retry-After'],
  });
  await server.register(rateLimit, {
    max: config.REQUESTS_PER_IP_PER_MINUTE,
    timeWindow: MINUTE_MS,
    errorResponseBuilder: () =>
      new ApiError('rate_limited', 'Too many requests from this IP address'),
  });
  return server;
}
