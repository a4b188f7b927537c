import { getDistanceM, type Coordinates } from '@naqous/domain';
import type { RoadRoute } from '../platform/routing';
import type { CachedRoutes, Destination } from './routeCache';

export interface Travel {
  straightLineM: number;
  route: RoadRoute | null;
}

interface TrafficSummary {
  source: RoadRoute['trafficSource'];
  updatedAt: Date;
}

export function getTravel(
  origin: Coordinates,
  destination: Destination,
  routes: CachedRoutes,
): Travel {
  return {
    straightLineM: getDistanceM(origin, destination),
    route: routes.get(destination.id)?.route ?? null,
  };
}

export function getTravelDistanceM({ route, straightLineM }: Travel): number {
  return route?.distanceM ?? straightLineM;
}

/** Orders routed churches by duration, then the others by straight line. */
export function compareTravel(a: Travel, b: Travel): number {
  if (a.route && b.route) {
    return (
      a.route.durationS - b.route.durationS ||
      a.route.distanceM - b.route.distanceM
    );
  }
  if (a.route || b.route) {
    return a.route ? -1 : 1;
  }
  return a.straightLineM - b.straightLineM;
}

/** `live` if any route used live speeds; `updatedAt` is the oldest route's. */
export function summarizeTraffic(routes: CachedRoutes): TrafficSummary | null {
  const routed = Array.from(routes.values()).filter(({ route }) => route);
  if (routed.length === 0) {
    return null;
  }
  const isLive = routed.some(({ route }) => route?.trafficSource === 'live');
  return {
    source: isLive ? 'live' : 'typical',
    updatedAt: new Date(Math.min(...routed.map(({ fetchedAt }) => fetchedAt))),
  };
}

/** Whole minutes, and at least one. */
export function getDriveMinutes({ durationS }: RoadRoute): number {
  return Math.max(1, Math.round(durationS / 60));
}
