import type { Coordinates } from '@naqous/domain';
import { RoadSnapper } from '../../../src/routing/graph/road-snapper.js';
import { customizeHierarchy } from '../../../src/routing/hierarchy/customize-hierarchy.js';
import type { RoadNetwork } from '../../../src/routing/road-network.js';
import { DijkstraSearch } from '../../../src/routing/search/dijkstra-search.js';
import { HierarchySearch } from '../../../src/routing/search/hierarchy-search.js';
import type { OneToManySearch } from '../../../src/routing/search/one-to-many-search.js';
import type { CostTable } from '../../../src/routing/search/path-cost.js';
import { type Route, Router } from '../../../src/routing/search/router.js';
import {
  computeEdgeCosts,
  type TrafficConditions,
} from '../../../src/traffic/compute-edge-costs.js';

export type FindRoutes = (
  origin: Coordinates,
  destinations: Coordinates[],
) => (Route | null)[];

/** Defaults to typical traffic at noon on a weekday. */
export function createEdgeCosts(
  { graph }: RoadNetwork,
  conditions: Partial<TrafficConditions> = {},
): CostTable {
  return computeEdgeCosts(graph, {
    timeSlot: { dayType: 'weekday', hour: 12 },
    correctionFactorsByWayId: new Map(),
    liveSpeeds: [],
    ...conditions,
  });
}

/** Returns the production router and its oracle, on the same speeds. */
export function createRouters(
  network: RoadNetwork,
  edgeCosts = createEdgeCosts(network),
): { findRoutes: FindRoutes; findOracleRoutes: FindRoutes } {
  const { graph, hierarchy, lineIndex } = network;
  const router = new Router(graph, new RoadSnapper(graph, lineIndex));
  const bindSearch =
    (search: OneToManySearch): FindRoutes =>
    (origin, destinations) =>
      router.findRoutes(origin, destinations, { edgeCosts, search });
  const metric = customizeHierarchy(graph.arcs, hierarchy, edgeCosts);
  return {
    findRoutes: bindSearch(new HierarchySearch(hierarchy, metric)),
    findOracleRoutes: bindSearch(new DijkstraSearch(graph.arcs, edgeCosts)),
  };
}
