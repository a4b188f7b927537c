import { mkdtempSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll } from 'vitest';
import type { RoadSource } from '../../../src/routing/import/read-road-source.js';
import { writeRoadNetwork } from '../../../src/routing/road-network-file.js';
import { buildRoadNetwork } from '../../../src/routing/road-network.js';

/** Returns a geodata directory that holds `source` during the file's tests. */
export function setUpGeodata(source: RoadSource): string {
  const directory = mkdtempSync(join(tmpdir(), 'naqous-geodata-'));
  beforeAll(async () => {
    await writeRoadNetwork(directory, buildRoadNetwork(source));
  });
  afterAll(() => rm(directory, { recursive: true }));
  return directory;
}
