import {
  createStandIns,
  type StandIns,
} from '../../dev/stand-ins/createStandIns';
import { fetchRoutes } from '../../src/nearby/fetchRoutes';
import { routeCache } from '../../src/nearby/routeCache';

const ORIGIN = { lat: 33.98, lon: 35.62 };
const CHURCH = { id: 'first', lat: 33.99, lon: 35.63 };
const OTHER_CHURCH = { id: 'second', lat: 34, lon: 35.64 };
const METRES_PER_DEGREE = 111_195;

let standIns: StandIns;

beforeEach(async () => {
  standIns = createStandIns();
  routeCache.start(standIns.storage);
  await fetchRoutes(standIns, ORIGIN, [CHURCH]);
  await routeCache.flush();
  standIns.routing.calls = [];
});

test.each([
  [299, 0],
  [301, 1],
])('a move of %i m makes %i requests', async (moveM, requestCount) => {
  const origin = { ...ORIGIN, lat: ORIGIN.lat + moveM / METRES_PER_DEGREE };
  await fetchRoutes(standIns, origin, [CHURCH]);
  expect(standIns.routing.calls).toHaveLength(requestCount);
});

test.each([
  [9, 0],
  [10, 1],
  [-1, 1],
])('an age of %i min makes %i requests', async (ageMin, requestCount) => {
  standIns.clock.advanceMinutes(ageMin);
  await fetchRoutes(standIns, ORIGIN, [CHURCH]);
  expect(standIns.routing.calls).toHaveLength(requestCount);
});

test('only uncached churches are requested', async () => {
  await fetchRoutes(standIns, ORIGIN, [CHURCH, OTHER_CHURCH]);
  expect(standIns.routing.calls[0].destinations).toEqual([OTHER_CHURCH]);
});

test('a moved pin is routed again', async () => {
  await fetchRoutes(standIns, ORIGIN, [{ ...CHURCH, lat: 34.1 }]);
  expect(standIns.routing.calls).toHaveLength(1);
});

test('the cache survives a relaunch', async () => {
  routeCache.start(standIns.storage);
  await fetchRoutes(standIns, ORIGIN, [CHURCH]);
  expect(standIns.routing.calls).toHaveLength(0);
});

test('a failure still returns the cached routes', async () => {
  standIns.routing.isFailing = true;
  const routes = await fetchRoutes(standIns, ORIGIN, [CHURCH, OTHER_CHURCH]);
  expect([...routes.keys()]).toEqual(['first']);
});

test('expired routes are deleted from the store', async () => {
  standIns.clock.advanceMinutes(10);
  await fetchRoutes(standIns, ORIGIN, [OTHER_CHURCH]);
  expect(routeCache.getValue().map(({ churchId }) => churchId)).toEqual([
    'second',
  ]);
});
