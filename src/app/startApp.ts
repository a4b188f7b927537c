import { startAuth } from '../auth/startAuth';
import { startCatalogue } from '../catalogue/startCatalogue';
import { startConnectivity } from '../connectivity/startConnectivity';
import { startFavourites } from '../favourites/startFavourites';
import { startNearby } from '../nearby/startNearby';
import { startPlaces } from '../places/startPlaces';
import type { Unsubscribe } from '../platform/device';
import type { Services } from '../platform/services';
import { startReminders } from '../reminders/startReminders';
import { startSettings } from '../settings/startSettings';
import { startClock } from '../time/startClock';

/** In dependency order: a subject may read the stores of those before it. */
const START_FUNCTIONS: ((services: Services) => Unsubscribe)[] = [
  startSettings,
  startClock,
  startConnectivity,
  startAuth,
  startCatalogue,
  startFavourites,
  startNearby,
  startPlaces,
  startReminders,
];

export function startApp(services: Services): Unsubscribe {
  const stopFunctions = START_FUNCTIONS.map(start => start(services));
  return () => stopFunctions.forEach(stop => stop());
}
