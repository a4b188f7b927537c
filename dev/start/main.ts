import path from 'node:path';
import { TEST_LOGINS } from '../sample-data/testLogins';
import {
  assertServerPackagesInstalled,
  buildMissingGeodata,
  buildServer,
  configureApiServer,
  type ApiServer,
} from '../stack/apiServer';
import { ensureDatabase, getDatabaseUrl } from '../stack/database';
import { startMailInbox } from '../stack/mailInbox';
import { getBinaryPath } from '../stack/paths';
import { assertPortsFree, LOOPBACK_HOST } from '../stack/ports';
import { startLivePreview } from '../stack/previewServer';
import { startService, type ManagedProcess } from '../stack/processes';
import { SetupError } from '../stack/SetupError';
import { DEVELOPMENT_FEED_TOKEN } from '../traffic/feedToken';

const host = process.env.HOST ?? LOOPBACK_HOST;
const ports = {
  PORT: Number(process.env.PORT ?? 3000),
  METRO_PORT: Number(process.env.METRO_PORT ?? 8081),
  MAIL_PORT: Number(process.env.MAIL_PORT ?? 1080),
  SMTP_PORT: Number(process.env.SMTP_PORT ?? 1025),
  PREVIEW_PORT: Number(process.env.PREVIEW_PORT ?? 5173),
};

async function prepareDatabase(api: ApiServer): Promise<void> {
  await api.runCli('migrate');
  await api.runCli('seed');
  if (process.env.OSM_FILE) {
    const osmFile = path.resolve(process.env.OSM_FILE);
    await api.runCli('import-churches', osmFile, '--publish');
  }
  await api.loadSampleData();
}

function startMetro(): Promise<ManagedProcess> {
  return startService(
    [
      getBinaryPath('react-native'),
      'start',
      `--host=${host}`,
      `--port=${ports.METRO_PORT}`,
      '--no-interactive',
    ],
    `http://${host}:${ports.METRO_PORT}/status`,
  );
}

function printSummary(): void {
  const logins = TEST_LOGINS.map(
    login => `  ${login.email.padEnd(20)} ${login.description}`,
  );
  console.log(`
Naqous is running. Press Ctrl-C to stop.

  Preview     http://${host}:${ports.PREVIEW_PORT}
  API         http://${host}:${ports.PORT}
  Metro       http://${host}:${ports.METRO_PORT}
  Mail inbox  http://${host}:${ports.MAIL_PORT}

Test logins (codes arrive in the mail inbox):

${logins.join('\n')}
`);
}

async function rejectOnExit(
  name: string,
  service: ManagedProcess,
): Promise<never> {
  const exitCode = await service.exit;
  throw new SetupError(
    `${name} exited with code ${exitCode}.\n${service.getOutput()}`,
  );
}

async function runDevelopmentStack(): Promise<void> {
  const databaseUrl = getDatabaseUrl();
  assertServerPackagesInstalled();
  await assertPortsFree(host, ports);
  await ensureDatabase(databaseUrl);

  console.log('Building the server');
  await buildServer();
  await buildMissingGeodata();

  console.log('Preparing the database');
  process.env.TRAFFIC_FEED_TOKEN ??= DEVELOPMENT_FEED_TOKEN;
  const api = configureApiServer({
    databaseUrl,
    host,
    port: ports.PORT,
    smtpPort: ports.SMTP_PORT,
    isVerbose: true,
  });
  await prepareDatabase(api);

  const [apiProcess, metro, mailInbox] = await Promise.all([
    api.start(),
    startMetro(),
    startMailInbox(host, ports.SMTP_PORT, ports.MAIL_PORT),
  ]);
  process.env.VITE_MAIL_PORT = String(ports.MAIL_PORT);
  await startLivePreview(host, ports.PREVIEW_PORT, api.url);
  printSummary();

  await Promise.race([
    rejectOnExit('The API', apiProcess),
    rejectOnExit('Metro', metro),
    rejectOnExit('The mail inbox', mailInbox),
  ]);
}

// Exiting terminates every child process; see stack/processes.ts.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => process.exit(0));
}

runDevelopmentStack().catch(error => {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
});
