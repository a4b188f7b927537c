import type {
  GeolocationError,
  GeolocationOptions,
  GeolocationResponse,
} from '@react-native-community/geolocation';
import type { PermissionStatus } from 'react-native-permissions';
import type { LocationResult, LocationService } from '../platform/device';

export interface LocationProvider {
  /** Both return one status per permission; any one of them gives a position. */
  checkPermissions(): Promise<PermissionStatus[]>;
  requestPermissions(): Promise<PermissionStatus[]>;
  getCurrentPosition(
    onSuccess: (response: Pick<GeolocationResponse, 'coords'>) => void,
    onError: (error: Pick<GeolocationError, 'code'>) => void,
    options: GeolocationOptions,
  ): void;
}

const TIMEOUT_ERROR_CODE = 3;
const MAX_POSITION_AGE_MS = 60_000;
const NETWORK_OPTIONS = {
  enableHighAccuracy: false,
  timeout: 5_000,
  maximumAge: MAX_POSITION_AGE_MS,
};
const SATELLITE_OPTIONS = {
  enableHighAccuracy: true,
  timeout: 10_000,
  maximumAge: MAX_POSITION_AGE_MS,
};

export function createLocationService(
  provider: LocationProvider,
): LocationService {
  function readPosition(options: GeolocationOptions): Promise<LocationResult> {
    return new Promise(resolve =>
      provider.getCurrentPosition(
        ({ coords }) =>
          resolve({
            status: 'located',
            position: { lat: coords.latitude, lon: coords.longitude },
          }),
        ({ code }) =>
          resolve({
            status: code === TIMEOUT_ERROR_CODE ? 'timeout' : 'unavailable',
          }),
        options,
      ),
    );
  }

  async function locate(
    getStatuses: () => Promise<PermissionStatus[]>,
  ): Promise<LocationResult> {
    try {
      const statuses = await getStatuses();
      if (!statuses.includes('granted')) {
        return {
          status:
            statuses.find(
              status => status === 'denied' || status === 'blocked',
            ) ?? 'unavailable',
        };
      }
      // The network answers quickly and indoors; satellites answer without a signal.
      const result = await readPosition(NETWORK_OPTIONS);
      return result.status === 'located'
        ? result
        : await readPosition(SATELLITE_OPTIONS);
    } catch {
      return { status: 'unavailable' };
    }
  }

  return {
    requestPosition: () => locate(provider.requestPermissions),
    getPosition: () => locate(provider.checkPermissions),
  };
}
