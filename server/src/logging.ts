import type { FastifyRequest, FastifyServerOptions } from 'fastify';

export interface LogStream {
  write(line: string): void;
}

interface ErrorSummary {
  type: string;
  code: unknown;
  stackFrames: string[];
  cause: ErrorSummary | undefined;
}

/** Omits the message, in which SMTP servers, PostgreSQL and parsers quote addresses and secrets. */
export function summarizeError(error: unknown): ErrorSummary | undefined {
  if (!(error instanceof Error)) return undefined;
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    stackFrames: error.stack?.match(/(?<=^ {4}at ).+/gm) ?? [],
    cause: summarizeError(error.cause),
  };
}

export function createLoggerOptions(
  level: string,
  stream: LogStream | undefined,
): FastifyServerOptions['logger'] {
  return {
    level,
    stream,
    serializers: {
      // The default serializer logs the client's IP address and the query, which can hold a ticket.
      req: (request: FastifyRequest) => ({ method: request.method, url: request.routeOptions.url }),
    },
  };
}
