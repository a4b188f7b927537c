import { eq, like } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  type ImportOptions,
  type OsmImportReport,
  OsmImportService,
} from '../../src/church-import/osm-import.service.js';
import {
  churches,
  denominations,
  groupings,
} from '../../src/database/schema/index.js';
import type { OsmNode } from '../../src/osm/osm.types.js';
import { readStarterChurches } from '../../src/seed/starter-churches.js';
import { seedCatalogue, setUpServerPerTest } from '../seed/seed-helpers.js';
import { dumpTables, insertChurch } from '../support/fixtures.js';
import { CHURCH_POSITION, createNode, listChurches } from './osm-fixtures.js';

const getServer = setUpServerPerTest();
const isImported = like(churches.sourceKey, 'osm:%');
const [starterChurch] = await readStarterChurches();
const starterTwin = createNode(
  1,
  { name: starterChurch.nameAr },
  starterChurch,
);

function importNodes(
  nodes: OsmNode[],
  options?: ImportOptions,
): Promise<OsmImportReport> {
  return getServer()
    .app.get(OsmImportService)
    .importChurches(listChurches({ nodes }).churches, [], options);
}

function listImportedRows() {
  return getServer()
    .db.select()
    .from(churches)
    .innerJoin(groupings, eq(groupings.id, churches.groupingId))
    .innerJoin(denominations, eq(denominations.id, groupings.denominationId))
    .where(isImported);
}

async function listPublicNames(): Promise<string[]> {
  const { body } = await getServer().visitor.get('/catalogue').expect(200);
  return body.churches.map((church: { nameEn: string }) => church.nameEn);
}

async function expectImportToWriteNothing(
  options?: ImportOptions,
): Promise<void> {
  const tablesBefore = await dumpTables(getServer().db);
  await importNodes([createNode(1)], options);
  expect(await dumpTables(getServer().db)).toEqual(tablesBefore);
}

it('refuses a database that was never seeded', async () => {
  await expect(importNodes([createNode(1)])).rejects.toThrow(
    'run the seed command first',
  );
});

describe('after the seed', () => {
  beforeEach(async () => {
    await seedCatalogue(getServer());
  });

  it('adds a draft to the unassigned grouping of its denomination', async () => {
    await importNodes([createNode(1, { denomination: 'assyrian' })]);

    expect(await listImportedRows()).toMatchObject([
      {
        churches: { published: false },
        groupings: { isUnassigned: true, kind: 'other' },
        denominations: { code: 'assyrian' },
      },
    ]);
  });

  it('files a church with no denomination under "Not specified"', async () => {
    await importNodes([createNode(1)]);

    expect(await listImportedRows()).toMatchObject([
      {
        groupings: { isUnassigned: true },
        denominations: { nameEn: 'Not specified' },
      },
    ]);
  });

  it('takes the town from the gazetteer', async () => {
    await importNodes([createNode(1, {}, { lat: 34.006, lon: 36.199 })]);

    expect(await listImportedRows()).toMatchObject([
      { churches: { townAr: 'بعلبك' } },
    ]);
  });

  it('shows the church to visitors with the publish option', async () => {
    await importNodes([createNode(1)], { publish: true });

    expect(await listPublicNames()).toContain('Saint Rita');
  });

  it('publishes the unedited drafts of an earlier run', async () => {
    await importNodes([createNode(1)]);

    await importNodes([createNode(1)], { publish: true });

    expect(await listPublicNames()).toContain('Saint Rita');
  });

  it('writes nothing in a dry run', async () => {
    await expectImportToWriteNothing({ dryRun: true, publish: true });
  });

  it('writes nothing in a second run', async () => {
    await importNodes([createNode(1)], { publish: true });

    await expectImportToWriteNothing({ publish: true });
  });

  it('keeps a staff edit, unpublishing included', async () => {
    await importNodes([createNode(1)], { publish: true });
    await getServer()
      .db.update(churches)
      .set({ nameEn: 'Renamed', published: false, version: 2 })
      .where(isImported);

    await expectImportToWriteNothing({ publish: true });
  });

  it('does not revive a deleted church', async () => {
    await importNodes([createNode(1)]);
    await getServer().db.delete(churches).where(isImported);

    await expectImportToWriteNothing();
  });

  it('adds a church that is mapped twice only once', async () => {
    const report = await importNodes([
      createNode(1),
      createNode(2, { name: 'كنيسة القديسة ريتا' }),
    ]);

    expect(report).toMatchObject({ createdCount: 1, duplicateCount: 1 });
  });

  it('skips a church that staff entered', async () => {
    await insertChurch(getServer().db, {
      nameEn: 'St Rita',
      ...CHURCH_POSITION,
    });

    expect(await importNodes([createNode(1)])).toMatchObject({
      createdCount: 0,
      duplicateCount: 1,
    });
  });

  it('skips a starter church', async () => {
    expect(await importNodes([starterTwin])).toMatchObject({
      createdCount: 0,
      duplicateCount: 1,
    });
  });

  it('skips a starter church that staff deleted', async () => {
    await getServer()
      .db.delete(churches)
      .where(eq(churches.sourceKey, starterChurch.sourceKey));

    expect(await importNodes([starterTwin])).toMatchObject({
      createdCount: 0,
      duplicateCount: 1,
    });
  });
});
