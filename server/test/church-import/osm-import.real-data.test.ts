import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import {
  type OsmChurchList,
  readOsmChurches,
} from '../../src/church-import/osm-churches.js';
import { OsmImportService } from '../../src/church-import/osm-import.service.js';
import { seedCatalogue, setUpServerPerTest } from '../seed/seed-helpers.js';

function readExtract(fileName: string): Promise<OsmChurchList> {
  if (!process.env.GEODATA_DIRECTORY) {
    throw new Error(
      'GEODATA_DIRECTORY must name the directory of the extracts',
    );
  }
  return readOsmChurches(join(process.env.GEODATA_DIRECTORY, fileName));
}

describe('the extract of Lebanon', () => {
  const getServer = setUpServerPerTest();

  it('adds over 400 churches to the starter list, and then none', async () => {
    await seedCatalogue(getServer());
    const service = getServer().app.get(OsmImportService);
    const { churches } = await readExtract('lebanon.osm.pbf');

    const firstReport = await service.importChurches(churches);
    const secondReport = await service.importChurches(churches);

    expect(firstReport.createdCount).toBeGreaterThan(400);
    expect(secondReport.createdCount).toBe(0);
  });
});

describe('the extract of Monaco', () => {
  it('has 30 churches as nodes, ways and a relation, all outside Lebanon', async () => {
    expect(await readExtract('monaco.osm.pbf')).toEqual({
      churches: [],
      skippedCounts: { outsideLebanon: 30, noGeometry: 0, ruin: 0, unnamed: 0 },
    });
  });
});
