import compress from '@fastify/compress';
import {
  ConsoleLogger,
  type DynamicModule,
  type LoggerService,
} from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import {
  FastifyAdapter,
  type NestFastifyApplication,
} from '@nestjs/platform-fastify';
import type { FastifyReply } from 'fastify';
import { AccessGuard } from '../access/access.guard.js';
import { ApiErrorFilter } from '../errors/api-error.filter.js';
import type { Settings } from '../settings/settings.js';
import { createValidationPipe } from '../validation/validation.pipe.js';
import {
  registerBodyLimits,
  registerEarlyAuthentication,
} from './body-limit.js';
import { registerCacheControl } from './cache-control.js';
import { COMPRESSION_OPTIONS } from './compression.js';
import { registerDraining } from './draining.js';
import { registerRequestLog } from './request-log.js';

/** A route that takes more declares its own limit with `@BodyLimit`. */
const DEFAULT_BODY_LIMIT_BYTES = 256 * 1024;
const REQUEST_TIMEOUT_MS = 60_000;

export async function createApp(
  rootModule: DynamicModule,
  settings: Settings,
  logger: LoggerService = new ConsoleLogger({
    json: true,
    logLevels: [settings.logLevel],
  }),
): Promise<NestFastifyApplication> {
  const errorFilter = new ApiErrorFilter();
  const adapter = new FastifyAdapter({
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: (error: Error, _request: unknown, reply: FastifyReply) =>
      errorFilter.sendError(error, reply),
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
  });
  registerBodyLimits(adapter.getInstance());
  registerCacheControl(adapter.getInstance());
  registerDraining(adapter.getInstance(), settings.shutdownTimeoutMs);
  registerRequestLog(adapter.getInstance());
  const app = await NestFactory.create<NestFastifyApplication>(
    rootModule,
    adapter,
    { logger, abortOnError: false },
  );
  registerEarlyAuthentication(adapter.getInstance(), app.get(AccessGuard));
  app.useSecurityHeaders();
  if (settings.corsOrigins.length > 0) {
    app.enableCors({
      origin: settings.corsOrigins,
      methods: ['GET', 'POST', 'PUT', 'DELETE'],
      exposedHeaders: ['content-disposition', 'retry-after'],
    });
  }
  await app.register(compress, COMPRESSION_OPTIONS);
  app.useGlobalPipes(createValidationPipe());
  app.useGlobalFilters(errorFilter);
  return app;
}
