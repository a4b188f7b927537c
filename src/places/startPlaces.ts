import type { Unsubscribe } from '../platform/device';
import type { Services } from '../platform/services';
import { recentPlacesStore } from './recentPlacesStore';

export function startPlaces({
  storage,
}: Pick<Services, 'storage'>): Unsubscribe {
  return recentPlacesStore.start(storage);
}
