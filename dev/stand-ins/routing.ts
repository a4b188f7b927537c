import { getDistanceM, type Coordinates } from '@naqous/domain';
import type { RoadRoute, RoutingService } from '../../src/platform/routing';

const DETOUR_FACTOR = 1.4;
const SPEED_M_PER_S = 7;
const FIXED_OVERHEAD_S = 90;

/** Deterministic test figures; they describe no real road. */
export function getFakeRoute(
  origin: Coordinates,
  destination: Coordinates,
): RoadRoute {
  const distanceM = getDistanceM(origin, destination) * DETOUR_FACTOR;
  return {
    distanceM: Math.round(distanceM),
    durationS: Math.round(FIXED_OVERHEAD_S + distanceM / SPEED_M_PER_S),
    trafficSource: 'typical',
  };
}

export interface FakeRouting extends RoutingService {
  isFailing: boolean;
  /** Replace it to return other figures, or null for an unreachable destination. */
  getRoute(origin: Coordinates, destination: Coordinates): RoadRoute | null;
  calls: { origin: Coordinates; destinations: Coordinates[] }[];
}

export function createFakeRouting(isFailing = false): FakeRouting {
  const routing: FakeRouting = {
    isFailing,
    getRoute: getFakeRoute,
    calls: [],
    async route(origin, destinations) {
      routing.calls.push({ origin, destinations });
      if (routing.isFailing) {
        throw new Error('Routing failed: isFailing is true');
      }
      return destinations.map(point => routing.getRoute(origin, point));
    },
  };
  return routing;
}
