import type { Coordinates } from '@naqous/domain';
import {
  listOsmChurches,
  type OsmChurchList,
} from '../../src/church-import/osm-churches.js';
import type { OsmNode, OsmTags } from '../../src/osm/osm.types.js';
import type {
  OsmFeatures,
  OsmRelationFeature,
  OsmWayFeature,
} from '../../src/osm/select-osm-features.js';

export const CHURCH_TAGS = {
  amenity: 'place_of_worship',
  religion: 'christian',
  name: 'Saint Rita',
};
/** In Joub Jannine, where the starter list has no church. */
export const CHURCH_POSITION = { lat: 33.627, lon: 35.784 };

export function createNode(
  id: number,
  tags: OsmTags = {},
  position: Coordinates = CHURCH_POSITION,
): OsmNode {
  return {
    type: 'node',
    id,
    lat: position.lat,
    lon: position.lon,
    tags: { ...CHURCH_TAGS, ...tags },
  };
}

export function createSquareWay(
  id: number,
  tags: OsmTags,
  { lat, lon }: Coordinates,
  halfSideDeg: number,
): OsmWayFeature {
  const points = [
    [-1, -1],
    [-1, 1],
    [1, 1],
    [1, -1],
    [-1, -1],
  ].map(([latSign, lonSign], index) => ({
    id: index % 4,
    lat: lat + latSign * halfSideDeg,
    lon: lon + lonSign * halfSideDeg,
  }));
  return {
    type: 'way',
    id,
    tags,
    points,
    nodeIds: points.map(point => point.id),
  };
}

export function createRelation(
  id: number,
  tags: OsmTags,
  outline: OsmWayFeature,
): OsmRelationFeature {
  return {
    type: 'relation',
    id,
    tags,
    members: [{ type: 'way', ref: outline.id, role: 'outer' }],
    memberWays: [{ ...outline, role: 'outer' }],
  };
}

/** Covers latitudes 33.3 to 34.3 and longitudes 35.2 to 36.2. */
export function createBoundary(tags: OsmTags): OsmRelationFeature {
  return createRelation(
    900,
    { boundary: 'administrative', ...tags },
    createSquareWay(900, {}, { lat: 33.8, lon: 35.7 }, 0.5),
  );
}

/** Lists the churches of an extract that has `features` and a country boundary. */
export function listChurches({
  nodes = [],
  ways = [],
  relations = [],
}: Partial<OsmFeatures>): OsmChurchList {
  return listOsmChurches({
    nodes,
    ways,
    relations: [createBoundary({ 'ISO3166-1': 'LB' }), ...relations],
  });
}
