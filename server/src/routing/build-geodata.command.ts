import { Command } from 'commander';
import { resolveArgumentPath } from '../cli/resolve-argument-path.js';
import { DEFAULT_GEODATA_DIRECTORY } from '../settings/settings.js';
import { readRoadSource } from './import/read-road-source.js';
import { writeRoadNetwork } from './road-network-file.js';
import { buildRoadNetwork } from './road-network.js';

export function createBuildGeodataCommand(): Command {
  return new Command('build-geodata')
    .description('build the road graph and its contraction hierarchy')
    .argument(
      '<source>',
      'an .osm.pbf extract or a .json road source',
      resolveArgumentPath,
    )
    .option(
      '--output-directory <path>',
      'where to write the road graph',
      resolveArgumentPath,
      process.env.SERVER_GEODATA_DIRECTORY || DEFAULT_GEODATA_DIRECTORY,
    )
    .action(
      async (
        sourcePath: string,
        { outputDirectory }: { outputDirectory: string },
      ) => {
        const network = buildRoadNetwork(await readRoadSource(sourcePath));
        const filePath = await writeRoadNetwork(outputDirectory, network);
        const { arcs, roads } = network.graph;
        console.log(
          `Wrote ${roads.wayIds.length} roads with ${arcs.vertexCount} junctions to ${filePath}.`,
        );
      },
    );
}
