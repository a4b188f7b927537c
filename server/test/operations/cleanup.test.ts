import { expect, it } from 'vitest';
import { CleanupService } from '../../src/cleanup/cleanup.service.js';
import {
  changeLog,
  reports,
  revisions,
  sessions,
  signInCodes,
  signInEvents,
} from '../../src/database/schema/index.js';
import { requestCode } from '../auth/sign-in-steps.js';
import { createSyncedClient } from '../support/catalogue-client.js';
import { setUpEditor } from '../support/editor.js';
import { dumpTables } from '../support/fixtures.js';
import { setUpTestServer } from '../support/test-server.js';

const LONG_AGO = new Date('2001-01-01');
const server = setUpTestServer();
const editor = setUpEditor(server);

function runCleanup(): Promise<void> {
  return server.app.get(CleanupService).runCleanup();
}

it('keeps rows that are still in use', async () => {
  await requestCode(server, editor.actor.email);
  await server.db.insert(reports).values({
    churchId: editor.churchId,
    topic: 'time',
    message: 'Still open',
    createdAt: LONG_AGO,
  });
  const tablesBefore = await dumpTables(server.db);

  await runCleanup();

  expect(await dumpTables(server.db)).toEqual(tablesBefore);
});

it('deletes expired rows', async () => {
  await requestCode(server, editor.actor.email);
  await server.db
    .insert(reports)
    .values({ churchId: editor.churchId, topic: 'time', message: 'Resolved' });
  await server.db.update(reports).set({ resolvedAt: LONG_AGO });
  await server.db.update(sessions).set({ expiresAt: LONG_AGO });
  await server.db.update(signInCodes).set({ expiresAt: LONG_AGO });
  await server.db.update(signInEvents).set({ createdAt: LONG_AGO });
  await server.db.update(changeLog).set({ changedAt: LONG_AGO });

  await runCleanup();

  expect(await dumpTables(server.db)).toMatchObject({
    reports: [],
    sessions: [],
    sign_in_codes: [],
    sign_in_events: [],
    change_log: [],
  });
});

it('keeps the newest revision however old it is', async () => {
  const client = await createSyncedClient(server.url);
  await server.db.update(revisions).set({ createdAt: LONG_AGO });

  await runCleanup();

  expect(await server.db.$count(revisions)).toBe(1);
  expect((await client.fetchPage()).isSnapshot).toBe(false);
});
