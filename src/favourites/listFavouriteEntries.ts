import {
  findChurchEntry,
  type ChurchEntry,
  type LocalCatalogue,
} from '../catalogue/catalogue';
import type { Favourite } from './favouritesStore';

/** Returns the favourites that are in `catalogue`, in the order they were added. */
export function listFavouriteEntries(
  catalogue: LocalCatalogue,
  favourites: readonly Favourite[],
): ChurchEntry[] {
  return favourites.flatMap(
    ({ churchId }) => findChurchEntry(catalogue, churchId) ?? [],
  );
}
