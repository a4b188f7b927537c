import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  buildExceptionBody,
  buildRuleBody,
  SUNDAY,
} from '../support/bodies.js';
import { setUpEditor } from '../support/editor.js';
import { dumpTables, insertChurch, insertRule } from '../support/fixtures.js';
import { setUpTestServer } from '../support/test-server.js';

const RECURRENCE_FIELDS = {
  weekdays: [3, 5],
  weeksOfMonth: [-1, 1],
  dayOfMonth: 22,
  season: { start: { month: 10, day: 1 }, end: { easterOffsetDays: -8 } },
  validFrom: '2027-02-08',
  noteEn: 'In the crypt',
  noteAr: 'في الكنيسة السفلى',
  overrideLevel: 'season',
};

const server = setUpTestServer();
const editor = setUpEditor(server);

function postRule(overrides: object = {}) {
  return editor.api
    .post('/rules')
    .send(buildRuleBody(editor.churchId, overrides));
}

function putRule(id: string, overrides: object) {
  return editor.api
    .put(`/rules/${id}`)
    .send(buildRuleBody(editor.churchId, { version: 1, ...overrides }));
}

it.each([
  [{ weekdays: [] }, { weekdays: 'weekdays_required' }],
  [{ weekdays: [0] }, { 'weekdays.0': 'out_of_range' }],
  [{ durationMin: 4 }, { durationMin: 'invalid_duration' }],
  [{ durationMin: 301 }, { durationMin: 'invalid_duration' }],
  [{ durationMin: 30.5 }, { durationMin: 'invalid_duration' }],
  [{ startTime: '24:00' }, { startTime: 'invalid_time' }],
  [{ validFrom: '2027-02-30' }, { validFrom: 'invalid_date' }],
  [
    { validFrom: '2027-02-12', validUntil: '2027-02-08' },
    { validUntil: 'end_before_start' },
  ],
  [{ weeksOfMonth: [0] }, { 'weeksOfMonth.0': 'out_of_range' }],
  [{ dayOfMonth: 32 }, { dayOfMonth: 'out_of_range' }],
  [
    { season: { start: { month: 2, day: 30 }, end: { month: 3, day: 1 } } },
    { 'season.start': 'invalid_date' },
  ],
  [{ eventType: 'concert' }, { eventType: 'invalid' }],
])('refuses %j and names the field', async (overrides, expectedFields) => {
  const response = await postRule(overrides).expect(400);

  expect(response.body.fields).toEqual(expectedFields);
});

it('returns every recurrence field as it was written', async () => {
  const response = await postRule(RECURRENCE_FIELDS);

  expect(response.body.rules).toMatchObject([RECURRENCE_FIELDS]);
});

it('stores weekdays sorted and without repeats', async () => {
  const response = await postRule({ weekdays: [7, 1, 7] });

  expect(response.body.rules[0].weekdays).toEqual([1, 7]);
});

it('accepts a start time in Arabic-Indic digits', async () => {
  const response = await postRule({ startTime: '١٨:٣٠' });

  expect(response.body.rules[0].startTime).toBe('18:30');
});

it('leaves a rule identical when it is saved unchanged', async () => {
  const [rule] = (await postRule(RECURRENCE_FIELDS)).body.rules;

  const response = await editor.api.put(`/rules/${rule.id}`).send(rule);

  expect(response.body.rules).toEqual([rule]);
});

it('makes one rule from a double tap', async () => {
  const id = randomUUID();

  const responses = await Promise.all([postRule({ id }), postRule({ id })]);

  expect(responses.map(({ body }) => body.rules.length)).toEqual([1, 1]);
});

it('does not move a rule to another church through a repeated create', async () => {
  const id = await editor.create('/rules', buildRuleBody(editor.churchId));
  const otherChurch = await insertChurch(server.db);

  await postRule({ id, churchId: otherChurch.id }).expect(409);
});

it('gives one of two concurrent edits a 409', async () => {
  const id = await editor.create('/rules', buildRuleBody(editor.churchId));

  const responses = await Promise.all(
    ['09:00', '11:00'].map(startTime => putRule(id, { startTime })),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

it("refuses an edit of another grouping's rule that names the editor's own church", async () => {
  const otherChurch = await insertChurch(server.db);
  const otherRule = await insertRule(server.db, { churchId: otherChurch.id });
  const tablesBefore = await dumpTables(server.db);

  await putRule(otherRule.id, { startTime: '06:00' }).expect(403);

  expect(await dumpTables(server.db)).toEqual(tablesBefore);
});

it('answers 404 for a church that does not exist', async () => {
  await postRule({ churchId: randomUUID() }).expect(404);
});

describe('an edit that orphans an exception', () => {
  const MONDAY = '2027-01-18';

  async function createRuleWithExceptions(): Promise<string> {
    const id = await editor.create(
      '/rules',
      buildRuleBody(editor.churchId, { weekdays: [1, 7] }),
    );
    await editor.create(
      '/exceptions',
      buildExceptionBody(id, { date: SUNDAY }),
    );
    await editor.create(
      '/exceptions',
      buildExceptionBody(id, { date: MONDAY }),
    );
    return id;
  }

  it('lists the orphans and writes nothing', async () => {
    const id = await createRuleWithExceptions();
    const tablesBefore = await dumpTables(server.db);

    const response = await putRule(id, { weekdays: [1] }).expect(409);

    expect(response.body).toMatchObject({
      code: 'orphaned_exceptions',
      orphanedDates: [SUNDAY],
    });
    expect(await dumpTables(server.db)).toEqual(tablesBefore);
  });

  it('deletes only the orphans on confirmation', async () => {
    const id = await createRuleWithExceptions();

    const response = await putRule(id, {
      weekdays: [1],
      deleteOrphanedExceptions: true,
    });

    expect(response.body.exceptions).toMatchObject([{ date: MONDAY }]);
  });
});
