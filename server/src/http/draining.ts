import type { FastifyInstance } from 'fastify';

/**
 * Bounds a shutdown. The connection of each request that ends is closed, not
 * kept alive, and those still open after `timeoutMs` are cut: Node stops
 * applying its request timeout once the server closes.
 */
export function registerDraining(
  fastify: FastifyInstance,
  timeoutMs: number,
): void {
  let isClosing = false;
  fastify.addHook('preClose', async () => {
    isClosing = true;
    setTimeout(() => fastify.server.closeAllConnections(), timeoutMs).unref();
  });
  fastify.addHook('onSend', async (_request, reply) => {
    if (isClosing) {
      reply.header('connection', 'close');
    }
  });
}
