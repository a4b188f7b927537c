import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { findExactPlace, getBuiltInPlaces } from '@naqous/domain';
import { readRoadNetwork } from '../../server/src/routing/road-network-file';
import { DEVELOPMENT_FEED_TOKEN } from './feedToken';
import { type JamPoint, listJamPoints } from './listJamPoints';

const VEHICLES_PER_ROAD = 3;
const BATCH_SIZE = 1000;
const POST_INTERVAL_MS = 60_000;

const OPTIONS = {
  town: { type: 'string', default: 'Jounieh' },
  'radius-m': { type: 'string', default: '4000' },
  'speed-kmh': { type: 'string', default: '8' },
  'api-url': { type: 'string', default: 'http://127.0.0.1:3000' },
  once: { type: 'boolean', default: false },
} as const;

function parsePositiveNumber(optionName: string, text: string): number {
  if (!(Number(text) > 0)) {
    throw new Error(
      `--${optionName} must be a positive number, not "${text}".`,
    );
  }
  return Number(text);
}

/** Returns the number of observations that the server accepted. */
async function postJam(
  apiUrl: string,
  points: JamPoint[],
  speedKmh: number,
): Promise<number> {
  const observedAt = new Date().toISOString();
  const observations = points.flatMap(point =>
    Array.from({ length: VEHICLES_PER_ROAD }, () => ({
      ...point,
      speedKmh: speedKmh * (0.8 + 0.4 * Math.random()),
      observedAt,
    })),
  );
  let acceptedCount = 0;
  for (let start = 0; start < observations.length; start += BATCH_SIZE) {
    const response = await fetch(`${apiUrl}/traffic/observations`, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        authorization: `Bearer ${process.env.TRAFFIC_FEED_TOKEN ?? DEVELOPMENT_FEED_TOKEN}`,
      },
      body: JSON.stringify({
        observations: observations.slice(start, start + BATCH_SIZE),
      }),
    }).catch(() => {
      throw new Error(
        `No API answers at ${apiUrl}. Start it with "npm run dev".`,
      );
    });
    if (!response.ok) {
      throw new Error(
        `The API answered ${response.status}: ${await response.text()}`,
      );
    }
    acceptedCount += ((await response.json()) as { acceptedCount: number })
      .acceptedCount;
  }
  return acceptedCount;
}

async function simulateTraffic(): Promise<void> {
  const { values: options } = parseArgs({ options: OPTIONS });
  const radiusM = parsePositiveNumber('radius-m', options['radius-m']);
  const speedKmh = parsePositiveNumber('speed-kmh', options['speed-kmh']);
  const town = findExactPlace(getBuiltInPlaces(), options.town);
  if (!town) {
    throw new Error(
      `--town "${options.town}" does not name exactly one town of the gazetteer.`,
    );
  }
  const network = await readRoadNetwork(
    process.env.SERVER_GEODATA_DIRECTORY ?? path.resolve('server/geodata'),
  );
  const points = listJamPoints(network, town, radiusM);

  console.log(
    `Simulating ${speedKmh} km/h within ${radiusM} m of ${town.name}.`,
  );
  console.log(
    'Pull Home down to refresh. The jam expires 15 minutes after the last batch.',
  );
  while (true) {
    const acceptedCount = await postJam(options['api-url'], points, speedKmh);
    console.log(`The API accepted ${acceptedCount} observations.`);
    if (options.once) {
      return;
    }
    await sleep(POST_INTERVAL_MS);
  }
}

simulateTraffic().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
