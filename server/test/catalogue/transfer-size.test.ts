import { beforeAll, expect, it } from 'vitest';
import { CatalogueWriter } from '../../src/database/catalogue-writer.js';
import { buildRuleBody } from '../support/bodies.js';
import {
  CatalogueClient,
  createSyncedClient,
} from '../support/catalogue-client.js';
import { insertLargeCatalogue } from '../support/large-catalogue.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();
let churchId: string;

beforeAll(async () => {
  [{ id: churchId }] = await insertLargeCatalogue(
    server.app.get(CatalogueWriter),
    3000,
  );
});

async function measureSyncBytes(client: CatalogueClient): Promise<number> {
  const bytesBefore = client.receivedByteCount;
  await client.sync();
  return client.receivedByteCount - bytesBefore;
}

it('sends 3,000 churches in at most 1 MB', async () => {
  const client = new CatalogueClient(server.url);

  expect(await measureSyncBytes(client)).toBeLessThanOrEqual(1_000_000);
  expect(client.churches.size).toBe(3000);
});

it('sends at most 1 kB when nothing changed', async () => {
  expect(
    await measureSyncBytes(await createSyncedClient(server.url)),
  ).toBeLessThanOrEqual(1000);
});

it('sends at most 5 kB for one edited church', async () => {
  const client = await createSyncedClient(server.url);
  const { api } = await server.signIn();
  await api.post('/rules').send(buildRuleBody(churchId)).expect(201);

  expect(await measureSyncBytes(client)).toBeLessThanOrEqual(5000);
});
