import type { Coordinates } from '@naqous/domain';
import { useEffect, useMemo, useState } from 'react';
import { useIsOnline } from '../connectivity/connectivityStore';
import { useServices } from '../platform/services';
import { useNow } from '../time/nowStore';
import { fetchRoutes } from './fetchRoutes';
import {
  clearCachedRoutes,
  isSameOrigin,
  readCachedRoutes,
  selectRoutes,
  type CachedRoute,
  type CachedRoutes,
  type Destination,
} from './routeCache';

export interface RoutesState {
  routes: CachedRoutes;
  /** The first request for this origin has not been answered. */
  isLoading: boolean;
}

interface RoutesResponse {
  origin: Coordinates;
  requestedAt: Date;
  routes: CachedRoute[];
}

const NO_ROUTES: RoutesState = { routes: new Map(), isLoading: false };
/** A response stays on screen while the next minute's request is in flight. */
const MAX_RESPONSE_AGE_MS = 2 * 60_000;

function isResponseUsable(
  response: RoutesResponse,
  origin: Coordinates,
  now: Date,
): boolean {
  const ageMs = Math.abs(now.getTime() - response.requestedAt.getTime());
  return ageMs < MAX_RESPONSE_AGE_MS && isSameOrigin(response.origin, origin);
}

/**
 * Returns road routes from `origin`; none while offline. Expired and failed
 * routes are requested again each minute; `refresh` requests them all.
 */
export function useRoutes(
  origin: Coordinates | null,
  destinations: readonly Destination[],
): RoutesState & { refresh(): void } {
  const services = useServices();
  const isOnline = useIsOnline();
  const now = useNow();
  const [refreshCount, setRefreshCount] = useState(0);
  const [response, setResponse] = useState<RoutesResponse | null>(null);

  useEffect(() => {
    if (!origin || !isOnline) {
      return;
    }
    let isCurrent = true;
    fetchRoutes(services, origin, destinations).then(routes => {
      if (isCurrent) {
        setResponse({ origin, requestedAt: now, routes: [...routes.values()] });
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [services, origin, destinations, isOnline, now, refreshCount]);

  const state = useMemo(() => {
    if (!origin || !isOnline) {
      return NO_ROUTES;
    }
    if (response && isResponseUsable(response, origin, now)) {
      const routes = selectRoutes(response.routes, origin, destinations);
      return { routes, isLoading: false };
    }
    const nowMs = services.clock.getNow().getTime();
    const routes = readCachedRoutes(origin, destinations, nowMs);
    return { routes, isLoading: routes.size < destinations.length };
  }, [services, origin, destinations, isOnline, now, response]);

  function refresh(): void {
    clearCachedRoutes();
    setRefreshCount(count => count + 1);
  }

  return { ...state, refresh };
}
