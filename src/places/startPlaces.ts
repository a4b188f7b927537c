import { getPlaceIndex } from '@naqous/domain';
import type { Unsubscribe } from '../platform/device';
import type { Services } from '../platform/services';
import { indexInBackground } from '../search/indexInBackground';
import { recentPlacesStore } from './recentPlacesStore';

/** Leaves the launch to the cache and the first screen. */
const INDEXING_DELAY_MS = 2_000;

/** Loads the recent places, and indexes the gazetteer before Area Picker needs it. */
export function startPlaces({
  places,
  storage,
}: Pick<Services, 'places' | 'storage'>): Unsubscribe {
  const stopStore = recentPlacesStore.start(storage);
  let stopIndexing: Unsubscribe | undefined;
  const timer = setTimeout(() => {
    stopIndexing = indexInBackground(getPlaceIndex(places));
  }, INDEXING_DELAY_MS);
  return () => {
    clearTimeout(timer);
    stopIndexing?.();
    stopStore();
  };
}
