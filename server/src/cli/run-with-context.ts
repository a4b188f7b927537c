import {
  type INestApplicationContext,
  Module,
  type Type,
} from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { DatabaseModule } from '../database/database.module.js';
import { SettingsModule } from '../settings/settings.module.js';
import { Settings } from '../settings/settings.js';

/** Imports and seeds hold their transaction for longer than a request may. */
const CLI_DATABASE_TIMEOUT_MS = '600000';

@Module({ imports: [DatabaseModule] })
class CliModule {}

/** Runs `work` with the providers of `module`, the settings and the database. */
export async function runWithContext<Result>(
  module: Type,
  work: (context: INestApplicationContext) => Promise<Result>,
): Promise<Result> {
  const settings = new Settings({
    ...process.env,
    DATABASE_TIMEOUT_MS: CLI_DATABASE_TIMEOUT_MS,
  });
  const context = await NestFactory.createApplicationContext(
    { module: CliModule, imports: [SettingsModule.register(settings), module] },
    { logger: ['warn'], abortOnError: false },
  );
  try {
    return await work(context);
  } finally {
    await context.close();
  }
}
