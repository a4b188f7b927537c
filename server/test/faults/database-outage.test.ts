import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { buildChurchBody } from '../support/bodies.js';
import { createSyncedClient } from '../support/catalogue-client.js';
import { TestEditor } from '../support/editor.js';
import { lockChangeLog } from '../support/table-lock.js';
import {
  createTestDatabase,
  type TestDatabase,
} from '../support/test-database.js';
import { TestServer } from '../support/test-server.js';
import { DatabaseProxy } from './database-proxy.js';

const POOL_SIZE = 2;
let database: TestDatabase;
let proxy: DatabaseProxy;
let server: TestServer;
let editor: TestEditor;

beforeEach(async () => {
  database = await createTestDatabase();
  proxy = new DatabaseProxy(database.url);
  await proxy.start();
  server = await new TestServer().start({
    environment: {
      DATABASE_URL: proxy.url,
      DATABASE_POOL_SIZE: String(POOL_SIZE),
      DATABASE_TIMEOUT_MS: '3000',
    },
  });
  editor = await new TestEditor().signIn(server);
});

afterEach(async () => {
  await server.stop();
  await proxy.stop();
  await database.drop();
});

async function listChurchIds(): Promise<string[]> {
  return [...(await createSyncedClient(server.url)).churches.keys()];
}

function postChurch(body: object = buildChurchBody(editor.groupingId)) {
  return editor.api.post('/churches').send(body);
}

it('reports the database as down in /health', async () => {
  await proxy.stop();

  const response = await server.visitor.get('/health');

  expect([response.status, response.body.database]).toEqual([503, 'down']);
});

it('answers staff with 503, not with the 401 that would sign them out', async () => {
  await proxy.stop();

  const response = await editor.api.get('/auth/me');

  expect([response.status, response.body.code]).toEqual([
    503,
    'service_unavailable',
  ]);
});

it('serves acknowledged writes again once the database is back', async () => {
  await proxy.stop();
  await server.visitor.get('/catalogue').expect(503);

  await proxy.start();

  expect(await listChurchIds()).toEqual([editor.churchId]);
});

async function disconnectDuringWrite(church: object): Promise<void> {
  const lock = await lockChangeLog(database.url);
  const interruptedWrite = postChurch(church).then(response => response.status);
  await lock.waitForBlockedWrite();
  await proxy.stop();
  await lock.release();
  await proxy.start();
  expect(await interruptedWrite).toBe(503);
}

it('stores nothing of a write whose connection is lost', async () => {
  const church = buildChurchBody(editor.groupingId);

  await disconnectDuringWrite(church);

  expect(await listChurchIds()).not.toContain(church.id);
});

it('accepts the retry of a write whose connection was lost', async () => {
  const church = buildChurchBody(editor.groupingId);

  await disconnectDuringWrite(church);

  await postChurch(church).expect(201);
});

it('keeps its whole pool when connections are lost at BEGIN', async () => {
  proxy.cutPattern = /begin/;
  for (let attempt = 0; attempt <= POOL_SIZE; attempt++) {
    await postChurch().expect(503);
  }

  proxy.cutPattern = null;

  await postChurch().expect(201);
});

it('recovers from a database that stopped answering', async () => {
  proxy.isDroppingBytes = true;
  await server.visitor.get('/catalogue').expect(503);

  proxy.isDroppingBytes = false;

  await vi.waitFor(() => server.visitor.get('/catalogue').expect(200), {
    timeout: 30_000,
  });
});

async function postChurchUntilTimeout(nameEn: string): Promise<number> {
  const lock = await lockChangeLog(database.url);
  const { status } = await postChurch(
    buildChurchBody(editor.groupingId, { nameEn }),
  );
  await lock.release();
  return status;
}

it('answers 503 when a statement exceeds the timeout', async () => {
  expect(await postChurchUntilTimeout('Saint Doumit')).toBe(503);
});

it('logs no parameter of a statement that failed', async () => {
  await postChurchUntilTimeout('Saint Doumit');

  expect(server.logLines.join()).not.toContain('Doumit');
});
