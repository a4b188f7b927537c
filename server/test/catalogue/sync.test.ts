import moment from 'moment-timezone';
import { describe, expect, it } from 'vitest';
import { catalogueSchema } from '../../src/catalogue/catalogue.dto.js';
import {
  type Cursor,
  decodeCursor,
  encodeCursor,
} from '../../src/catalogue/cursor.js';
import {
  buildClosureBody,
  buildEventBody,
  buildExceptionBody,
  buildGroupingBody,
  buildRuleBody,
} from '../support/bodies.js';
import {
  CatalogueClient,
  createSyncedClient,
} from '../support/catalogue-client.js';
import { setUpEditor, TestEditor } from '../support/editor.js';
import { insertDenomination } from '../support/fixtures.js';
import { setUpTestServer, TestServer } from '../support/test-server.js';

const server = setUpTestServer({ environment: { CATALOGUE_PAGE_SIZE: '3' } });
const editor = setUpEditor(server);

function alterCursor(client: CatalogueClient, changes: Partial<Cursor>): void {
  client.cursor = encodeCursor({
    ...(decodeCursor(client.cursor) as Cursor),
    ...changes,
  });
}

describe('a snapshot', () => {
  it('holds the documented fields and no others', async () => {
    const ruleId = await editor.create(
      '/rules',
      buildRuleBody(editor.churchId),
    );
    await editor.create('/exceptions', buildExceptionBody(ruleId));
    await editor.create('/events', buildEventBody(editor.churchId));
    await editor.create('/closures', buildClosureBody(editor.churchId));

    const pages = await new CatalogueClient(server.url).sync();

    expect(catalogueSchema.array().parse(pages)).toEqual(pages);
  });

  it('comes in pages, of which only the first is marked', async () => {
    await Promise.all([1, 2, 3].map(() => editor.createChurch()));

    const [first, second] = await new CatalogueClient(server.url).sync();

    expect([
      first.isSnapshot,
      first.churches.length,
      second.isSnapshot,
    ]).toEqual([true, 3, false]);
  });

  it('carries the Asia/Beirut rules', async () => {
    const { timeZoneRules = '' } = await new CatalogueClient(
      server.url,
    ).fetchPage();

    expect(moment.tz.unpack(timeZoneRules).name).toBe('Asia/Beirut');
  });

  it('is plain JSON for a client that does not accept gzip', async () => {
    const response = await server.visitor
      .get('/catalogue')
      .set('accept-encoding', 'identity');

    expect([
      response.headers['content-encoding'],
      response.body.isSnapshot,
    ]).toEqual([undefined, true]);
  });

  it('answers text that is not a cursor', async () => {
    const response = await server.visitor.get('/catalogue?since=yesterday');

    expect(response.body.isSnapshot).toBe(true);
  });

  it('answers a cursor whose revision has another token', async () => {
    const client = await createSyncedClient(server.url);
    alterCursor(client, { token: editor.churchId });

    expect((await client.fetchPage()).isSnapshot).toBe(true);
  });
});

describe('a delta', () => {
  it('is empty when nothing changed', async () => {
    const client = await createSyncedClient(server.url);
    const { cursor } = client;

    expect(await client.sync()).toEqual([
      {
        cursor,
        isSnapshot: false,
        hasMore: false,
        churches: [],
        removedChurchIds: [],
      },
    ]);
  });

  it('holds the whole church whose rule changed', async () => {
    const client = await createSyncedClient(server.url);
    const ruleId = await editor.create(
      '/rules',
      buildRuleBody(editor.churchId),
    );

    const page = await client.fetchPage();

    expect(page.churches).toMatchObject([
      { id: editor.churchId, rules: [{ id: ruleId }] },
    ]);
  });

  it.each([
    ['deleted', () => editor.api.delete(`/churches/${editor.churchId}`)],
    ['unpublished', () => editor.updateChurch({ published: false })],
    [
      'hidden',
      async () =>
        (await server.signIn()).api
          .put(`/admin/churches/${editor.churchId}/hidden`)
          .send({ hidden: true }),
    ],
  ])('lists a church as removed when it is %s', async (_name, removeChurch) => {
    const client = await createSyncedClient(server.url);
    await removeChurch();

    expect(await client.fetchPage()).toMatchObject({
      churches: [],
      removedChurchIds: [editor.churchId],
    });
  });

  it('brings back a republished church', async () => {
    await editor.updateChurch({ published: false });
    const client = await createSyncedClient(server.url);
    await editor.updateChurch({ published: true });

    expect((await client.fetchPage()).churches).toMatchObject([
      { id: editor.churchId },
    ]);
  });

  it('never mentions a draft that was never published', async () => {
    const client = await createSyncedClient(server.url);
    const draftId = await editor.createChurch({ published: false });

    expect(JSON.stringify(await client.sync())).not.toContain(draftId);
  });

  it('holds all groupings when one changed', async () => {
    const client = await createSyncedClient(server.url);
    const { api } = await server.signIn();
    const grouping = buildGroupingBody(
      (await insertDenomination(server.db)).id,
    );
    await api.post('/admin/groupings').send(grouping);

    const { groupings = [] } = await client.fetchPage();

    expect(groupings.map(({ id }) => id)).toEqual(
      expect.arrayContaining([grouping.id, editor.groupingId]),
    );
  });

  it('holds the zone rules when the client has other ones', async () => {
    const client = await createSyncedClient(server.url);
    alterCursor(client, { zoneDigest: 'earlier' });

    expect(await client.fetchPage()).toMatchObject({
      isSnapshot: false,
      timeZoneRules: expect.any(String),
    });
  });
});

it('leaves a client that synced during concurrent writes equal to a fresh snapshot', async () => {
  async function runWrites(): Promise<void> {
    const writer = await new TestEditor().signIn(server);
    for (let round = 0; round < 6; round++) {
      const id = await writer.createChurch();
      await writer.create('/rules', buildRuleBody(id));
      await writer.updateChurch({
        published: round % 2 === 0,
        town: `Town ${round}`,
      });
      if (round % 3 === 0) {
        await writer.api.delete(`/churches/${id}`).expect(204);
      }
    }
  }
  const client = new CatalogueClient(server.url);
  let isWriting = true;

  const writes = Promise.all(Array.from({ length: 6 }, runWrites)).finally(
    () => (isWriting = false),
  );
  while (isWriting) {
    await client.fetchPage();
  }
  await writes;
  await client.sync();

  const uncachedServer = await new TestServer().start({
    environment: { DATABASE_URL: server.databaseUrl },
  });
  const snapshot = await createSyncedClient(uncachedServer.url);
  await uncachedServer.stop();
  expect(client.churches).toEqual(snapshot.churches);
});
