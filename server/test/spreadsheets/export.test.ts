import { describe, expect, it } from 'vitest';
import { readTable } from '../../src/spreadsheets/files/read-table.js';
import type { FileQuery } from '../../src/spreadsheets/spreadsheets.dto.js';
import { dumpTables, insertChurch, insertRule } from '../support/fixtures.js';
import { setUpTestServer } from '../support/test-server.js';
import { setUpWorkspace } from './workspace.js';

const server = setUpTestServer();
const workspace = setUpWorkspace(server);

const FILE_KINDS: FileQuery[] = [
  { format: 'csv', language: 'en' },
  { format: 'csv', language: 'ar' },
  { format: 'xlsx', language: 'en' },
  { format: 'xlsx', language: 'ar' },
];
const CHURCH_VALUES = {
  nameEn: '=1+1',
  nameAr: 'مار الياس',
  addressText: '\'=Main road; "upper",\nsquare',
  phone: '+9613123456',
  email: 'elias@example.org',
  website: 'https://example.org',
};
const RULE_VALUES = {
  weekdays: [1, 5],
  startTime: '06:30',
  titleEn: '@dawn',
  noteAr: '- في القبو',
  weeksOfMonth: [-1, 1],
  dayOfMonth: 3,
  season: { start: { easterOffsetDays: -20 }, end: { month: 10, day: 1 } },
  overrideLevel: 'season' as const,
  validFrom: '2027-02-01',
  validUntil: '2028-01-02',
};

describe.each(FILE_KINDS)('$format in $language', query => {
  it('changes nothing when it is exported and imported', async () => {
    const church = await insertChurch(server.db, {
      ...CHURCH_VALUES,
      groupingId: workspace.groupingId,
      lat: 33.56123456789012,
      town: 'Saida\u00a0\u0001city',
    });
    await insertRule(server.db, { ...RULE_VALUES, churchId: church.id });
    await insertChurch(server.db, { groupingId: workspace.groupingId });
    const tablesBefore = await dumpTables(server.db);

    const report = await workspace.importFile(
      await workspace.exportFile(query),
    );

    expect(report).toMatchObject({
      errors: [],
      warnings: [],
      unchangedChurchCount: 2,
    });
    expect(await dumpTables(server.db)).toEqual(tablesBefore);
  });

  it('carries every field into an empty catalogue', async () => {
    const church = await insertChurch(server.db, {
      ...CHURCH_VALUES,
      groupingId: workspace.groupingId,
    });
    await insertRule(server.db, { ...RULE_VALUES, churchId: church.id });
    const table = await readTable(await workspace.exportFile(query));
    const csvWithoutIds = table
      .map(row =>
        row
          .slice(0, -2)
          .map(text => `"${text.replaceAll('"', '""')}"`)
          .join(),
      )
      .join('\n');
    await workspace.reset();

    await workspace.importFile(csvWithoutIds);

    expect(await workspace.listChurches()).toMatchObject([
      { ...CHURCH_VALUES, rules: [RULE_VALUES] },
    ]);
  });

  it('has a template with no row to import', async () => {
    await insertChurch(server.db, { groupingId: workspace.groupingId });

    const report = await workspace.importFile(
      await workspace.exportFile(query, true),
    );

    expect(report).toMatchObject({
      errors: [],
      warnings: [],
      createdChurchCount: 0,
      unchangedChurchCount: 0,
    });
  });
});

it('guards CSV text that a spreadsheet would evaluate', async () => {
  await insertChurch(server.db, {
    ...CHURCH_VALUES,
    groupingId: workspace.groupingId,
  });

  expect(await workspace.exportRows()).toMatchObject([
    { 'Name (English)': "'=1+1", Phone: "'+9613123456" },
  ]);
});

it("leaves out other groupings' churches", async () => {
  await insertChurch(server.db);

  expect(await workspace.exportRows()).toEqual([]);
});
