import type { Unsubscribe } from '../platform/device';
import type { Services } from '../platform/services';
import { favouritesStore } from './favouritesStore';

export function startFavourites({
  storage,
}: Pick<Services, 'storage'>): Unsubscribe {
  return favouritesStore.start(storage);
}
