import type { FastifyInstance } from 'fastify';

/** An unchanged sync repeats its URL, which a phone or proxy could otherwise answer from a cache. */
export function registerCacheControl(fastify: FastifyInstance): void {
  fastify.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
}
