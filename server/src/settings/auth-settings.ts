import { z } from 'zod';
import { type Environment, parseEnvironment } from './parse-environment.js';

export const authSettingsSchema = z.object({
  AUTH_SECRET: z.string().min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
});

/** Secrets that the API needs and the CLI does not. None has a default. */
export class AuthSettings {
  readonly authSecret: string;
  readonly smtpUrl: string;
  readonly mailFrom: string;

  constructor(environment: Environment) {
    const values = parseEnvironment(authSettingsSchema, environment);
    this.authSecret = values.AUTH_SECRET;
    this.smtpUrl = values.SMTP_URL;
    this.mailFrom = values.MAIL_FROM;
  }
}
