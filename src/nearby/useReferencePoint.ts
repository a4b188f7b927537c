import { findNearestTown, type Coordinates } from '@naqous/domain';
import { useMemo } from 'react';
import { useServices } from '../platform/services';
import { useSetting } from '../settings/settingsStore';
import { useLocationStore } from './locationStore';

export interface ReferencePoint extends Coordinates {
  source: 'area' | 'device';
  /** Null for a device position far from every known town. */
  nameEn: string | null;
  nameAr: string | null;
}

/** Returns the chosen area, else the device position, else null. */
export function useReferencePoint(): ReferencePoint | null {
  const { places } = useServices();
  const area = useSetting('areaOverride');
  const position = useLocationStore(state => (area ? null : state.position));
  return useMemo(() => {
    if (area) {
      const { lat, lon, name: nameEn, nameAr } = area;
      return { source: 'area', lat, lon, nameEn, nameAr };
    }
    if (!position) {
      return null;
    }
    const town = findNearestTown(places, position);
    return {
      source: 'device',
      lat: position.lat,
      lon: position.lon,
      nameEn: town?.name ?? null,
      nameAr: town?.nameAr ?? null,
    };
  }, [area, places, position]);
}
