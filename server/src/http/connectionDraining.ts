import type { FastifyInstance } from 'fastify';

/**
 * Closes each busy connection after its reply during shutdown. `server.close` drops only the
 * connections that are already idle, and would wait out the keep-alive timeout of the others.
 */
export function registerConnectionDraining(server: FastifyInstance): void {
  let isClosing = false;

  server.addHook('preClose', async () => {
    isClosing = true;
  });
  server.addHook('onSend', async (_request, reply) => {
    if (isClosing) reply.header('Connection', 'close');
  });
}
