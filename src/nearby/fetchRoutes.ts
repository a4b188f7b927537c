import type { Coordinates } from '@naqous/domain';
import type { Services } from '../platform/services';
import {
  addCachedRoutes,
  readCachedRoutes,
  routeCache,
  type CachedRoutes,
  type Destination,
} from './routeCache';

/**
 * Requests the routes that the cache lacks. Never rejects: after a failure the
 * result holds the cached routes only.
 */
export async function fetchRoutes(
  { clock, routing }: Pick<Services, 'clock' | 'routing'>,
  { lat, lon }: Coordinates,
  destinations: readonly Destination[],
): Promise<CachedRoutes> {
  const origin = { lat, lon };
  await routeCache.flush();
  const cachedRoutes = readCachedRoutes(
    origin,
    destinations,
    clock.getNow().getTime(),
  );
  const missing = destinations.filter(({ id }) => !cachedRoutes.has(id));
  if (missing.length === 0) {
    return cachedRoutes;
  }
  try {
    const routes = await routing.route(origin, missing);
    const fetchedAt = clock.getNow().getTime();
    const fetchedRoutes = missing.map((destination, index) => ({
      churchId: destination.id,
      origin,
      destination: { lat: destination.lat, lon: destination.lon },
      route: routes[index] ?? null,
      fetchedAt,
    }));
    addCachedRoutes(fetchedRoutes, fetchedAt);
    return new Map([
      ...cachedRoutes,
      ...fetchedRoutes.map(fetched => [fetched.churchId, fetched] as const),
    ]);
  } catch {
    return cachedRoutes;
  }
}
