import { afterEach, beforeEach, expect, vi } from 'vitest';
import type { Route } from '../../../src/routing/search/router.js';
import {
  roadSpeeds,
  speedCorrections,
} from '../../../src/traffic/traffic.schema.js';
import {
  createRoadSource,
  createWay,
  getPosition,
} from '../../routing/support/road-sources.js';
import { setUpGeodata } from '../../routing/support/set-up-geodata.js';
import { setUpTestServer, type TestServer } from '../../support/test-server.js';

export const FEED_TOKEN = 'feed-token-of-the-tests';
/** A Monday at 12:10 in Beirut. */
export const NOW = new Date('2027-01-11T10:10:00Z');
export const TWO_WAY_ID = 1;
export const ONE_WAY_ID = 2;

/** A two-way road runs 4 km east; a one-way road returns 1 km north of it. */
const ROADS = createRoadSource([
  createWay(TWO_WAY_ID, [0, 40]),
  createWay(ONE_WAY_ID, [40, 41, 1, 0], { oneway: 'yes' }),
]);

/** Routes 2 km eastward along the two-way road. */
async function fetchRoute(server: TestServer): Promise<Route> {
  const response = await server.visitor
    .post('/routes')
    .send({ origin: getPosition(1, 0), destinations: [getPosition(3, 0)] })
    .expect(200);
  return response.body.routes[0];
}

export function expectRoute(
  server: TestServer,
  expected: Partial<Route>,
): Promise<void> {
  return expect
    .poll(() => fetchRoute(server), { timeout: 30_000 })
    .toMatchObject(expected);
}

/** Each test starts at `NOW` with empty traffic tables. */
export function setUpTrafficServer(): {
  server: TestServer;
  environment: Record<string, string>;
} {
  const environment = {
    SERVER_GEODATA_DIRECTORY: setUpGeodata(ROADS),
    TRAFFIC_FEED_TOKEN: FEED_TOKEN,
  };
  const server = setUpTestServer({ environment });
  beforeEach(async () => {
    vi.setSystemTime(NOW);
    await server.db.delete(roadSpeeds);
    await server.db.delete(speedCorrections);
  });
  afterEach(() => {
    vi.useRealTimers();
    vi.restoreAllMocks();
  });
  return { server, environment };
}
