import { type Coordinates, getDistanceM } from '@naqous/domain';
import { describe, expect, it } from 'vitest';
import {
  readRoadSource,
  type RoadSource,
} from '../../src/routing/import/read-road-source.js';
import { buildRoadNetwork } from '../../src/routing/road-network.js';
import { createRouters, type FindRoutes } from './support/create-routers.js';
import { getRealDataPath } from './support/real-data.js';

const OFFSET_M = 1;
/** A car that turns directly drives two offsets, plus the error of snapping. */
const MAX_DIRECT_TURN_M = 4;

const source = await readRoadSource(getRealDataPath('monaco.osm.pbf'));

interface Turn {
  before: Coordinates;
  after: Coordinates;
}

/** Returns a position just beside `nodeId` on each arm that `wayId` has there. */
function listArmPositions(wayId: number, nodeId: number): Coordinates[] {
  const points = source.ways.find(way => way.id === wayId)?.points ?? [];
  const index = points.findIndex(point => point.id === nodeId);
  if (index < 0) return [];
  const junction = points[index];
  return [points[index - 1], points[index + 1]]
    .filter(Boolean)
    .map(neighbour => {
      const share = OFFSET_M / getDistanceM(junction, neighbour);
      return {
        lat: junction.lat + share * (neighbour.lat - junction.lat),
        lon: junction.lon + share * (neighbour.lon - junction.lon),
      };
    });
}

/** Reads the relation independently of the importer. */
function listForbiddenTurns({
  tags,
  members,
}: RoadSource['restrictions'][number]): Turn[] {
  const [fromId, viaId, toId] = ['from', 'via', 'to'].map(
    role => members.find(member => member.role === role)?.ref ?? NaN,
  );
  const isMandatory = tags.restriction?.startsWith('only_');
  // A U-turn on one way ends where it starts, so no route can reveal it.
  const exitWayIds = source.ways
    .map(way => way.id)
    .filter(id => id !== fromId && (isMandatory ? id !== toId : id === toId));
  return listArmPositions(fromId, viaId).flatMap(before =>
    exitWayIds
      .flatMap(id => listArmPositions(id, viaId))
      .map(after => ({ before, after })),
  );
}

function selectDirectTurns(turns: Turn[], findRoutes: FindRoutes): Turn[] {
  return turns.filter(({ before, after }) => {
    const [route] = findRoutes(before, [after]);
    return route !== null && route.distanceM <= MAX_DIRECT_TURN_M;
  });
}

describe("Monaco's turn restrictions", () => {
  const forbiddenTurns = source.restrictions.flatMap(listForbiddenTurns);

  it('forbid turns that the roads alone would allow', () => {
    const { findRoutes } = createRouters(
      buildRoadNetwork({ ...source, restrictions: [] }),
    );

    expect(
      selectDirectTurns(forbiddenTurns, findRoutes).length,
    ).toBeGreaterThanOrEqual(10);
  });

  it('hold on every route', () => {
    const { findRoutes } = createRouters(buildRoadNetwork(source));

    expect(selectDirectTurns(forbiddenTurns, findRoutes)).toEqual([]);
  });
});
