import { existsSync } from 'node:fs';
import path from 'node:path';
import { getBinaryPath, SERVER_DIRECTORY } from './paths';
import { runCommand, startService, type ManagedProcess } from './processes';
import { SetupError } from './SetupError';

const DEVELOPMENT_AUTH_SECRET = 'naqous-development-secret-not-for-production';

interface ApiServerSettings {
  databaseUrl: string;
  host: string;
  port: number;
  smtpPort: number;
  isVerbose?: boolean;
}

export interface ApiServer {
  url: string;
  runCli(...args: string[]): Promise<void>;
  /** Adds sample timetables and the test logins to a seeded database. */
  loadSampleData(): Promise<void>;
  start(): Promise<ManagedProcess>;
}

export function assertServerPackagesInstalled(): void {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules/@nestjs/core'))) {
    throw new SetupError(
      'The server packages are missing. Run "npm ci --prefix server".',
    );
  }
}

export function buildServer(): Promise<void> {
  return runCommand(['npm', 'run', 'build'], { cwd: SERVER_DIRECTORY });
}

export function buildMissingGeodata(): Promise<void> {
  return runCommand(
    ['npm', 'run', '--silent', 'build:geodata', '--', '--if-missing'],
    { isVerbose: true },
  );
}

/** Runs the compiled server and its CLI with development settings. */
export function configureApiServer({
  databaseUrl,
  host,
  port,
  smtpPort,
  isVerbose,
}: ApiServerSettings): ApiServer {
  const url = `http://${host}:${port}`;
  const env = {
    AUTH_SECRET: process.env.AUTH_SECRET ?? DEVELOPMENT_AUTH_SECRET,
    MAIL_FROM: 'Naqous <no-reply@naqous.test>',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
    DATABASE_URL: databaseUrl,
    HOST: host,
    PORT: String(port),
    SMTP_URL: `smtp://${host}:${smtpPort}`,
  };
  const options = { cwd: SERVER_DIRECTORY, env, isVerbose };
  return {
    url,
    runCli: (...args) =>
      runCommand([process.execPath, 'dist/cli.js', ...args], options),
    loadSampleData: () =>
      runCommand([getBinaryPath('tsx'), 'dev/sample-data/main.ts'], {
        env,
        isVerbose,
      }),
    start: () =>
      startService(
        [process.execPath, 'dist/main.js'],
        `${url}/health`,
        options,
      ),
  };
}
