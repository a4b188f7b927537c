import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import pg from 'pg';
import { afterEach, beforeAll, describe, expect, it, vi } from 'vitest';
import { TrafficConditionsService } from '../../src/traffic/traffic-conditions.service.js';
import { setUpTestServer } from '../support/test-server.js';
import {
  createRoadSource,
  createWay,
  getPosition,
} from './support/road-sources.js';
import { setUpGeodata } from './support/set-up-geodata.js';

const ROADS = createRoadSource([createWay(1, [0, 40])]);
const origin = getPosition(1, 0);
const destinations = [getPosition(3, 0)];

afterEach(() => {
  vi.restoreAllMocks();
});

describe('POST /routes', () => {
  const server = setUpTestServer({
    environment: { SERVER_GEODATA_DIRECTORY: setUpGeodata(ROADS) },
  });

  it('answers each destination in order, with null for one off the roads', async () => {
    const response = await server.visitor
      .post('/routes')
      .send({ origin, destinations: [getPosition(2, 9), getPosition(3, 0)] })
      .expect(200);

    expect(response.body).toEqual({
      routes: [
        null,
        {
          distanceM: 2000,
          durationS: expect.any(Number),
          trafficSource: 'typical',
        },
      ],
    });
  });

  it.each([
    ['origin', { destinations }],
    ['origin.lat', { origin: { lat: '33.9', lon: 35.6 }, destinations }],
    ['destinations', { origin, destinations: [] }],
    ['destinations', { origin, destinations: Array(11).fill(origin) }],
    [
      'destinations.1.lon',
      { origin, destinations: [origin, { lat: 33.9, lon: 181 }] },
    ],
  ])('names the malformed field %s', async (field, body) => {
    const response = await server.visitor
      .post('/routes')
      .send(body)
      .expect(400);

    expect(Object.keys(response.body.fields)).toEqual([field]);
  });

  it('answers while a speed update is pending', async () => {
    const traffic = server.app.get(TrafficConditionsService);
    const conditions = await traffic.readConditions(new Date());
    let finishUpdate = (): void => {};
    const readConditions = vi
      .spyOn(traffic, 'readConditions')
      .mockReturnValueOnce(
        new Promise(resolve => (finishUpdate = () => resolve(conditions))),
      );
    await vi.waitUntil(() => readConditions.mock.calls.length > 0, {
      timeout: 30_000,
    });

    const response = await server.visitor
      .post('/routes')
      .send({ origin, destinations });
    finishUpdate();

    expect(response.status).toBe(200);
  });

  describe("the visitor's position", () => {
    const position = { lat: 33.9817263, lon: 35.6354981 };
    /** Matches the position even if it is rounded to about 100 m. */
    const POSITION_PATTERN = /33\.98|35\.63/;

    /** Sends the position in a valid, an invalid and a truncated body. */
    async function sendPosition(): Promise<string[]> {
      const body = JSON.stringify({ origin: position, destinations });
      const bodies = [
        body,
        JSON.stringify({ origin: position }),
        body.slice(0, -1),
      ];
      const responses = await Promise.all(
        bodies.map(text =>
          server.visitor.post('/routes').type('json').send(text),
        ),
      );
      expect(responses.map(response => response.status)).toEqual([
        200, 400, 400,
      ]);
      return responses.map(response => response.text);
    }

    it('appears in no SQL statement', async () => {
      const query = vi.spyOn(pg.Client.prototype, 'query');

      await sendPosition();
      // The traffic poll's statements show that the spy sees the server's SQL.
      await vi.waitUntil(() => query.mock.calls.length > 0, {
        timeout: 30_000,
      });

      const statements = JSON.stringify(query.mock.calls).replace(
        /T[\d:.]+Z/g,
        '',
      );
      expect(statements).not.toMatch(POSITION_PATTERN);
    });

    it('appears in no log line', async () => {
      server.logLines.length = 0;

      await sendPosition();
      await vi.waitUntil(() => server.logLines.length >= 3, {
        timeout: 30_000,
      });

      expect(server.logLines.join()).not.toMatch(POSITION_PATTERN);
    });

    it('appears in no error response', async () => {
      expect((await sendPosition()).join()).not.toMatch(POSITION_PATTERN);
    });
  });
});

describe('without a road graph', () => {
  const server = setUpTestServer();

  it('answers POST /routes with 503', async () => {
    const response = await server.visitor
      .post('/routes')
      .send({ origin, destinations })
      .expect(503);

    expect(response.body.code).toBe('routing_unavailable');
  });
});

describe('with a corrupt road graph', () => {
  const directory = setUpGeodata(ROADS);
  beforeAll(() => writeFile(join(directory, 'road-graph.bin'), 'not a graph'));
  const server = setUpTestServer({
    environment: { SERVER_GEODATA_DIRECTORY: directory },
  });

  it('starts, and logs how to rebuild it', () => {
    expect(server.logLines.join()).toContain('npm run build:geodata');
  });
});
