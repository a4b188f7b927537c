import {
  type Coordinates,
  EARTH_RADIUS_M,
  RADIANS_PER_DEGREE,
} from '@naqous/domain';
import type { OsmTags } from '../../../src/osm/osm.types.js';
import type {
  RoadSource,
  SourceWay,
} from '../../../src/routing/import/read-road-source.js';

const GRID_ORIGIN = { lat: 33.98, lon: 35.62 };
const DEGREES_PER_KM = 1000 / (EARTH_RADIUS_M * RADIANS_PER_DEGREE);

/** Returns the position `eastKm` and `northKm` from a point near Jounieh. */
export function getPosition(eastKm: number, northKm: number): Coordinates {
  return {
    lat: GRID_ORIGIN.lat + northKm * DEGREES_PER_KM,
    lon:
      GRID_ORIGIN.lon +
      (eastKm * DEGREES_PER_KM) /
        Math.cos(GRID_ORIGIN.lat * RADIANS_PER_DEGREE),
  };
}

/** Node id 21 lies 2 km east and 1 km north of node id 0. */
function getNodePosition(nodeId: number): Coordinates {
  return getPosition(Math.floor(nodeId / 10), nodeId % 10);
}

export function createWay(
  id: number,
  nodeIds: number[],
  tags: OsmTags = {},
): SourceWay {
  return {
    id,
    tags: { highway: 'primary', ...tags },
    points: nodeIds.map(nodeId => ({ id: nodeId, ...getNodePosition(nodeId) })),
  };
}

/** `via` is a node id, or a list of way ids. */
export function createRestriction(
  tags: OsmTags,
  fromWayId: number,
  via: number | number[],
  toWayId: number,
): RoadSource['restrictions'][number] {
  const viaMembers = Array.isArray(via)
    ? via.map(ref => ({ type: 'way' as const, role: 'via', ref }))
    : [{ type: 'node' as const, role: 'via', ref: via }];
  return {
    tags,
    members: [
      { type: 'way', role: 'from', ref: fromWayId },
      ...viaMembers,
      { type: 'way', role: 'to', ref: toWayId },
    ],
  };
}

export function createRoadSource(
  ways: SourceWay[],
  extras: Partial<RoadSource> = {},
): RoadSource {
  return { ways, barrierNodeIds: [], restrictions: [], ...extras };
}
