import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { customizeHierarchy } from '../../src/routing/hierarchy/customize-hierarchy.js';
import {
  buildRoadNetwork,
  type RoadNetwork,
} from '../../src/routing/road-network.js';
import { HierarchySearch } from '../../src/routing/search/hierarchy-search.js';
import type { CostTable } from '../../src/routing/search/path-cost.js';
import { createEdgeCosts, createRouters } from './support/create-routers.js';
import { createRandomEdgeCosts } from './support/random-edge-costs.js';
import {
  createRestriction,
  createRoadSource,
  createWay,
  getPosition,
} from './support/road-sources.js';

const PARAMETERS = { seed: 20_270_111, numRuns: 200 };
const GRID_SIZE = 8;

const coordinateArbitrary = fc.integer({ min: 0, max: GRID_SIZE - 1 });
const nodeIdArbitrary = fc
  .tuple(coordinateArbitrary, coordinateArbitrary)
  .map(([east, north]) => 10 * east + north);
const wayArbitrary = fc.record({
  nodeIds: fc.array(nodeIdArbitrary, { minLength: 2, maxLength: 4 }),
  oneway: fc.constantFrom('no', 'no', 'yes', '-1'),
});
const restrictionArbitrary = fc.record({
  restriction: fc.constantFrom('no_left_turn', 'no_u_turn', 'only_straight_on'),
  fromIndex: fc.nat(),
  toIndex: fc.nat(),
});

/** Random roads with loops, parallel roads, one-way streets, barriers and restrictions. */
const networkArbitrary = fc
  .record({
    wayOptions: fc.array(wayArbitrary, {
      minLength: 5,
      maxLength: 70,
      size: 'max',
    }),
    restrictionOptions: fc.array(restrictionArbitrary, {
      maxLength: 20,
      size: 'max',
    }),
    barrierNodeIds: fc.array(nodeIdArbitrary, { maxLength: 3 }),
  })
  .map(({ wayOptions, restrictionOptions, barrierNodeIds }) => {
    const ways = wayOptions.map(({ nodeIds, oneway }, id) =>
      createWay(id, nodeIds, { oneway }),
    );
    const restrictions = restrictionOptions.map(
      ({ restriction, fromIndex, toIndex }) => {
        const from = ways[fromIndex % ways.length];
        const viaNodeId = from.points[from.points.length - 1].id;
        const exits = ways.filter(way =>
          way.points.some(point => point.id === viaNodeId),
        );
        return createRestriction(
          { restriction },
          from.id,
          viaNodeId,
          exits[toIndex % exits.length].id,
        );
      },
    );
    const connectedWay = createWay(ways.length, [0, 77]);
    return buildRoadNetwork(
      createRoadSource([...ways, connectedWay], {
        restrictions,
        barrierNodeIds,
      }),
    );
  });

const metreArbitrary = fc.integer({ min: 0, max: 1000 * GRID_SIZE });
const positionArbitrary = fc
  .tuple(metreArbitrary, metreArbitrary)
  .map(([eastM, northM]) => getPosition(eastM / 1000, northM / 1000));
const queriesArbitrary = fc.array(
  fc.tuple(
    positionArbitrary,
    fc.array(positionArbitrary, { minLength: 1, maxLength: 10 }),
  ),
  { minLength: 3 },
);

function assertEnginesAgree(
  field: 'durationS' | 'distanceM',
  tolerance: number,
): void {
  fc.assert(
    fc.property(
      networkArbitrary,
      fc.nat(),
      queriesArbitrary,
      (network, speedSeed, queries) => {
        const { findRoutes, findOracleRoutes } = createRouters(
          network,
          createRandomEdgeCosts(network, speedSeed),
        );
        for (const query of queries) {
          const expectedRoutes = findOracleRoutes(...query);
          findRoutes(...query).forEach((route, index) => {
            const difference =
              (route?.[field] ?? 0) - (expectedRoutes[index]?.[field] ?? 0);
            expect(Math.abs(difference)).toBeLessThanOrEqual(tolerance);
          });
        }
      },
    ),
    PARAMETERS,
  );
}

/** At 1 m/s a path's duration equals its length, and many paths tie. */
function createUnitSpeedCosts(network: RoadNetwork): CostTable {
  const edgeCosts = createEdgeCosts(network);
  return { ...edgeCosts, durationsS: Float64Array.from(edgeCosts.distancesM) };
}

describe('the contraction hierarchy', () => {
  it("gives Dijkstra's durations under random speeds", () => {
    assertEnginesAgree('durationS', 0);
  });

  it('gives the distance of the fastest path, which random speeds make unique', () => {
    // Distances are summed in single precision, so they can round differently.
    assertEnginesAgree('distanceM', 1);
  });

  it('takes duration and distance from the same path when paths tie', () => {
    fc.assert(
      fc.property(
        networkArbitrary,
        fc.nat(),
        fc.nat(),
        (network, first, second) => {
          const { arcs } = network.graph;
          const metric = customizeHierarchy(
            arcs,
            network.hierarchy,
            createUnitSpeedCosts(network),
          );
          const search = new HierarchySearch(network.hierarchy, metric);
          const cost = { durationS: 0, distanceM: 0, liveDistanceM: 0 };
          search.setSources([{ vertex: first % arcs.vertexCount, cost }]);
          const { durationS, distanceM } = search.findCostTo(
            second % arcs.vertexCount,
          );
          expect(distanceM).toBeCloseTo(durationS, 1);
        },
      ),
      PARAMETERS,
    );
  });

  it('reaches every position that snaps to a road', () => {
    fc.assert(
      fc.property(networkArbitrary, queriesArbitrary, (network, queries) => {
        const { findRoutes } = createRouters(network);
        const routes = queries.flatMap(query => findRoutes(...query));
        expect(routes.map(route => route?.durationS)).not.toContain(Infinity);
      }),
      PARAMETERS,
    );
  });
});
