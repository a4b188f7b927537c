import { fileURLToPath } from 'node:url';
import { describe, expect, it } from 'vitest';
import { readOsmElements } from '../../src/osm/read-osm-elements.js';

describe('readOsmElements', () => {
  it.each([
    ['is missing', 'absent.osm.pbf'],
    ['has another format', fileURLToPath(import.meta.url)],
  ])('names a file that %s', async (_fault, filePath) => {
    await expect(readOsmElements(filePath, () => {})).rejects.toThrow(
      `Cannot read "${filePath}" as an OpenStreetMap PBF file`,
    );
  });
});
