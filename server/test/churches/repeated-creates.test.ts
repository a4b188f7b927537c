import { describe, expect, it } from 'vitest';
import {
  buildChurchBody,
  buildClosureBody,
  buildDenominationBody,
  buildEventBody,
  buildExceptionBody,
  buildGroupingBody,
  buildRuleBody,
} from '../support/bodies.js';
import { setUpEditor } from '../support/editor.js';
import {
  dumpTables,
  insertDenomination,
  insertRule,
} from '../support/fixtures.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();
const editor = setUpEditor(server);

describe('a create that is repeated after the record was deleted', () => {
  it.each([
    ['/churches', async () => buildChurchBody(editor.groupingId)],
    ['/rules', async () => buildRuleBody(editor.churchId)],
    ['/events', async () => buildEventBody(editor.churchId)],
    ['/closures', async () => buildClosureBody(editor.churchId)],
    [
      '/exceptions',
      async () =>
        buildExceptionBody(
          (await insertRule(server.db, { churchId: editor.churchId })).id,
        ),
    ],
    ['/admin/denominations', async () => buildDenominationBody()],
    [
      '/admin/groupings',
      async () => buildGroupingBody((await insertDenomination(server.db)).id),
    ],
  ])('does not restore it through POST %s', async (path, buildBody) => {
    const { api } = await server.signIn();
    const body = await buildBody();
    await api.post(path).send(body).expect(201);
    await api.delete(`${path}/${body.id}`);
    const tablesBefore = await dumpTables(server.db);

    await api.post(path).send(body).expect(404);

    expect(await dumpTables(server.db)).toEqual(tablesBefore);
  });
});

it('refuses a repeated create of a rule that would orphan an exception added since', async () => {
  const rule = buildRuleBody(editor.churchId);
  await editor.create('/rules', rule);
  await editor.create('/exceptions', buildExceptionBody(rule.id));

  const response = await editor.api
    .post('/rules')
    .send({ ...rule, weekdays: [1] });

  expect(response.body.code).toBe('orphaned_exceptions');
});
