import { createPersistedStore } from '../storage/createPersistedStore';
import { isRecord } from '../storage/isRecord';

export interface Favourite {
  churchId: string;
  /** ISO 8601 instant. */
  addedAt: string;
}

function isFavourite(value: unknown): value is Favourite {
  return (
    isRecord(value) &&
    typeof value.churchId === 'string' &&
    typeof value.addedAt === 'string'
  );
}

/** A church that leaves the catalogue stays here, in case it is published again. */
export const favouritesStore = createPersistedStore<Favourite[]>({
  key: 'favourites',
  initialValue: [],
  parse: stored => (Array.isArray(stored) ? stored.filter(isFavourite) : []),
});

export function addFavourite(churchId: string, now: Date): void {
  favouritesStore.update(favourites =>
    favourites.some(favourite => favourite.churchId === churchId)
      ? favourites
      : [...favourites, { churchId, addedAt: now.toISOString() }],
  );
}

export function removeFavourite(churchId: string): void {
  favouritesStore.update(favourites =>
    favourites.filter(favourite => favourite.churchId !== churchId),
  );
}

export function useIsFavourite(churchId: string): boolean {
  return favouritesStore.useStore(({ value }) =>
    value.some(favourite => favourite.churchId === churchId),
  );
}
