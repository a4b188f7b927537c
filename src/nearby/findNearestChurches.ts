import {
  EARTH_RADIUS_M,
  getDistanceM,
  RADIANS_PER_DEGREE,
  type Coordinates,
} from '@naqous/domain';
import type { Church } from '../api/types';
import type { LocalCatalogue } from '../catalogue/catalogue';

const NEAREST_COUNT = 10;
const METRES_PER_LATITUDE_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Returns up to ten churches, in ascending haversine distance from `origin`. */
export function findNearestChurches(
  catalogue: LocalCatalogue,
  origin: Coordinates,
): Church[] {
  const nearest: { church: Church; distanceM: number }[] = [];
  let limitM = Infinity;
  catalogue.churches.forEach(church => {
    // The north-south distance is a lower bound that needs no trigonometry.
    const latitudeGapM =
      Math.abs(church.lat - origin.lat) * METRES_PER_LATITUDE_DEGREE;
    if (latitudeGapM > limitM) {
      return;
    }
    const distanceM = getDistanceM(origin, church);
    if (distanceM > limitM) {
      return;
    }
    nearest.push({ church, distanceM });
    // Churches at their town's position tie; the id keeps their order stable.
    nearest.sort(
      (a, b) =>
        a.distanceM - b.distanceM || (a.church.id < b.church.id ? -1 : 1),
    );
    if (nearest.length >= NEAREST_COUNT) {
      nearest.length = NEAREST_COUNT;
      limitM = nearest[NEAREST_COUNT - 1].distanceM;
    }
  });
  return nearest.map(({ church }) => church);
}
