import type { FastifyInstance } from 'fastify';

/**
 * Closes the connection of each request that ends during shutdown. It would
 * otherwise stay open, and hold up the exit, until its keep-alive timeout.
 */
export function registerDraining(fastify: FastifyInstance): void {
  let isClosing = false;
  fastify.addHook('preClose', async () => {
    isClosing = true;
  });
  fastify.addHook('onSend', async (_request, reply) => {
    if (isClosing) {
      reply.header('connection', 'close');
    }
  });
}
