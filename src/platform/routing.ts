import type { Coordinates } from '@naqous/domain';

export interface RoadRoute {
  distanceM: number;
  durationS: number;
  trafficSource: 'live' | 'typical';
}

export interface RoutingService {
  /**
   * Returns one entry per destination (1 to 10), null where no road route
   * exists. Rejects on failure or timeout.
   */
  route(
    origin: Coordinates,
    destinations: Coordinates[],
  ): Promise<(RoadRoute | null)[]>;
}
