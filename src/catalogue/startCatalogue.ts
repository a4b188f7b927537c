import { useConnectivityStore } from '../connectivity/connectivityStore';
import type { Unsubscribe } from '../platform/device';
import type { Services } from '../platform/services';
import { useCatalogueStore } from './catalogueStore';
import { syncCatalogue } from './syncCatalogue';
import { resetSession } from './syncSession';

const SYNC_INTERVAL_MS = 5 * 60_000;
const RETRY_DELAYS_MS = [3_000, 10_000, 30_000, 60_000];

function getSyncDelayMs(failureCount: number): number {
  return failureCount === 0
    ? SYNC_INTERVAL_MS
    : RETRY_DELAYS_MS[Math.min(failureCount, RETRY_DELAYS_MS.length) - 1];
}

/**
 * Loads the cache, then syncs at once, on foreground, on reconnection and on a
 * timer that each finished sync restarts.
 */
export function startCatalogue(
  services: Pick<Services, 'api' | 'clock' | 'lifecycle' | 'storage'>,
): Unsubscribe {
  resetSession();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function startSync(): void {
    syncCatalogue(services);
  }

  const unsubscribers = [
    useCatalogueStore.subscribe((state, previous) => {
      if (previous.isSyncing && !state.isSyncing) {
        failureCount = state.syncFailure ? failureCount + 1 : 0;
        clearTimeout(timer);
        timer = setTimeout(startSync, getSyncDelayMs(failureCount));
      }
    }),
    useConnectivityStore.subscribe((state, previous) => {
      if (state.isConnected && !previous.isConnected) {
        startSync();
      }
    }),
    services.lifecycle.subscribeToForeground(startSync),
  ];
  startSync();
  return () => {
    unsubscribers.forEach(unsubscribe => unsubscribe());
    clearTimeout(timer);
  };
}
