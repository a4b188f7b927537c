import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { getExpiryCutoff } from '../../src/traffic/expiry.js';
import type { Observation } from '../../src/traffic/observations.dto.js';
import { ObservationsService } from '../../src/traffic/observations.service.js';
import { RoadSpeedsRepository } from '../../src/traffic/road-speeds.repository.js';
import { roadSpeeds } from '../../src/traffic/traffic.schema.js';
import { getPosition } from '../routing/support/road-sources.js';
import { TestServer } from '../support/test-server.js';
import {
  expectRoute,
  FEED_TOKEN,
  NOW,
  setUpTrafficServer,
  TWO_WAY_ID,
} from './support/set-up-traffic-server.js';

const { server, environment } = setUpTrafficServer();
const JAMMED_ROUTE = { durationS: 1200, trafficSource: 'live' } as const;

function addMinutes(minutes: number): Date {
  return new Date(NOW.getTime() + minutes * 60_000);
}

/** Defaults to a car crawling east on the two-way road. */
function createObservation(overrides: Partial<Observation> = {}): Observation {
  return {
    ...getPosition(2, 0.01),
    bearing: 90,
    speedKmh: 6,
    observedAt: NOW.toISOString(),
    ...overrides,
  };
}

function postObservations(observations: object[], token = FEED_TOKEN) {
  return server.visitor
    .post('/traffic/observations')
    .auth(token, { type: 'bearer' })
    .send({ observations });
}

async function postSpeeds(speedsKmh: number[]): Promise<void> {
  await postObservations(
    speedsKmh.map(speedKmh => createObservation({ speedKmh })),
  ).expect(200);
}

describe('POST /traffic/observations', () => {
  it('refuses a wrong token and stores nothing', async () => {
    await postObservations(
      [createObservation()],
      'another-token-of-the-tests',
    ).expect(401);

    expect(await server.db.select().from(roadSpeeds)).toEqual([]);
  });

  it('names a malformed field', async () => {
    const response = await postObservations([
      createObservation({ observedAt: 'noon' }),
    ]).expect(400);

    expect(Object.keys(response.body.fields)).toEqual([
      'observations.0.observedAt',
    ]);
  });

  it.each([
    [85, true],
    [275, false],
  ])(
    'stores a reading with bearing %i as a speed of a road and direction',
    async (bearing, isForward) => {
      await postObservations([createObservation({ bearing })]).expect(200);

      expect(await server.db.select().from(roadSpeeds)).toEqual([
        {
          id: expect.any(Number),
          wayId: TWO_WAY_ID,
          isForward,
          speedKmh: 6,
          observedAt: NOW,
        },
      ]);
    },
  );

  it.each([
    ['15 minutes old', 'stale', { observedAt: addMinutes(-15).toISOString() }],
    ['2 minutes ahead', 'future', { observedAt: addMinutes(2).toISOString() }],
    ['at 250 km/h', 'implausible_speed', { speedKmh: 250 }],
    ['at -1 km/h', 'implausible_speed', { speedKmh: -1 }],
    ['with bearing -1', 'implausible_bearing', { bearing: -1 }],
    ['100 m from the road', 'no_road', getPosition(2, 0.1)],
    ['across the road', 'no_road', { bearing: 0 }],
    ['against a one-way road', 'no_road', getPosition(2, 1)],
  ])(
    'rejects only the reading %s as %s',
    async (_description, reason, overrides) => {
      const response = await postObservations([
        createObservation(),
        createObservation(overrides),
      ]).expect(200);

      expect(response.body).toEqual({
        acceptedCount: 1,
        rejections: [{ index: 1, reason }],
      });
    },
  );
});

describe('the live speed of a road', () => {
  async function listLiveSpeedsKmh(): Promise<number[]> {
    const speeds = await server.app
      .get(RoadSpeedsRepository)
      .listLiveSpeeds(getExpiryCutoff(NOW));
    return speeds.map(speed => speed.speedKmh);
  }

  it('needs three readings', async () => {
    await postSpeeds([0, 0]);

    expect(await listLiveSpeedsKmh()).toEqual([]);
  });

  it('ignores one outlier', async () => {
    await postSpeeds([80, 84, 0]);

    expect(await listLiveSpeedsKmh()).toEqual([80]);
  });

  it('follows the latest readings', async () => {
    await postSpeeds(Array(20).fill(80));
    await postSpeeds([6, 6, 6]);

    expect(await listLiveSpeedsKmh()).toEqual([6]);
  });
});

describe('a posted jam', () => {
  it('changes the route', async () => {
    await expectRoute(server, { trafficSource: 'typical' });

    await postSpeeds([5, 6, 7]);

    await expectRoute(server, JAMMED_ROUTE);
  });

  it('changes the route on a second instance', async () => {
    const secondServer = await new TestServer().start({
      environment: { ...environment, DATABASE_URL: server.databaseUrl },
    });
    onTestFinished(() => secondServer.stop());

    await postSpeeds([5, 6, 7]);

    await expectRoute(secondServer, JAMMED_ROUTE);
  });

  it('expires after 15 minutes', async () => {
    await postSpeeds([5, 6, 7]);
    await expectRoute(server, JAMMED_ROUTE);

    vi.setSystemTime(addMinutes(15));

    await expectRoute(server, { trafficSource: 'typical' });
  });

  it('is deleted once it has expired', async () => {
    await postSpeeds([5, 6, 7]);
    vi.setSystemTime(addMinutes(15));

    await server.app.get(ObservationsService).purgeExpiredSpeeds();

    expect(await server.db.select().from(roadSpeeds)).toEqual([]);
  });

  it('gives way to typical traffic while the database is unreadable', async () => {
    await postSpeeds([5, 6, 7]);
    await expectRoute(server, JAMMED_ROUTE);

    vi.spyOn(
      server.app.get(RoadSpeedsRepository),
      'getVersion',
    ).mockRejectedValue(new Error('Connection lost'));

    await expectRoute(server, { trafficSource: 'typical' });
  });
});
