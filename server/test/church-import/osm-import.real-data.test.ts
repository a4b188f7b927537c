import { describe, expect, it } from 'vitest';
import { readOsmChurches } from '../../src/church-import/osm-churches.js';
import { OsmImportService } from '../../src/church-import/osm-import.service.js';
import { readSettlements } from '../../src/places/settlements.js';
import { getRealDataPath } from '../routing/support/real-data.js';
import { seedCatalogue, setUpServerPerTest } from '../seed/seed-helpers.js';

describe('the extract of Lebanon', () => {
  const getServer = setUpServerPerTest();

  it('adds over 400 churches to the starter list, and then none', async () => {
    await seedCatalogue(getServer());
    const service = getServer().app.get(OsmImportService);
    const filePath = getRealDataPath('lebanon.osm.pbf');
    const { churches } = await readOsmChurches(filePath);
    const settlements = await readSettlements(filePath);

    const firstReport = await service.importChurches(churches, settlements);
    const secondReport = await service.importChurches(churches, settlements);

    expect(firstReport.createdCount).toBeGreaterThan(400);
    expect(secondReport.createdCount).toBe(0);
  });
});

describe('the extract of Monaco', () => {
  it('has 30 churches as nodes, ways and a relation, all outside Lebanon', async () => {
    expect(await readOsmChurches(getRealDataPath('monaco.osm.pbf'))).toEqual({
      churches: [],
      skippedCounts: { outsideLebanon: 30, noGeometry: 0, ruin: 0, unnamed: 0 },
    });
  });
});
