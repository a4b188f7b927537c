import { describe, expect, it } from 'vitest';
import { churchSummarySchema } from '../../src/dashboard/dashboard.dto.js';
import {
  buildChurchBody,
  buildClosureBody,
  buildEventBody,
  buildReportBody,
  buildRuleBody,
} from '../support/bodies.js';
import { setUpEditor } from '../support/editor.js';
import {
  insertChurch,
  insertDenomination,
  insertGrouping,
  insertRule,
} from '../support/fixtures.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();
const editor = setUpEditor(server);

describe('GET /staff/churches', () => {
  it("lists the editor's churches, drafts included, and no others", async () => {
    const draftId = await editor.createChurch({
      nameEn: 'Saint Rita',
      published: false,
    });
    await insertChurch(server.db);

    const response = await editor.api.get('/staff/churches');

    expect(response.body).toMatchObject([
      { id: editor.churchId, published: true },
      { id: draftId, published: false },
    ]);
  });

  it.each([
    ['an open-ended rule', '/rules', buildRuleBody, {}, true],
    [
      'a rule that has ended',
      '/rules',
      buildRuleBody,
      { validUntil: '2020-01-01' },
      false,
    ],
    ['a future event', '/events', buildEventBody, { date: '2099-01-01' }, true],
    ['a past event', '/events', buildEventBody, { date: '2020-01-01' }, false],
  ])(
    'sets hasTimes for %s',
    async (_name, path, buildBody, overrides, hasTimes) => {
      await editor.create(path, buildBody(editor.churchId, overrides));

      const response = await editor.api.get('/staff/churches');

      expect(response.body).toMatchObject([{ hasTimes }]);
    },
  );

  it('holds the documented fields and no others', async () => {
    const { body } = await editor.api.get('/staff/churches');

    expect(churchSummarySchema.array().parse(body)).toEqual(body);
  });

  it('counts open reports', async () => {
    await server.visitor
      .post('/reports')
      .send(buildReportBody(editor.churchId));

    const response = await editor.api.get('/staff/churches');

    expect(response.body).toMatchObject([{ openReportCount: 1 }]);
  });
});

describe('POST /staff/duplicate-check', () => {
  async function findDuplicateIds(overrides: object): Promise<string[]> {
    const response = await editor.api
      .post('/staff/duplicate-check')
      .send(buildChurchBody(editor.groupingId, overrides))
      .expect(200);
    return response.body.map((church: { id: string }) => church.id);
  }

  it.each([
    [
      'another spelling 33 m away',
      { nameEn: 'Mar Elias Church', lat: 33.5603 },
    ],
    ['the Arabic name alone', { nameEn: null, nameAr: 'كنيسة مار الياس' }],
    [
      'an approximate position in the same town',
      { positionAccuracy: 'approximate', lat: 33.57, town: 'Sidon' },
    ],
  ])('warns about %s', async (_name, overrides) => {
    expect(await findDuplicateIds(overrides)).toContain(editor.churchId);
  });

  it.each([
    ['the same name 67 m away', { lat: 33.5606 }],
    ['another saint at the same position', { nameEn: 'Saint Maron Church' }],
    [
      'an approximate position in another town',
      { positionAccuracy: 'approximate', lat: 33.57, town: 'Maghdouche' },
    ],
  ])('does not warn about %s', async (_name, overrides) => {
    expect(await findDuplicateIds(overrides)).not.toContain(editor.churchId);
  });

  it('leaves out the church being edited', async () => {
    expect(await findDuplicateIds({ id: editor.churchId })).not.toContain(
      editor.churchId,
    );
  });

  it("leaves out another grouping's draft", async () => {
    const draft = await insertChurch(server.db, { published: false });

    expect(await findDuplicateIds({})).not.toContain(draft.id);
  });
});

describe('GET /staff/feast-gaps', () => {
  const GOOD_FRIDAY = { western: '2027-03-26', julian: '2027-04-30' };

  async function listGapChurchIds(
    from: string,
    date: string,
    api = editor.api,
  ): Promise<string[]> {
    const response = await api
      .get('/staff/feast-gaps')
      .query({ from })
      .expect(200);
    return (
      response.body.find((gap: { date: string }) => gap.date === date)
        ?.churchIds ?? []
    );
  }

  it("lists the editor's church with only regular times three weeks ahead", async () => {
    await editor.create('/rules', buildRuleBody(editor.churchId));
    await insertRule(server.db, {
      churchId: (await insertChurch(server.db)).id,
    });

    expect(await listGapChurchIds('2027-03-05', GOOD_FRIDAY.western)).toEqual([
      editor.churchId,
    ]);
  });

  it('leaves out a feast more than three weeks ahead', async () => {
    await editor.create('/rules', buildRuleBody(editor.churchId));

    expect(await listGapChurchIds('2027-03-04', GOOD_FRIDAY.western)).toEqual(
      [],
    );
  });

  it('leaves out a church with a special service on the feast', async () => {
    await editor.create('/rules', buildRuleBody(editor.churchId));
    await editor.create(
      '/events',
      buildEventBody(editor.churchId, { date: GOOD_FRIDAY.western }),
    );

    expect(await listGapChurchIds('2027-03-20', GOOD_FRIDAY.western)).toEqual(
      [],
    );
  });

  it.each([
    [
      'a feast rule',
      '/rules',
      buildRuleBody,
      { weekdays: [5], overrideLevel: 'feast' },
    ],
    [
      'a Holy Week rule',
      '/rules',
      buildRuleBody,
      {
        weekdays: [5],
        season: {
          start: { easterOffsetDays: -7 },
          end: { easterOffsetDays: 0 },
        },
      },
    ],
    [
      'a rule limited to that week',
      '/rules',
      buildRuleBody,
      { weekdays: [5], validFrom: '2027-03-21', validUntil: '2027-03-28' },
    ],
    ['a closure', '/closures', buildClosureBody, { startDate: '2027-03-01' }],
  ])(
    'leaves out a church with %s on the feast',
    async (_name, path, buildBody, overrides) => {
      await editor.create('/rules', buildRuleBody(editor.churchId));
      await editor.create(path, buildBody(editor.churchId, overrides));

      expect(await listGapChurchIds('2027-03-20', GOOD_FRIDAY.western)).toEqual(
        [],
      );
    },
  );

  it("follows the church's own Easter", async () => {
    const denomination = await insertDenomination(server.db, {
      easterCalendar: 'julian',
    });
    const grouping = await insertGrouping(server.db, {
      denominationId: denomination.id,
    });
    const church = await insertChurch(server.db, { groupingId: grouping.id });
    await insertRule(server.db, { churchId: church.id });
    const { api } = await server.signIn({ groupingIds: [grouping.id] });

    expect(
      await listGapChurchIds('2027-03-20', GOOD_FRIDAY.western, api),
    ).toEqual([]);
    expect(
      await listGapChurchIds('2027-04-20', GOOD_FRIDAY.julian, api),
    ).toEqual([church.id]);
  });
});
