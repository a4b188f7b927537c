import {
  assertServerPackagesInstalled,
  buildMissingGeodata,
  buildServer,
  configureApiServer,
} from '../../dev/stack/apiServer';
import { createTemporaryDatabase } from '../../dev/stack/database';
import { startMailInbox } from '../../dev/stack/mailInbox';
import { findFreePort, LOOPBACK_HOST } from '../../dev/stack/ports';
import { callApi } from '../../src/api/callApi';
import { createApiClient, type ApiClient } from '../../src/api/client';
import { readSignInCode } from './readSignInCode';

export interface StaffSession {
  token: string;
  /** Sends `token` with every request. */
  api: ApiClient;
}

/** The real server, on its own migrated, empty database and mail inbox. */
export interface Backend {
  /** Sends no token. */
  api: ApiClient;
  runCli(...args: string[]): Promise<void>;
  /** The seed, sample timetables and test logins of `npm run dev`. */
  loadSampleData(): Promise<void>;
  readSignInCode(email: string): Promise<string>;
  /** Signs in by e-mail code once per address, since codes are rate-limited. */
  signIn(email: string): Promise<StaffSession>;
  stop(): Promise<void>;
}

/** `SKIP_BUILD=1` reuses the existing server build and geodata. */
export async function buildBackend(): Promise<void> {
  assertServerPackagesInstalled();
  if (!process.env.SKIP_BUILD) {
    await buildServer();
    await buildMissingGeodata();
  }
}

async function createSession(
  baseUrl: string,
  inboxUrl: string,
  email: string,
): Promise<StaffSession> {
  const api = createApiClient({ baseUrl });
  await callApi(() => api.POST('/auth/request', { body: { email } }));
  const code = await readSignInCode(inboxUrl, email);
  const { token } = await callApi(() =>
    api.POST('/auth/verify', { body: { email, code } }),
  );
  api.use({
    onRequest: ({ request }) =>
      request.headers.set('authorization', `Bearer ${token}`),
  });
  return { token, api };
}

export async function startBackend(apiPort: number): Promise<Backend> {
  const smtpPort = await findFreePort();
  const inboxPort = await findFreePort();
  const inboxUrl = `http://${LOOPBACK_HOST}:${inboxPort}`;
  const database = await createTemporaryDatabase();
  const server = configureApiServer({
    databaseUrl: database.url,
    host: LOOPBACK_HOST,
    port: apiPort,
    smtpPort,
  });
  const services = await Promise.all([
    startMailInbox(LOOPBACK_HOST, smtpPort, inboxPort),
    server.runCli('migrate').then(server.start),
  ]).catch(async error => {
    await database.drop();
    throw error;
  });
  const sessions = new Map<string, Promise<StaffSession>>();

  return {
    api: createApiClient({ baseUrl: server.url }),
    runCli: server.runCli,
    async loadSampleData() {
      await server.runCli('seed');
      await server.loadSampleData();
    },
    readSignInCode: email => readSignInCode(inboxUrl, email),
    signIn(email) {
      const session =
        sessions.get(email) ?? createSession(server.url, inboxUrl, email);
      sessions.set(email, session);
      return session;
    },
    async stop() {
      await Promise.all(services.map(service => service.stop()));
      await database.drop();
    },
  };
}
