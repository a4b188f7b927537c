import { NestFactory } from '@nestjs/core';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import {
  DocumentBuilder,
  type OpenAPIObject,
  SwaggerModule,
} from '@nestjs/swagger';
import { AppModule } from '../app.module.js';
import { apiErrorSchema } from '../errors/api-error.dto.js';
import { AuthSettings } from '../settings/auth-settings.js';
import { SettingsModule } from '../settings/settings.module.js';
import { Settings } from '../settings/settings.js';

/** Preview mode instantiates no provider, so it needs no settings or database. */
export async function createDocument(): Promise<OpenAPIObject> {
  const settingsModule = {
    module: SettingsModule,
    global: true,
    providers: [Settings, AuthSettings].map(provide => ({
      provide,
      useValue: null,
    })),
    exports: [Settings, AuthSettings],
  };
  const app = await NestFactory.create(
    { module: AppModule, imports: [settingsModule] },
    new FastifyAdapter(),
    { preview: true, logger: ['error'] },
  );
  const config = new DocumentBuilder()
    .setTitle('Naqous API')
    .setDescription('Churches and prayer times in Lebanon.')
    .setVersion('1.0.0')
    .addBearerAuth({ type: 'http', scheme: 'bearer', bearerFormat: 'opaque' })
    .addGlobalResponse({
      status: 'default',
      description: 'A refusal or failure.',
      standardSchema: apiErrorSchema,
    })
    .build();
  const document = SwaggerModule.createDocument(app, config, {
    operationIdFactory: (_controller, method) => method,
  });
  await app.close();
  return document;
}
