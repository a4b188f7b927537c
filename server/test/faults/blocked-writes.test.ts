import { expect, it, onTestFinished, vi } from 'vitest';
import { CatalogueWriter } from '../../src/database/catalogue-writer.js';
import { lockChangeLog } from '../support/table-lock.js';
import { TestServer } from '../support/test-server.js';

const POOL_SIZE = 2;
const DATABASE_TIMEOUT_MS = 60_000;

async function startServer(): Promise<TestServer> {
  const server = await new TestServer().start({
    environment: {
      DATABASE_POOL_SIZE: String(POOL_SIZE),
      DATABASE_TIMEOUT_MS: String(DATABASE_TIMEOUT_MS),
    },
  });
  onTestFinished(() => server.stop());
  return server;
}

function logImport(server: TestServer): Promise<void> {
  return server.app
    .get(CatalogueWriter)
    .write(null, async transaction =>
      transaction.logChange({ action: 'import', recordType: 'church' }),
    );
}

it('serves visitors while more writes are blocked than the pool has connections', async () => {
  const server = await startServer();
  const lock = await lockChangeLog(server.databaseUrl);
  const writes = Array.from({ length: POOL_SIZE + 1 }, () => logImport(server));
  await lock.waitForBlockedWrite();

  const response = await server.visitor.get('/catalogue');
  await lock.release();
  await Promise.allSettled(writes);

  expect(response.status).toBe(200);
});

it('refuses a write that was queued for longer than the database timeout', async () => {
  const server = await startServer();
  const lock = await lockChangeLog(server.databaseUrl);
  const writes = Promise.allSettled([logImport(server), logImport(server)]);
  await lock.waitForBlockedWrite();

  const laterMs = performance.now() + DATABASE_TIMEOUT_MS;
  const clock = vi.spyOn(performance, 'now').mockReturnValue(laterMs);
  onTestFinished(() => clock.mockRestore());
  await lock.release();

  expect(await writes).toMatchObject([
    { status: 'fulfilled' },
    { reason: { code: 'service_unavailable' } },
  ]);
});
