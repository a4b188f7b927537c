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
  /** The stretches of a clipped way share its id. */
  ways: SourceWay[];
  barrierNodeIds: number[];
  restrictions: Pick<OsmRelation, 'tags' | 'members'>[];
}

/**
 * Returns the stretches of `way` that the extract has. Joining them would
 * invent a straight road where the way leaves the extract and returns.
 */
export function splitAtMissingNodes({
  id,
  tags,
  nodeIds,
  points,
}: SourceWay & { nodeIds: number[] }): SourceWay[] {
  const stretches: OsmPoint[][] = [[]];
  let pointIndex = 0;
  for (const nodeId of nodeIds) {
    if (points[pointIndex]?.id === nodeId) {
      stretches[stretches.length - 1].push(points[pointIndex++]);
    } else {
      stretches.push([]);
    }
  }
  return stretches
    .filter(stretch => stretch.length > 1)
    .map(stretch => ({ id, tags, points: stretch }));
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
    ways: ways.flatMap(splitAtMissingNodes),
    barrierNodeIds: nodes.map(node => node.id),
    restrictions: relations,
  };
}
