import type { Unsubscribe } from '../platform/device';
import type { Services } from '../platform/services';
import { settingsStore } from '../settings/settingsStore';
import { refreshLocation } from './locationActions';
import { useLocationStore } from './locationStore';
import { routeCache } from './routeCache';

const POSITION_INTERVAL_MS = 2 * 60_000;

/** Loads the route cache and keeps the device position current. */
export function startNearby(
  services: Pick<Services, 'lifecycle' | 'location' | 'storage'>,
): Unsubscribe {
  useLocationStore.setState(useLocationStore.getInitialState());
  const stopRouteCache = routeCache.start(services.storage);
  refreshLocation(services);
  const unsubscribe = services.lifecycle.subscribeToForeground(() =>
    refreshLocation(services),
  );
  const timer = setInterval(() => {
    const isFollowingDevice =
      useLocationStore.getState().position !== null &&
      settingsStore.getValue().areaOverride === null;
    if (isFollowingDevice) {
      refreshLocation(services);
    }
  }, POSITION_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    unsubscribe();
    stopRouteCache();
  };
}
