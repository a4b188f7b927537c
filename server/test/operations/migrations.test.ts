import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expandDateRange } from '@naqous/domain';
import { afterEach, beforeEach, expect, it, onTestFinished } from 'vitest';
import { runWithClient } from '../../src/database/connection.js';
import {
  MIGRATIONS_DIRECTORY,
  migrateDatabase,
} from '../../src/database/migrate.js';
import {
  createEmptyDatabase,
  type TestDatabase,
} from '../support/test-database.js';
import { TestServer } from '../support/test-server.js';

const ID = '00000000-0000-4000-8000-000000000001';

/** One church as the base schema holds it; all its records share one id. */
const BASE_ROWS = `
  insert into denominations (id, name_en, name_ar) values ('${ID}', 'Maronite', 'الموارنة');
  insert into groupings (id, kind, name_en, name_ar, denomination_id)
    values ('${ID}', 'diocese', 'Saida', 'صيدا', '${ID}');
  insert into churches (id, name_en, grouping_id, lat, lon, published)
    values ('${ID}', 'Saint Elias', '${ID}', 33.56, 35.37, true);
  insert into rules (id, church_id, event_type, weekdays, start_time, duration_min, service_language, valid_until)
    values ('${ID}', '${ID}', 'mass', '{3,7}', '10:00', 60, 'arabic', '2027-01-24');
  insert into events (church_id, event_type, date, start_time, duration_min)
    values ('${ID}', 'mass', '2027-01-13', '18:00', 45);
  insert into exceptions (rule_id, date, action, new_start_time)
    values ('${ID}', '2027-01-17', 'cancel', null), ('${ID}', '2027-01-20', 'move', '11:30');`;

let database: TestDatabase;

beforeEach(async () => {
  database = await createEmptyDatabase();
});

afterEach(() => database.drop());

async function applyBaseMigration(): Promise<void> {
  const directory = await mkdtemp(join(tmpdir(), 'naqous-migrations-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await cp(MIGRATIONS_DIRECTORY, directory, { recursive: true });
  const journalPath = join(directory, 'meta', '_journal.json');
  const journal = JSON.parse(await readFile(journalPath, 'utf8'));
  await writeFile(
    journalPath,
    JSON.stringify({ ...journal, entries: journal.entries.slice(0, 1) }),
  );
  await migrateDatabase(database.url, directory);
}

it('applies each migration once when several instances migrate together', async () => {
  await Promise.all(
    Array.from({ length: 4 }, () => migrateDatabase(database.url)),
  );

  const { rows } = await runWithClient(database.url, client =>
    client.query(
      'select distinct count(*)::int from drizzle.__drizzle_migrations group by hash',
    ),
  );
  expect(rows).toEqual([{ count: 1 }]);
});

it('keeps the occurrences of rows written under the base schema', async () => {
  await applyBaseMigration();
  await runWithClient(database.url, client => client.query(BASE_ROWS));

  await migrateDatabase(database.url);

  const server = await new TestServer().start({
    environment: { DATABASE_URL: database.url },
  });
  const { body: church } = await (
    await server.signIn()
  ).api.get(`/staff/churches/${ID}`);
  await server.stop();
  const occurrences = expandDateRange(church, '2027-01-11', '2027-01-31');
  expect(
    occurrences
      .map(({ date, startTime, status }) => `${date} ${startTime} ${status}`)
      .sort(),
  ).toEqual([
    '2027-01-13 10:00 scheduled',
    '2027-01-13 18:00 scheduled',
    '2027-01-17 10:00 cancelled',
    '2027-01-20 11:30 moved',
    '2027-01-24 10:00 scheduled',
  ]);
});
