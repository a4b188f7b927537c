import { RouteConfig } from '@nestjs/platform-fastify';
import type { FastifyInstance } from 'fastify';
import type { AccessGuard } from '../access/access.guard.js';
import { getBearerToken } from '../access/tokens.js';

declare module 'fastify' {
  interface FastifyContextConfig {
    bodyLimitBytes?: number;
  }
}

/** Replaces the default body limit for one staff route. */
export const BodyLimit = (bodyLimitBytes: number): MethodDecorator =>
  RouteConfig({ bodyLimitBytes });

/** Nest passes a route's `config` to Fastify, but not its `bodyLimit`. */
export function registerBodyLimits(fastify: FastifyInstance): void {
  fastify.addHook('onRoute', route => {
    if (route.config?.bodyLimitBytes) {
      route.bodyLimit = route.config.bodyLimitBytes;
    }
  });
}

/** Guards run after the body is parsed, which is too late for a large one. */
export function registerEarlyAuthentication(
  fastify: FastifyInstance,
  guard: AccessGuard,
): void {
  fastify.addHook('preParsing', async request => {
    if (request.routeOptions.config.bodyLimitBytes) {
      await guard.getActor(getBearerToken(request));
    }
  });
}
