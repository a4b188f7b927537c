import { RouteConfig } from '@nestjs/platform-fastify';
import type { FastifyInstance } from 'fastify';

declare module 'fastify' {
  interface FastifyContextConfig {
    bodyLimitBytes?: number;
  }
}

/** Replaces the default body limit for one route. */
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
