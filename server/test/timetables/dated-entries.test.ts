import { beforeEach, describe, expect, it } from 'vitest';
import {
  buildClosureBody,
  buildEventBody,
  buildExceptionBody,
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

describe('exceptions', () => {
  let ruleId: string;

  beforeEach(async () => {
    ruleId = await editor.create('/rules', buildRuleBody(editor.churchId));
  });

  function postException(overrides: object = {}) {
    return editor.api
      .post('/exceptions')
      .send(buildExceptionBody(ruleId, overrides));
  }

  it('refuses a date on which the rule does not occur', async () => {
    const response = await postException({ date: '2027-01-18' });

    expect(response.body.fields).toEqual({ date: 'not_an_occurrence' });
  });

  it("checks the date against the church's own Easter", async () => {
    const denomination = await insertDenomination(server.db, {
      easterCalendar: 'julian',
    });
    const grouping = await insertGrouping(server.db, {
      denominationId: denomination.id,
    });
    const church = await insertChurch(server.db, { groupingId: grouping.id });
    const easter = { easterOffsetDays: 0 };
    const rule = await insertRule(server.db, {
      churchId: church.id,
      season: { start: easter, end: easter },
    });
    const { api } = await server.signIn();

    await api
      .post('/exceptions')
      .send(buildExceptionBody(rule.id, { date: '2027-05-02' }))
      .expect(201);
  });

  it('refuses a second exception on one date', async () => {
    await postException().expect(201);

    const response = await postException();

    expect(response.body.code).toBe('exception_exists');
  });

  it('requires the new time of a move', async () => {
    const response = await postException({ action: 'move' });

    expect(response.body.fields).toEqual({ newStartTime: 'required' });
  });

  it('drops the new time when a move becomes a cancellation', async () => {
    const [exception] = (
      await postException({ action: 'move', newStartTime: '11:00' })
    ).body.exceptions;

    const response = await editor.api
      .put(`/exceptions/${exception.id}`)
      .send({ ...exception, action: 'cancel' });

    expect(response.body.exceptions).toMatchObject([
      { action: 'cancel', newStartTime: null, version: 2 },
    ]);
  });

  it('are deleted with their rule', async () => {
    await postException();

    const response = await editor.api.delete(`/rules/${ruleId}`);

    expect(response.body).toMatchObject({ rules: [], exceptions: [] });
  });
});

describe('one-off events', () => {
  it.each([
    ['winter time', '2027-02-09', '18:00', '2027-02-09T16:00:00.000Z'],
    ['summer time', '2027-08-15', '18:00', '2027-08-15T15:00:00.000Z'],
    [
      'a nonexistent time, shifted forward',
      '2027-03-28',
      '00:00',
      '2027-03-27T22:00:00.000Z',
    ],
    [
      'a repeated time, at its first instant',
      '2027-10-30',
      '23:30',
      '2027-10-30T20:30:00.000Z',
    ],
  ])('derive startAt for %s', async (_name, date, startTime, startAt) => {
    const response = await editor.api
      .post('/events')
      .send(buildEventBody(editor.churchId, { date, startTime }));

    expect(response.body.events).toMatchObject([{ date, startTime, startAt }]);
  });
});

describe('closures', () => {
  it('refuses an end before the start', async () => {
    const response = await editor.api
      .post('/closures')
      .send(buildClosureBody(editor.churchId, { endDate: '2027-07-31' }));

    expect(response.body.fields).toEqual({ endDate: 'end_before_start' });
  });

  it('stores the range with its reason', async () => {
    const closure = buildClosureBody(editor.churchId, {
      noteEn: 'Restoration',
    });

    const response = await editor.api.post('/closures').send(closure);

    expect(response.body.closures).toMatchObject([closure]);
  });
});
