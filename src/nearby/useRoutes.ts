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
  type CachedRoutes,
  type Destination,
} from './routeCache';

export interface RoutesState {
  routes: CachedRoutes;
  /** The first request for this origin has not been answered. */
  isLoading: boolean;
}

const NO_ROUTES: RoutesState = { routes: new Map(), isLoading: false };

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
  const [response, setResponse] = useState<{
    origin: Coordinates;
    routes: CachedRoutes;
  } | null>(null);

  useEffect(() => {
    if (!origin || !isOnline) {
      return;
    }
    let isCurrent = true;
    fetchRoutes(services, origin, destinations).then(routes => {
      if (isCurrent) {
        setResponse({ origin, routes });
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
    if (response && isSameOrigin(response.origin, origin)) {
      return { routes: response.routes, isLoading: false };
    }
    const nowMs = services.clock.getNow().getTime();
    const routes = readCachedRoutes(origin, destinations, nowMs);
    return { routes, isLoading: routes.size < destinations.length };
  }, [services, origin, destinations, isOnline, response]);

  function refresh(): void {
    clearCachedRoutes();
    setRefreshCount(count => count + 1);
  }

  return { ...state, refresh };
}
