import { randomBytes, randomUUID } from 'node:crypto';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Environment } from '../../src/settings/parse-environment.js';

export function createTestEnvironment(
  databaseUrl: string,
  smtpUrl: string,
): Environment {
  return {
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'Naqous <naqous@example.org>',
    AUTH_SECRET: randomBytes(32).toString('hex'),
    SERVER_GEODATA_DIRECTORY: join(tmpdir(), `naqous-absent-${randomUUID()}`),
  };
}
