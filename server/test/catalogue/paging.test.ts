import { afterEach, beforeEach, expect, it } from 'vitest';
import { CatalogueWriter } from '../../src/database/catalogue-writer.js';
import { buildGroupingBody, buildRuleBody } from '../support/bodies.js';
import {
  CatalogueClient,
  createSyncedClient,
} from '../support/catalogue-client.js';
import { insertDenomination } from '../support/fixtures.js';
import { insertLargeCatalogue } from '../support/large-catalogue.js';
import { type ApiClient, TestServer } from '../support/test-server.js';

let server: TestServer;
let api: ApiClient;

beforeEach(async () => {
  server = await new TestServer().start({
    environment: { CATALOGUE_PAGE_SIZE: '100' },
  });
  await insertLargeCatalogue(server.app.get(CatalogueWriter), 160);
  ({ api } = await server.signIn());
});

afterEach(() => server.stop());

it('ends a paged download with a small page', async () => {
  const pages = await new CatalogueClient(server.url).sync();

  expect(pages.map(page => page.churches.length)).toEqual([100, 60, 0]);
});

it('repeats a church that changed after its page was sent', async () => {
  const client = new CatalogueClient(server.url);
  const [church] = (await client.fetchPage()).churches;
  await api.post('/rules').send(buildRuleBody(church.id)).expect(201);

  await client.sync();

  expect(client.churches.get(church.id)?.rules).toHaveLength(
    church.rules.length + 1,
  );
});

it('ends without a church that was hidden after its page was cached', async () => {
  const [churchId] = (await createSyncedClient(server.url)).churches.keys();
  await api.put(`/admin/churches/${churchId}/hidden`).send({ hidden: true });

  const client = await createSyncedClient(server.url);

  expect(client.churches.has(churchId)).toBe(false);
});

it('delivers a grouping that was created after the pages were cached', async () => {
  await createSyncedClient(server.url);
  const grouping = buildGroupingBody((await insertDenomination(server.db)).id);
  await api.post('/admin/groupings').send(grouping).expect(201);

  const pages = await new CatalogueClient(server.url).sync();

  expect(pages.findLast(page => page.groupings)?.groupings).toContainEqual(
    expect.objectContaining(grouping),
  );
});
