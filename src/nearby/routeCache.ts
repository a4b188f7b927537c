import { getDistanceM, type Coordinates } from '@naqous/domain';
import type { RoadRoute } from '../platform/routing';
import { createPersistedStore } from '../storage/createPersistedStore';
import { isRecord } from '../storage/isRecord';

const MAX_ORIGIN_MOVE_M = 300;
const MAX_AGE_MS = 10 * 60_000;

export interface Destination extends Coordinates {
  id: string;
}

export interface CachedRoute {
  churchId: string;
  origin: Coordinates;
  /** A route to a pin that has since moved is not reused. */
  destination: Coordinates;
  /** Null when the server found no road route. */
  route: RoadRoute | null;
  /** Epoch milliseconds. */
  fetchedAt: number;
}

/** Keyed by church id. */
export type CachedRoutes = ReadonlyMap<string, CachedRoute>;

function hasNumbers(value: unknown, keys: string[]): boolean {
  return isRecord(value) && keys.every(key => typeof value[key] === 'number');
}

function isCachedRoute(value: unknown): value is CachedRoute {
  return (
    isRecord(value) &&
    typeof value.churchId === 'string' &&
    typeof value.fetchedAt === 'number' &&
    hasNumbers(value.origin, ['lat', 'lon']) &&
    hasNumbers(value.destination, ['lat', 'lon']) &&
    (value.route === null ||
      hasNumbers(value.route, ['distanceM', 'durationS']))
  );
}

export const routeCache = createPersistedStore<CachedRoute[]>({
  key: 'routes',
  initialValue: [],
  parse: stored => (Array.isArray(stored) ? stored.filter(isCachedRoute) : []),
});

export function isSameOrigin(a: Coordinates, b: Coordinates): boolean {
  return getDistanceM(a, b) < MAX_ORIGIN_MOVE_M;
}

function isFresh({ fetchedAt }: CachedRoute, nowMs: number): boolean {
  return fetchedAt <= nowMs && nowMs - fetchedAt < MAX_AGE_MS;
}

/** Keeps the routes that start within 300 m of `origin` and end at a destination. */
export function selectRoutes(
  routes: readonly CachedRoute[],
  origin: Coordinates,
  destinations: readonly Destination[],
): CachedRoutes {
  const matching = routes.filter(
    cached =>
      isSameOrigin(cached.origin, origin) &&
      destinations.some(
        ({ id, lat, lon }) =>
          id === cached.churchId &&
          lat === cached.destination.lat &&
          lon === cached.destination.lon,
      ),
  );
  return new Map(matching.map(cached => [cached.churchId, cached]));
}

/** Like `selectRoutes`, over the cached routes that are under 10 minutes old. */
export function readCachedRoutes(
  origin: Coordinates,
  destinations: readonly Destination[],
  nowMs: number,
): CachedRoutes {
  const fresh = routeCache.getValue().filter(cached => isFresh(cached, nowMs));
  return selectRoutes(fresh, origin, destinations);
}

/** Also drops expired routes, so that the phone keeps no history of positions. */
export function addCachedRoutes(routes: CachedRoute[], nowMs: number): void {
  routeCache.update(cachedRoutes => [
    ...cachedRoutes.filter(cached => isFresh(cached, nowMs)),
    ...routes,
  ]);
}

export function clearCachedRoutes(): void {
  routeCache.update(() => []);
}
