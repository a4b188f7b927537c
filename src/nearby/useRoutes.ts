import type { Coordinates } from '@naqous/domain';
import { useEffect, useMemo, useState } from 'react';
import { useIsOnline } from '../connectivity/connectivityStore';
import { useServices } from '../platform/services';
import { useNow } from '../time/nowStore';
import { fetchRoutes } from './fetchRoutes';
import {
  isSameOrigin,
  readCachedRoutes,
  type CachedRoutes,
  type Destination,
} from './routeCache';

interface RoutesState {
  routes: CachedRoutes;
  /** The first request for this origin has not been answered. */
  isLoading: boolean;
}

const NO_ROUTES: RoutesState = { routes: new Map(), isLoading: false };

/**
 * Returns road routes from `origin`; none while offline. Expired and failed
 * routes are requested again each minute and when `retryCount` changes.
 */
export function useRoutes(
  origin: Coordinates | null,
  destinations: readonly Destination[],
  retryCount = 0,
): RoutesState {
  const services = useServices();
  const isOnline = useIsOnline();
  const now = useNow();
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
  }, [services, origin, destinations, isOnline, now, retryCount]);

  return useMemo(() => {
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
}
