import type { Coordinates } from '@naqous/domain';
import { callApi } from '../api/callApi';
import type { ApiClient } from '../api/client';
import type { RoutingService } from '../platform/routing';

/** Callers pass whole records, of which only the position may be sent. */
function pickCoordinates({ lat, lon }: Coordinates): Coordinates {
  return { lat, lon };
}

export function createApiRoutingService(api: ApiClient): RoutingService {
  return {
    async route(origin, destinations) {
      const body = {
        origin: pickCoordinates(origin),
        destinations: destinations.map(pickCoordinates),
      };
      const { routes } = await callApi(signal =>
        api.POST('/routes', { body, signal }),
      );
      return routes;
    },
  };
}
