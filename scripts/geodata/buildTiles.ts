import { readFile, rename, rm } from 'node:fs/promises';
import { decodeGazetteer } from '@naqous/domain';
import { GAZETTEER_FILE, TILE_DIRECTORY } from './paths';
import { readLandmasses } from './tiles/readLandmasses';
import { readRoads } from './tiles/readRoads';
import { renderTiles, type TileStatistics } from './tiles/renderTiles';

/** Replaces the tile directory only when the new tiles are complete. */
export async function buildTiles(
  roadSourceFile: string,
): Promise<TileStatistics> {
  const features = {
    landmasses: await readLandmasses(),
    roads: await readRoads(roadSourceFile),
    places: decodeGazetteer(JSON.parse(await readFile(GAZETTEER_FILE, 'utf8'))),
  };
  const temporaryDirectory = `${TILE_DIRECTORY}.partial`;
  await rm(temporaryDirectory, { recursive: true, force: true });
  const statistics = await renderTiles(features, temporaryDirectory);
  await rm(TILE_DIRECTORY, { recursive: true, force: true });
  await rename(temporaryDirectory, TILE_DIRECTORY);
  return statistics;
}
