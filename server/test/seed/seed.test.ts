import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import {
  churches,
  denominations,
  groupings,
} from '../../src/database/schema/index.js';
import { readStarterChurches } from '../../src/seed/starter-churches.js';
import {
  dumpTables,
  insertChurch,
  insertDenomination,
  insertGrouping,
} from '../support/fixtures.js';
import { seedCatalogue, setUpServerPerTest } from './seed-helpers.js';

const getServer = setUpServerPerTest();
const starterChurches = await readStarterChurches();
const [firstChurch] = starterChurches;
const isFirstChurch = eq(churches.sourceKey, firstChurch.sourceKey);

async function expectSeedToWriteNothing(): Promise<void> {
  const tablesBefore = await dumpTables(getServer().db);
  await seedCatalogue(getServer());
  expect(await dumpTables(getServer().db)).toEqual(tablesBefore);
}

describe('a first seed', () => {
  it('shows visitors every starter church, with no times and no contacts', async () => {
    await seedCatalogue(getServer());

    const { body } = await getServer().visitor.get('/catalogue').expect(200);

    const bareChurch = expect.objectContaining({
      rules: [],
      events: [],
      phone: null,
      whatsapp: null,
      email: null,
      website: null,
    });
    expect(body.churches).toEqual(starterChurches.map(() => bareChurch));
  });

  it("marks a church at its town's position as approximate", async () => {
    await seedCatalogue(getServer());

    const rows = await getServer()
      .db.select()
      .from(churches)
      .where(eq(churches.positionAccuracy, 'approximate'));

    const expectedKeys = starterChurches
      .filter(church => church.positionSource === 'town')
      .map(church => church.sourceKey);
    expect(new Set(rows.map(row => row.sourceKey))).toEqual(
      new Set(expectedKeys),
    );
  });

  it('leaves out a church that staff have already entered', async () => {
    const { db } = getServer();
    const denomination = await insertDenomination(db);
    const grouping = await insertGrouping(db, {
      denominationId: denomination.id,
    });
    await insertChurch(db, {
      groupingId: grouping.id,
      nameEn: firstChurch.nameEn,
      lat: firstChurch.lat,
      lon: firstChurch.lon,
    });

    await seedCatalogue(getServer());

    expect(await db.$count(churches, isFirstChurch)).toBe(0);
  });

  it('loads each church once when two run at the same time', async () => {
    await Promise.all([seedCatalogue(getServer()), seedCatalogue(getServer())]);

    expect(await getServer().db.$count(churches)).toBe(starterChurches.length);
  });
});

describe('a later seed', () => {
  it('writes nothing', async () => {
    await seedCatalogue(getServer());

    await expectSeedToWriteNothing();
  });

  it('keeps the edits of a church, a grouping and a denomination', async () => {
    const { db } = getServer();
    await seedCatalogue(getServer());
    await db
      .update(churches)
      .set({ nameEn: 'Renamed', published: false })
      .where(isFirstChurch);
    await db.update(groupings).set({ nameEn: 'Renamed' });
    await db.update(denominations).set({ nameEn: 'Renamed' });

    await expectSeedToWriteNothing();
  });

  it('revives no deleted church, grouping or denomination', async () => {
    const { db } = getServer();
    await seedCatalogue(getServer());
    await db.delete(churches);
    await db.delete(groupings);
    await db.delete(denominations);

    await expectSeedToWriteNothing();
  });
});
