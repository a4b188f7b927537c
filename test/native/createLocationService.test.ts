import type { PermissionStatus } from 'react-native-permissions';
import {
  createLocationService,
  type LocationProvider,
} from '../../src/native/createLocationService';

const COORDS = {
  latitude: 33.98,
  longitude: 35.62,
  accuracy: 20,
  altitude: null,
  altitudeAccuracy: null,
  heading: null,
  speed: null,
};
const LOCATED = { status: 'located', position: { lat: 33.98, lon: 35.62 } };

function createProvider(
  statuses: PermissionStatus[],
  overrides: Partial<LocationProvider> = {},
): LocationProvider {
  return {
    checkPermissions: async () => statuses,
    requestPermissions: jest.fn(async () => statuses),
    getCurrentPosition: onSuccess => onSuccess({ coords: COORDS }),
    ...overrides,
  };
}

it('locates with only the approximate permission', async () => {
  const service = createLocationService(createProvider(['denied', 'granted']));
  expect(await service.requestPosition()).toEqual(LOCATED);
});

it.each(['denied', 'blocked', 'unavailable'] as const)(
  'reports a permission that is %s',
  async status => {
    const service = createLocationService(createProvider([status]));
    expect(await service.requestPosition()).toEqual({ status });
  },
);

it('shows no dialog in getPosition', async () => {
  const provider = createProvider(['denied']);
  await createLocationService(provider).getPosition();
  expect(provider.requestPermissions).not.toHaveBeenCalled();
});

it('falls back to satellites when the network gives no position', async () => {
  const provider = createProvider(['granted'], {
    getCurrentPosition: (onSuccess, onError, { enableHighAccuracy }) =>
      enableHighAccuracy ? onSuccess({ coords: COORDS }) : onError({ code: 2 }),
  });
  expect(await createLocationService(provider).getPosition()).toEqual(LOCATED);
});

it('reports a timeout', async () => {
  const provider = createProvider(['granted'], {
    getCurrentPosition: (_, onError) => onError({ code: 3 }),
  });
  expect(await createLocationService(provider).getPosition()).toEqual({
    status: 'timeout',
  });
});

it('resolves when the permission request rejects', async () => {
  const provider = createProvider([], {
    requestPermissions: () => Promise.reject(new Error('No activity')),
  });
  expect(await createLocationService(provider).requestPosition()).toEqual({
    status: 'unavailable',
  });
});
