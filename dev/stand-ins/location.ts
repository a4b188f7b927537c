import type { Coordinates } from '@naqous/domain';
import type {
  LocationResult,
  LocationService,
} from '../../src/platform/device';

export const POSITIONS = {
  /** The city's published coordinates, which lie in its Kaslik quarter. */
  jounieh: { lat: 33.9808, lon: 35.6178 },
  jouniehCentre: { lat: 33.9826, lon: 35.6384 },
  beirut: { lat: 33.8938, lon: 35.5018 },
  antelias: { lat: 33.9166, lon: 35.5905 },
  zahle: { lat: 33.8463, lon: 35.902 },
  saida: { lat: 33.5606, lon: 35.3758 },
  paris: { lat: 48.8566, lon: 2.3522 },
} satisfies Record<string, Coordinates>;

/** `undetermined`: not asked yet; the simulated dialog then grants access. */
export const LOCATION_PERMISSIONS = [
  'granted',
  'undetermined',
  'denied',
  'blocked',
] as const;
export type LocationPermission = (typeof LOCATION_PERMISSIONS)[number];

export interface LocationStandIn extends LocationService {
  permission: LocationPermission;
  position: Coordinates;
  /** Makes a permitted read fail with this status. */
  failure: 'timeout' | 'unavailable' | null;
  /** Number of `requestPosition` calls. */
  requestCount: number;
}

export function createLocation(
  permission: LocationPermission,
  position: Coordinates,
): LocationStandIn {
  const location: LocationStandIn = {
    permission,
    position,
    failure: null,
    requestCount: 0,
    requestPosition() {
      location.requestCount += 1;
      if (location.permission === 'undetermined') {
        location.permission = 'granted';
      }
      return location.getPosition();
    },
    async getPosition(): Promise<LocationResult> {
      if (location.permission !== 'granted') {
        const isBlocked = location.permission === 'blocked';
        return { status: isBlocked ? 'blocked' : 'denied' };
      }
      return location.failure
        ? { status: location.failure }
        : { status: 'located', position: location.position };
    },
  };
  return location;
}
