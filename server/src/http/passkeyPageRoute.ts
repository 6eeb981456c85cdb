import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { ENROLMENT_STATES, ERROR_STATES, SIGN_IN_STATES } from '../passkeyPage/pageStates';
import { renderErrorPage, renderPasskeyPage } from '../passkeyPage/renderPage';
import type { PasskeyEnrolmentService } from '../services/passkeyEnrolmentService';
import { prepareErrorReply } from './handleError';
import type { HttpServer } from './httpServer';
import { codeChallengeSchema } from './passkeySchemas';

const HTML_CONTENT_TYPE = 'text/html; charset=utf-8';

function handlePageError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { code } = prepareErrorReply(error, request, reply);
  const state = code === 'invalid_request' ? ERROR_STATES.invalidRequest : ERROR_STATES.unavailable;
  reply.type(HTML_CONTENT_TYPE).send(renderErrorPage(state));
}

export function registerPasskeyPageRoute(
  server: HttpServer,
  enrolment: PasskeyEnrolmentService,
  redirectUris: string[],
): void {
  const querySchema = z.object({
    client_id: z.literal('hitchlight'),
    response_type: z.literal('code'),
    redirect_uri: z.enum(redirectUris),
    state: z.string().min(1),
    code_challenge: codeChallengeSchema,
    code_challenge_method: z.literal('S256'),
    ticket: z.string().optional(),
  });

  server.get(
    '/passkey',
    { schema: { querystring: querySchema }, errorHandler: handlePageError },
    async ({ query: { ticket } }, reply) => {
      reply.type(HTML_CONTENT_TYPE);
      if (ticket === undefined) return renderPasskeyPage(SIGN_IN_STATES, 'ready');

      const isTicketValid = await enrolment.isTicketValid(ticket);
      return renderPasskeyPage(ENROLMENT_STATES, isTicketValid ? 'ready' : 'expiredTicket');
    },
  );
}
