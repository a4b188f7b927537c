import { readFile, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { Command } from 'commander';
import { resolveArgumentPath } from '../cli/resolve-argument-path.js';
import { buildRoadGraph } from '../routing/import/build-road-graph.js';
import { readRoadSource } from '../routing/import/read-road-source.js';
import { fitSpeedTable } from './typical/fit-speed-table.js';
import { parseSpeedReadings } from './typical/parse-speed-readings.js';
import { selectRoadReadings } from './typical/speed-readings.js';

const TABLE_PATH = fileURLToPath(
  new URL('../../src/traffic/typical/typical-speeds.json', import.meta.url),
);

export function createFitTypicalSpeedsCommand(): Command {
  return new Command('fit-typical-speeds')
    .description(
      'rewrite the built-in table of typical speeds in the source tree',
    )
    .argument('<extract>', 'an .osm.pbf file', resolveArgumentPath)
    .argument(
      '<readings>',
      'CSV as for import-speed-readings',
      resolveArgumentPath,
    )
    .requiredOption('--credit <text>', "the readings' source and licence")
    .action(
      async (
        extractPath: string,
        readingsPath: string,
        { credit }: { credit: string },
      ) => {
        const { roads } = buildRoadGraph(
          await readRoadSource(extractPath),
        ).graph;
        const readings = selectRoadReadings(
          roads,
          parseSpeedReadings(await readFile(readingsPath)),
        );
        if (readings.length === 0) {
          throw new Error(
            `No reading in "${readingsPath}" lies on a road of "${extractPath}".`,
          );
        }
        const dates = readings.map(reading => reading.date).sort();
        const table = {
          credit,
          readingCount: readings.length,
          firstDate: dates[0],
          lastDate: dates.at(-1),
          speedsKmh: fitSpeedTable(roads, readings),
        };
        await writeFile(TABLE_PATH, `${JSON.stringify(table, null, 2)}\n`);
        console.log(
          `Fitted ${readings.length} readings and wrote ${TABLE_PATH}.`,
        );
      },
    );
}
