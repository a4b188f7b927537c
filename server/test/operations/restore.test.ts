import { execFileSync } from 'node:child_process';
import { expect, it, onTestFinished } from 'vitest';
import {
  CatalogueClient,
  createSyncedClient,
} from '../support/catalogue-client.js';
import { TestEditor } from '../support/editor.js';
import { createEmptyDatabase } from '../support/test-database.js';
import { setUpTestServer, TestServer } from '../support/test-server.js';

const original = setUpTestServer();

function dumpDatabase(): Buffer {
  return execFileSync('pg_dump', [
    '--format=custom',
    `--dbname=${original.databaseUrl}`,
  ]);
}

async function startRestoredServer(
  dump: Buffer,
  environment = {},
): Promise<TestServer> {
  const database = await createEmptyDatabase();
  execFileSync(
    'pg_restore',
    ['--no-owner', '--single-transaction', `--dbname=${database.url}`],
    { input: dump },
  );
  const server = await new TestServer().start({
    environment: { ...environment, DATABASE_URL: database.url },
  });
  onTestFinished(async () => {
    await server.stop();
    await database.drop();
  });
  return server;
}

it('resyncs a phone that is ahead of the backup, though its revision number is reused', async () => {
  const editor = await new TestEditor().signIn(original);
  const dump = dumpDatabase();
  const lostChurchId = await editor.createChurch();
  const phone = await createSyncedClient(original.url);
  const restored = await startRestoredServer(dump);
  await new TestEditor().signIn(restored);

  phone.url = restored.url;
  await phone.sync();

  expect(phone.churches.has(lostChurchId)).toBe(false);
  expect(phone.churches).toEqual(
    (await createSyncedClient(restored.url)).churches,
  );
});

it('sends only a delta to a phone that last synced before the backup', async () => {
  const phone = await createSyncedClient(original.url);
  const { churchId } = await new TestEditor().signIn(original);
  const restored = await startRestoredServer(dumpDatabase());

  phone.url = restored.url;

  expect(await phone.sync()).toMatchObject([
    { isSnapshot: false, churches: [{ id: churchId }] },
  ]);
});

it('drops pages that it cached from revisions which a restore has undone', async () => {
  await new TestEditor().signIn(original);
  const server = await startRestoredServer(dumpDatabase(), {
    CATALOGUE_PAGE_SIZE: '1',
  });
  await new TestEditor().signIn(server);
  await createSyncedClient(server.url);

  execFileSync(
    'pg_restore',
    [
      '--clean',
      '--no-owner',
      '--single-transaction',
      `--dbname=${server.databaseUrl}`,
    ],
    { input: dumpDatabase() },
  );

  const pages = await new CatalogueClient(server.url).sync();
  expect(pages.filter(page => page.isSnapshot)).toHaveLength(1);
});
