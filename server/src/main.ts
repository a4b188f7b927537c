import 'reflect-metadata';
import { AppModule } from './app.module.js';
import { describeError } from './errors/describe-error.js';
import { createApp } from './http/create-app.js';
import { authSettingsSchema } from './settings/auth-settings.js';
import { parseEnvironment } from './settings/parse-environment.js';
import { Settings, settingsSchema } from './settings/settings.js';

try {
  // Checked together, so that one message names every missing variable.
  parseEnvironment(
    settingsSchema.extend(authSettingsSchema.shape),
    process.env,
  );
  const settings = new Settings(process.env);
  const app = await createApp(AppModule.register(process.env), settings);
  app.enableShutdownHooks(['SIGTERM', 'SIGINT']);
  await app.listen(settings.port, settings.host);
} catch (error) {
  console.error(`The server did not start. ${describeError(error)}`);
  process.exit(1);
}
