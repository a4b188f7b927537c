import { eq } from 'drizzle-orm';
import { beforeEach, expect, it } from 'vitest';
import { churches } from '../../src/database/schema/index.js';
import {
  buildClosureBody,
  buildEventBody,
  buildRuleBody,
} from '../support/bodies.js';
import { createSyncedClient } from '../support/catalogue-client.js';
import { setUpEditor } from '../support/editor.js';
import { setUpTestServer } from '../support/test-server.js';

const CONFIRMED_AT = '2025-11-01T10:00:00.000Z';
const server = setUpTestServer();
const editor = setUpEditor(server);

beforeEach(async () => {
  await server.db
    .update(churches)
    .set({ timesConfirmedAt: new Date(CONFIRMED_AT) })
    .where(eq(churches.id, editor.churchId));
});

it('keeps the confirmation date after a contact edit', async () => {
  const response = await editor.updateChurch({ phone: '03 123 456' });

  expect(response.body.timesConfirmedAt).toBe(CONFIRMED_AT);
});

it.each([
  ['/rules', buildRuleBody],
  ['/events', buildEventBody],
  ['/closures', buildClosureBody],
])('renews the confirmation date with POST %s', async (path, buildBody) => {
  const { body } = await editor.api.post(path).send(buildBody(editor.churchId));

  expect(Date.parse(body.timesConfirmedAt)).toBeGreaterThan(
    Date.parse(CONFIRMED_AT),
  );
});

it('sends the date of "Times are still correct" to phones', async () => {
  const client = await createSyncedClient(server.url);

  const { body } = await editor.api.post(
    `/churches/${editor.churchId}/confirm-times`,
  );
  await client.sync();

  expect(body.timesConfirmedAt).not.toBe(CONFIRMED_AT);
  expect(client.churches.get(editor.churchId)?.timesConfirmedAt).toBe(
    body.timesConfirmedAt,
  );
});
