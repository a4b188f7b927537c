import { beforeEach, describe, expect, it } from 'vitest';
import {
  buildDenominationBody,
  buildEventBody,
  buildGroupingBody,
  buildRuleBody,
} from '../support/bodies.js';
import { setUpEditor } from '../support/editor.js';
import { insertDenomination, insertGrouping } from '../support/fixtures.js';
import { type ApiClient, setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();
const editor = setUpEditor(server);
let api: ApiClient;

beforeEach(async () => {
  ({ api } = await server.signIn());
});

describe('denominations', () => {
  it('stores the Easter calendar and the Christmas date', async () => {
    const denomination = buildDenominationBody({
      easterCalendar: 'julian',
      christmas: { month: 1, day: 7 },
    });

    await api
      .post('/admin/denominations')
      .send(denomination)
      .expect(201, { ...denomination, code: null, version: 1 });
  });

  it('keeps the code through a rename', async () => {
    const { id } = await insertDenomination(server.db, { code: 'latin' });

    const response = await api
      .put(`/admin/denominations/${id}`)
      .send(buildDenominationBody({ version: 1 }));

    expect(response.body).toMatchObject({
      nameEn: 'Latin',
      code: 'latin',
      version: 2,
    });
  });

  it('refuses to delete one that has groupings', async () => {
    const { denominationId } = await insertGrouping(server.db);

    const response = await api.delete(`/admin/denominations/${denominationId}`);

    expect(response.body.code).toBe('denomination_not_empty');
  });
});

describe('groupings', () => {
  it('refuses a stale rename', async () => {
    const { id, denominationId } = await insertGrouping(server.db, {
      version: 2,
    });

    await api
      .put(`/admin/groupings/${id}`)
      .send(buildGroupingBody(denominationId, { version: 1 }))
      .expect(409);
  });

  it('refuses to delete one that has churches', async () => {
    const response = await api.delete(`/admin/groupings/${editor.groupingId}`);

    expect(response.body.code).toBe('grouping_not_empty');
  });

  it('keeps an unassigned grouping in its denomination', async () => {
    const { id } = await insertGrouping(server.db, { isUnassigned: true });
    const other = await insertDenomination(server.db);

    const response = await api
      .put(`/admin/groupings/${id}`)
      .send(buildGroupingBody(other.id, { version: 1 }));

    expect(response.body.fields).toEqual({ denominationId: 'invalid' });
  });
});

describe('GET /admin/records', () => {
  async function findRecords(q: string): Promise<unknown[]> {
    return (await api.get('/admin/records').query({ q }).expect(200)).body;
  }

  it('finds a draft by words of its name and town in any order', async () => {
    const id = await editor.createChurch({
      nameEn: 'Saint Doumit',
      town: 'Zouk',
      published: false,
    });

    expect(await findRecords('zouk DOUMIT')).toMatchObject([
      { recordType: 'church', id },
    ]);
  });

  it('finds an event by its note', async () => {
    const id = await editor.create(
      '/events',
      buildEventBody(editor.churchId, { note: 'Candlelight procession' }),
    );

    expect(await findRecords('candlelight')).toMatchObject([
      { recordType: 'event', id, churchId: editor.churchId },
    ]);
  });

  it('finds a rule by its id', async () => {
    const id = await editor.create('/rules', buildRuleBody(editor.churchId));

    expect(await findRecords(id)).toMatchObject([{ recordType: 'rule', id }]);
  });

  it('reads a percent sign as text', async () => {
    expect(await findRecords('%')).toEqual([]);
  });
});

describe('GET /admin/changes', () => {
  it('says who changed what and when, newest first', async () => {
    const ruleId = await editor.create(
      '/rules',
      buildRuleBody(editor.churchId),
    );
    await editor.api.delete(`/churches/${editor.churchId}`);

    const response = await api.get('/admin/changes?limit=2');

    const common = {
      actorEmail: editor.actor.email,
      nameEn: 'Saint Elias',
      changedAt: expect.stringMatching(/Z$/),
    };
    expect(response.body).toMatchObject([
      {
        ...common,
        action: 'delete',
        recordType: 'church',
        recordId: editor.churchId,
      },
      { ...common, action: 'create', recordType: 'rule', recordId: ruleId },
    ]);
  });

  it('continues after the last change of a page', async () => {
    await editor.updateChurch({ town: 'Tyre' });
    const [newest] = (await api.get('/admin/changes?limit=1')).body;

    const response = await api
      .get('/admin/changes')
      .query({ before: newest.id, recordId: editor.churchId });

    expect(response.body).toMatchObject([{ action: 'create' }]);
  });
});
