import { Logger } from '@nestjs/common';
import type { FastifyInstance } from 'fastify';

/** Logs the route's pattern; never the URL, headers, body or client address. */
export function registerRequestLog(fastify: FastifyInstance): void {
  const logger = new Logger('Request');
  fastify.addHook('onResponse', async (request, reply) => {
    logger.log({
      method: request.method,
      route: request.routeOptions.url ?? null,
      status: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    });
  });
}
