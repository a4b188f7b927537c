import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { buildChurchBody } from '../support/bodies.js';
import { createSyncedClient } from '../support/catalogue-client.js';
import { insertGrouping } from '../support/fixtures.js';
import { createTestEnvironment } from '../support/environment.js';
import {
  type ServerProcess,
  startServerProcess,
} from '../support/processes.js';
import { lockChangeLog } from '../support/table-lock.js';
import { setUpTestServer } from '../support/test-server.js';

/** A second instance on the same database, which outlives each signal. */
const otherInstance = setUpTestServer();
let serverProcess: ServerProcess;
let token: string;
let groupingId: string;

beforeEach(async () => {
  serverProcess = await startServerProcess(
    createTestEnvironment(otherInstance.databaseUrl, otherInstance.mailbox.url),
  );
  ({ token } = await otherInstance.signIn());
  groupingId = (await insertGrouping(otherInstance.db)).id;
});

afterEach(() => serverProcess.stop('SIGKILL'));

/** Resolves to `null` when the connection ends with no reply. */
function postChurch(url: string, church: object): Promise<Response | null> {
  return fetch(`${url}/churches`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
    },
    body: JSON.stringify(church),
  }).catch(() => null);
}

async function isPublished(churchId: string): Promise<boolean> {
  return (await createSyncedClient(otherInstance.url)).churches.has(churchId);
}

it('keeps a write acknowledged just before SIGKILL', async () => {
  const church = buildChurchBody(groupingId);
  await postChurch(serverProcess.url, church);

  await serverProcess.stop('SIGKILL');

  expect(await isPublished(church.id)).toBe(true);
});

async function killDuringWrite(church: object): Promise<void> {
  const lock = await lockChangeLog(otherInstance.databaseUrl);
  const write = postChurch(serverProcess.url, church);
  await lock.waitForBlockedWrite();
  await serverProcess.stop('SIGKILL');
  await lock.release();
  expect(await write).toBeNull();
}

it('stores nothing of a write cut by SIGKILL', async () => {
  const church = buildChurchBody(groupingId);

  await killDuringWrite(church);

  expect(await isPublished(church.id)).toBe(false);
});

it('accepts the retry of a write cut by SIGKILL', async () => {
  const church = buildChurchBody(groupingId);

  await killDuringWrite(church);

  expect((await postChurch(otherInstance.url, church))?.status).toBe(201);
});

it('finishes a write in progress after SIGTERM, then exits', async () => {
  const lock = await lockChangeLog(otherInstance.databaseUrl);
  const write = postChurch(serverProcess.url, buildChurchBody(groupingId));
  await lock.waitForBlockedWrite();

  const exit = serverProcess.stop('SIGTERM');
  await vi.waitFor(
    () => expect(fetch(`${serverProcess.url}/health`)).rejects.toThrow(),
    { timeout: 30_000 },
  );
  await lock.release();

  const response = await write;
  expect([response?.status, response?.headers.get('connection')]).toEqual([
    201,
    'close',
  ]);
  await exit;
});

it("does not serve a cached page after another instance's write", async () => {
  await createSyncedClient(otherInstance.url);
  const church = buildChurchBody(groupingId);

  await postChurch(serverProcess.url, church);

  expect(await isPublished(church.id)).toBe(true);
});
