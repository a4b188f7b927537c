import 'reflect-metadata';
import { AppModule } from './app.module.js';
import { describeError } from './errors/describe-error.js';
import { createApp } from './http/create-app.js';
import { Settings } from './settings/settings.js';

try {
  const settings = new Settings(process.env);
  const app = await createApp(AppModule.register(process.env), settings);
  app.enableShutdownHooks(['SIGTERM', 'SIGINT']);
  await app.listen(settings.port, settings.host);
} catch (error) {
  console.error(`The server did not start. ${describeError(error)}`);
  process.exit(1);
}
