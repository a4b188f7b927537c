import { readFile } from 'node:fs/promises';
import type { OsmRelation, OsmTags } from '../../osm/osm.types.js';
import {
  type OsmPoint,
  selectOsmFeatures,
} from '../../osm/select-osm-features.js';
import { getCarRoad, isCarBarrier } from './car-profile.js';

export interface SourceWay {
  id: number;
  tags: OsmTags;
  points: OsmPoint[];
}

/** The part of OpenStreetMap that a road graph is built from. */
export interface RoadSource {
  ways: SourceWay[];
  barrierNodeIds: number[];
  restrictions: Pick<OsmRelation, 'tags' | 'members'>[];
}

/** Reads an `.osm.pbf` extract, or a `.json` file that holds a `RoadSource`. */
export async function readRoadSource(filePath: string): Promise<RoadSource> {
  if (filePath.endsWith('.json')) {
    return JSON.parse(await readFile(filePath, 'utf8')) as RoadSource;
  }
  const { nodes, ways, relations } = await selectOsmFeatures(filePath, {
    node: isCarBarrier,
    way: tags => getCarRoad(tags) !== null,
    relation: tags => tags.type?.startsWith('restriction') ?? false,
  });
  return {
    ways,
    barrierNodeIds: nodes.map(node => node.id),
    restrictions: relations,
  };
}
