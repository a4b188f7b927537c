import { PLACE_KINDS, type Place } from '@naqous/domain';
import { createPersistedStore } from '../storage/createPersistedStore';
import { isRecord } from '../storage/isRecord';

const MAX_RECENT_COUNT = 4;

/** Identifies a place. A district and its seat differ only in `kind`. */
type PlaceReference = Pick<Place, 'kind' | 'lat' | 'lon'>;

function isPlaceReference(stored: unknown): stored is PlaceReference {
  return (
    isRecord(stored) &&
    PLACE_KINDS.some(kind => kind === stored.kind) &&
    typeof stored.lat === 'number' &&
    typeof stored.lon === 'number'
  );
}

export function isSamePlace(
  first: PlaceReference,
  second: PlaceReference,
): boolean {
  return (
    first.lat === second.lat &&
    first.lon === second.lon &&
    first.kind === second.kind
  );
}

/** Most recent first. */
export const recentPlacesStore = createPersistedStore<PlaceReference[]>({
  key: 'recentPlaces',
  initialValue: [],
  parse: stored =>
    Array.isArray(stored) ? stored.filter(isPlaceReference) : [],
});

export function addRecentPlace({ kind, lat, lon }: Place): void {
  const added = { kind, lat, lon };
  recentPlacesStore.update(recents =>
    [added, ...recents.filter(recent => !isSamePlace(recent, added))].slice(
      0,
      MAX_RECENT_COUNT,
    ),
  );
}
