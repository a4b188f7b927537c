import { readFile } from 'node:fs/promises';
import { resolveArgumentPath } from '../../../src/cli/resolve-argument-path.js';
import { readRoadSource } from '../../../src/routing/import/read-road-source.js';
import {
  buildRoadNetwork,
  type RoadNetwork,
} from '../../../src/routing/road-network.js';
import { parseSpeedReadings } from '../../../src/traffic/typical/parse-speed-readings.js';
import {
  type RoadReading,
  selectRoadReadings,
} from '../../../src/traffic/typical/speed-readings.js';

export function getRealDataPath(fileName: string): string {
  const directory = process.env.GEODATA_DIRECTORY;
  if (!directory) {
    throw new Error(
      `Set GEODATA_DIRECTORY to the directory that holds ${fileName}.`,
    );
  }
  return resolveArgumentPath(`${directory}/${fileName}`);
}

export async function buildLebanonNetwork(): Promise<RoadNetwork> {
  return buildRoadNetwork(
    await readRoadSource(getRealDataPath('lebanon.osm.pbf')),
  );
}

export async function readRoadReadings({
  graph,
}: RoadNetwork): Promise<RoadReading[]> {
  const bytes = await readFile(getRealDataPath('speed_readings.csv'));
  return selectRoadReadings(graph.roads, parseSpeedReadings(bytes));
}
