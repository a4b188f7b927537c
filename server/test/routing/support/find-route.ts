import type { Coordinates } from '@naqous/domain';
import type { RoadSource } from '../../../src/routing/import/read-road-source.js';
import { buildRoadNetwork } from '../../../src/routing/road-network.js';
import type { Route } from '../../../src/routing/search/router.js';
import type { TrafficConditions } from '../../../src/traffic/compute-edge-costs.js';
import { createEdgeCosts, createRouters } from './create-routers.js';

export function findRoute(
  source: RoadSource,
  origin: Coordinates,
  destination: Coordinates,
  conditions?: Partial<TrafficConditions>,
): Route | null {
  const network = buildRoadNetwork(source);
  return createRouters(
    network,
    createEdgeCosts(network, conditions),
  ).findRoutes(origin, [destination])[0];
}

/** Rounded to 100 m, which hides the grid's projection error. */
export function findDistanceKm(
  ...parameters: Parameters<typeof findRoute>
): number | null {
  const route = findRoute(...parameters);
  return route && Math.round(route.distanceM / 100) / 10;
}
