import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { churches } from '../../src/database/schema/index.js';
import {
  buildChurchBody,
  buildClosureBody,
  buildEventBody,
  buildExceptionBody,
  buildReportBody,
  buildRuleBody,
} from '../support/bodies.js';
import { setUpEditor } from '../support/editor.js';
import {
  dumpTables,
  insertChurch,
  insertGrouping,
} from '../support/fixtures.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();
const editor = setUpEditor(server);

function postChurch(overrides: object) {
  return editor.api
    .post('/churches')
    .send(buildChurchBody(editor.groupingId, overrides));
}

describe('validation', () => {
  it.each([
    [{ lat: 40 }, { lat: 'outside_lebanon' }],
    [
      { lat: 0, lon: 0 },
      { lat: 'outside_lebanon', lon: 'outside_lebanon' },
    ],
    [
      { lat: 35.37, lon: 33.56 },
      { lat: 'outside_lebanon', lon: 'outside_lebanon' },
    ],
    [{ lat: undefined }, { lat: 'required' }],
    [{ nameEn: '  ' }, { nameEn: 'name_required' }],
    [{ nameEn: 'x'.repeat(161) }, { nameEn: 'too_long' }],
    [{ nameEn: 'Saint\u0000Elias' }, { nameEn: 'invalid' }],
    [{ town: '\ud800' }, { town: 'invalid' }],
    [{ phone: '123456' }, { phone: 'invalid_phone' }],
    [{ whatsapp: '+33 6 12 34 56 78' }, { whatsapp: 'invalid_phone' }],
    [{ email: 'parish' }, { email: 'invalid_email' }],
    [{ website: 'ftp://example.org' }, { website: 'invalid_website' }],
  ])('refuses %j and names the field', async (overrides, expectedFields) => {
    const response = await postChurch(overrides).expect(400);

    expect(response.body.fields).toEqual(expectedFields);
  });

  it.each([
    [{ phone: '03 123 456' }, { phone: '+9613123456' }],
    [
      { website: 'example.org/parish' },
      { website: 'https://example.org/parish' },
    ],
    [
      { email: '', phone: ' ', website: '' },
      { email: null, phone: null, website: null },
    ],
    [
      { nameEn: null, nameAr: ' مار الياس ' },
      { nameEn: null, nameAr: 'مار الياس' },
    ],
  ])('stores %j as %j', async (overrides, expected) => {
    const response = await postChurch(overrides).expect(201);

    expect(response.body).toMatchObject(expected);
  });

  it('refuses a grouping that does not exist', async () => {
    const { api } = await server.signIn();

    const response = await api
      .post('/churches')
      .send(buildChurchBody(randomUUID()));

    expect(response.body.fields).toEqual({ groupingId: 'unknown_reference' });
  });
});

describe('retries', () => {
  it('makes one church from a double tap', async () => {
    const id = randomUUID();

    const responses = await Promise.all([
      postChurch({ id }),
      postChurch({ id }),
    ]);

    expect(
      responses.map(({ status, body }) => [status, body.id, body.version]),
    ).toEqual([
      [201, id, 1],
      [201, id, 1],
    ]);
  });

  it('keeps a correction made before the create was retried', async () => {
    const response = await postChurch({
      id: editor.churchId,
      nameEn: 'Saint Maron',
    });

    expect(response.body.nameEn).toBe('Saint Maron');
  });

  it('does not let a late create undo an edit', async () => {
    await editor.updateChurch({ nameEn: 'Saint Maron' });

    await postChurch({ id: editor.churchId }).expect(409);
  });

  it('accepts the retry of an edit that was already stored', async () => {
    await editor.updateChurch({ nameEn: 'Saint Maron' });

    const response = await editor.updateChurch({
      nameEn: 'Saint Maron',
      version: 1,
    });

    expect([response.status, response.body.version]).toEqual([200, 2]);
  });
});

describe('versions', () => {
  it('gives one of two concurrent edits a 409', async () => {
    const responses = await Promise.all(
      ['Saint Maron', 'Saint Rita'].map(nameEn =>
        editor.updateChurch({ nameEn, version: 1 }),
      ),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('refuses to delete a version that the editor has not seen', async () => {
    await editor.updateChurch({ nameEn: 'Saint Maron' });

    await editor.api
      .delete(`/churches/${editor.churchId}?version=1`)
      .expect(409);
  });

  it("keeps the church's version when its timetable changes", async () => {
    const response = await editor.api
      .post('/rules')
      .send(buildRuleBody(editor.churchId));

    expect(response.body.version).toBe(1);
  });
});

describe('scope', () => {
  it("refuses a move into another editor's grouping", async () => {
    const otherGrouping = await insertGrouping(server.db);

    const response = await editor.updateChurch({
      groupingId: otherGrouping.id,
    });

    expect(response.body.code).toBe('grouping_forbidden');
  });

  it.each(['put', 'post'] as const)(
    "refuses a %s that claims another grouping's church",
    async method => {
      const { id } = await insertChurch(server.db);
      const tablesBefore = await dumpTables(server.db);
      const path = method === 'put' ? `/churches/${id}` : '/churches';

      await editor.api[method](path)
        .send(buildChurchBody(editor.groupingId, { id, version: 1 }))
        .expect(403);

      expect(await dumpTables(server.db)).toEqual(tablesBefore);
    },
  );

  it('does not let an editor clear the hidden flag', async () => {
    const { api } = await server.signIn();
    await api
      .put(`/admin/churches/${editor.churchId}/hidden`)
      .send({ hidden: true });

    const response = await editor.updateChurch({ hidden: false, town: 'Tyre' });

    expect(response.body).toMatchObject({ hidden: true, town: 'Tyre' });
  });
});

describe('an approximate position', () => {
  it.each([
    { changes: { town: 'Tyre' }, expected: 'approximate' },
    { changes: { lat: 33.57 }, expected: 'exact' },
  ])('is $expected after $changes', async ({ changes, expected }) => {
    const id = await editor.createChurch({ positionAccuracy: 'approximate' });

    const response = await editor.updateChurch(
      { ...changes, positionAccuracy: undefined },
      id,
    );

    expect(response.body.positionAccuracy).toBe(expected);
  });
});

it('records who created a church', async () => {
  const [church] = await server.db
    .select()
    .from(churches)
    .where(eq(churches.id, editor.churchId));

  expect(church.createdBy).toBe(editor.actor.id);
});

it('deletes the timetable and reports with the church', async () => {
  const ruleId = await editor.create('/rules', buildRuleBody(editor.churchId));
  await editor.create('/exceptions', buildExceptionBody(ruleId));
  await editor.create('/events', buildEventBody(editor.churchId));
  await editor.create('/closures', buildClosureBody(editor.churchId));
  await server.visitor
    .post('/reports')
    .send(buildReportBody(editor.churchId))
    .expect(204);

  await editor.api.delete(`/churches/${editor.churchId}`).expect(204);

  const { rules, exceptions, events, closures, reports } = await dumpTables(
    server.db,
  );
  expect(
    JSON.stringify([rules, exceptions, events, closures, reports]),
  ).not.toMatch(new RegExp(`${editor.churchId}|${ruleId}`));
});
