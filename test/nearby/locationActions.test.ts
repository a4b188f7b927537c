import {
  createStandIns,
  type StandInOptions,
  type StandIns,
} from '../../dev/stand-ins/createStandIns';
import { POSITIONS } from '../../dev/stand-ins/location';
import type { LocationResult } from '../../src/platform/device';
import {
  settingsStore,
  updateSettings,
} from '../../src/settings/settingsStore';
import {
  refreshLocation,
  switchToDeviceLocation,
} from '../../src/nearby/locationActions';
import { useLocationStore } from '../../src/nearby/locationStore';

const ZAHLE = { name: 'Zahle', nameAr: 'زحلة', ...POSITIONS.zahle };

async function launch(options: StandInOptions = {}) {
  const standIns = createStandIns(options);
  settingsStore.start(standIns.storage);
  useLocationStore.setState(useLocationStore.getInitialState());
  await refreshLocation(standIns);
  return standIns;
}

test('a first launch waits for the explanation to be answered', async () => {
  await launch({ permission: 'undetermined' });
  expect(useLocationStore.getState().status).toBe('unprompted');
});

test('a position outside Lebanon is not kept', async () => {
  await launch({ position: POSITIONS.paris });
  expect(useLocationStore.getState()).toEqual({
    status: 'abroad',
    position: null,
  });
});

test('a timeout keeps the previous position', async () => {
  const standIns = await launch();
  standIns.location.failure = 'timeout';
  await refreshLocation(standIns);
  expect(useLocationStore.getState().position).toEqual(POSITIONS.jounieh);
});

test('a revoked permission discards the previous position', async () => {
  const standIns = await launch();
  standIns.location.permission = 'blocked';
  await refreshLocation(standIns);
  expect(useLocationStore.getState().position).toBeNull();
});

test('a move of a few metres keeps the position', async () => {
  const standIns = await launch();
  const { lat, lon } = POSITIONS.jounieh;
  standIns.location.position = { lat: lat + 0.0001, lon };
  await refreshLocation(standIns);
  expect(useLocationStore.getState().position).toEqual(POSITIONS.jounieh);
});

test('switching to the device position clears the area', async () => {
  const standIns = await launch();
  updateSettings({ areaOverride: ZAHLE });
  await switchToDeviceLocation(standIns);
  expect(settingsStore.getValue().areaOverride).toBeNull();
});

test('a failed switch keeps the area', async () => {
  const standIns = await launch({ permission: 'blocked' });
  updateSettings({ areaOverride: ZAHLE });
  await switchToDeviceLocation(standIns);
  expect(settingsStore.getValue().areaOverride).toEqual(ZAHLE);
});

test('an area picked during a switch is kept', async () => {
  const pendingSwitch = switchToDeviceLocation(await launch());
  updateSettings({ areaOverride: ZAHLE });
  await pendingSwitch;
  expect(settingsStore.getValue().areaOverride).toEqual(ZAHLE);
});

describe('a slow read that ends late', () => {
  /** Returns a function that ends the read with `result`. */
  function startSlowRefresh(standIns: StandIns) {
    let resolveRead: (result: LocationResult) => void;
    const refresh = refreshLocation({
      location: {
        ...standIns.location,
        getPosition: () => new Promise(resolve => (resolveRead = resolve)),
      },
    });
    return (result: LocationResult) => {
      resolveRead(result);
      return refresh;
    };
  }

  test('does not replace the position of a later read', async () => {
    const standIns = await launch();
    const endRead = startSlowRefresh(standIns);
    standIns.location.position = POSITIONS.zahle;
    await refreshLocation(standIns);
    await endRead({ status: 'located', position: POSITIONS.saida });
    expect(useLocationStore.getState().position).toEqual(POSITIONS.zahle);
  });

  test('does not discard the position that the user asked for', async () => {
    const standIns = await launch();
    const endRead = startSlowRefresh(standIns);
    await switchToDeviceLocation(standIns);
    await endRead({ status: 'unavailable' });
    expect(useLocationStore.getState().position).toEqual(POSITIONS.jounieh);
  });
});
