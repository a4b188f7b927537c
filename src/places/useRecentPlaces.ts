import type { Place } from '@naqous/domain';
import { useMemo } from 'react';
import { useServices } from '../platform/services';
import { isSamePlace, recentPlacesStore } from './recentPlacesStore';

/** Leaves out a stored place that the current gazetteer no longer has. */
export function useRecentPlaces(): Place[] {
  const { places } = useServices();
  const references = recentPlacesStore.useStore(state => state.value);
  return useMemo(
    () =>
      references.flatMap(
        reference => places.find(place => isSamePlace(place, reference)) ?? [],
      ),
    [places, references],
  );
}
