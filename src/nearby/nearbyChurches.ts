import type { Coordinates, EventType, Schedule } from '@naqous/domain';
import type { Church } from '../api/types';
import {
  getChurchEntry,
  type ChurchEntry,
  type LocalCatalogue,
} from '../catalogue/catalogue';
import { toSchedule, type Occurrence } from '../schedule/occurrence';
import { listSoonestPrayers } from '../schedule/soonestPrayers';
import type { CachedRoutes } from './routeCache';
import {
  compareTravel,
  getTravel,
  getTravelDistanceM,
  type Travel,
} from './travel';

export interface NearbyChurch {
  entry: ChurchEntry;
  schedule: Schedule;
  travel: Travel;
}

export interface NearbyPrayer extends NearbyChurch {
  occurrence: Occurrence;
}

/** Returns `churches` in Home's order: by road duration, then by straight line. */
export function rankChurches(
  catalogue: LocalCatalogue,
  churches: readonly Church[],
  origin: Coordinates,
  routes: CachedRoutes,
): NearbyChurch[] {
  return churches
    .map(church => {
      const entry = getChurchEntry(catalogue, church);
      return {
        entry,
        schedule: toSchedule(church, entry.denomination),
        travel: getTravel(origin, church, routes),
      };
    })
    .sort((a, b) => compareTravel(a.travel, b.travel));
}

/** Returns the next five prayers, by start and then by distance. */
export function listNearbyPrayers(
  nearbyChurches: readonly NearbyChurch[],
  now: Date,
  eventTypes: readonly EventType[],
): NearbyPrayer[] {
  const schedules = [...nearbyChurches]
    .sort((a, b) => getTravelDistanceM(a.travel) - getTravelDistanceM(b.travel))
    .map(({ schedule }) => schedule);
  return listSoonestPrayers(schedules, now, eventTypes).flatMap(occurrence =>
    nearbyChurches
      .filter(({ entry }) => entry.church.id === occurrence.churchId)
      .map(nearby => ({ ...nearby, occurrence })),
  );
}
