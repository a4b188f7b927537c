import { expect, it } from 'vitest';
import { AuthSettings } from '../../src/settings/auth-settings.js';
import { Settings } from '../../src/settings/settings.js';
import { createTestEnvironment } from '../support/environment.js';
import { startServerProcess } from '../support/processes.js';

const ENVIRONMENT = createTestEnvironment(
  'postgres://localhost/unused',
  'smtp://localhost',
);

it('refuses to start without its settings, and names them all', async () => {
  const start = startServerProcess({
    DATABASE_URL: '',
    AUTH_SECRET: '',
    SMTP_URL: '',
    MAIL_FROM: '',
  });

  await expect(start).rejects.toThrow(
    /code 1.*DATABASE_URL.*AUTH_SECRET.*SMTP_URL.*MAIL_FROM/,
  );
});

it('refuses a short secret without quoting it', () => {
  const readSettings = () =>
    new AuthSettings({ ...ENVIRONMENT, AUTH_SECRET: 'password' });

  expect(readSettings).toThrow('AUTH_SECRET');
  expect(readSettings).not.toThrow('password');
});

it.each([
  { PORT: 'http' },
  { DATABASE_URL: 'mysql://localhost' },
  { DATABASE_POOL_SIZE: '0' },
  { TRUSTED_PROXIES: 'everyone' },
  { CORS_ORIGINS: 'https://example.org/app' },
])('refuses %j', overrides => {
  expect(() => new Settings({ ...ENVIRONMENT, ...overrides })).toThrow(
    Object.keys(overrides)[0],
  );
});

it('listens on loopback and trusts no proxy or origin by default', () => {
  expect(new Settings(ENVIRONMENT)).toMatchObject({
    host: '127.0.0.1',
    trustedProxies: [],
    corsOrigins: [],
  });
});
