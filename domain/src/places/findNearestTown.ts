import {
  EARTH_RADIUS_M,
  RADIANS_PER_DEGREE,
  type Coordinates,
} from '../geo/distance.ts';
import type { Place } from './place.ts';

const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;
const MAX_DISTANCE_DEGREES = 25_000 / METRES_PER_DEGREE;
/** A known town is a better label than a slightly closer hamlet on its edge. */
const VILLAGE_DISTANCE_FACTOR = 2;

const townsByLatitudeCache = new WeakMap<readonly Place[], Place[]>();

function getTownsByLatitude(places: readonly Place[]): Place[] {
  let towns = townsByLatitudeCache.get(places);
  if (!towns) {
    towns = places
      .filter(({ kind }) => kind !== 'district')
      .sort((first, second) => first.lat - second.lat);
    townsByLatitudeCache.set(places, towns);
  }
  return towns;
}

function findFirstIndexNorthOf(towns: Place[], lat: number): number {
  let low = 0;
  let high = towns.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (towns[middle].lat < lat) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/**
 * Returns the town that `position` lies in or near, or null if none is within
 * 25 km. Scans north, then south, until latitude alone exceeds the best distance.
 */
export function findNearestTown(
  places: readonly Place[],
  position: Coordinates,
): Place | null {
  const towns = getTownsByLatitude(places);
  const startIndex = findFirstIndexNorthOf(towns, position.lat);
  const lonScale = Math.cos(position.lat * RADIANS_PER_DEGREE);
  let nearestTown: Place | null = null;
  let nearestDistance = MAX_DISTANCE_DEGREES;

  const scan = (firstIndex: number, step: 1 | -1): void => {
    for (let index = firstIndex; towns[index]; index += step) {
      const town = towns[index];
      const latOffset = (town.lat - position.lat) * step;
      if (latOffset > nearestDistance) {
        return;
      }
      const lonOffset = (town.lon - position.lon) * lonScale;
      const factor = town.kind === 'village' ? VILLAGE_DISTANCE_FACTOR : 1;
      const distance =
        Math.sqrt(latOffset * latOffset + lonOffset * lonOffset) * factor;
      if (distance < nearestDistance) {
        nearestTown = town;
        nearestDistance = distance;
      }
    }
  };
  scan(startIndex, 1);
  scan(startIndex - 1, -1);
  return nearestTown;
}
