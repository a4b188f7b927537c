import { describe, expect, it } from 'vitest';
import { SpeedReadingsService } from '../../src/traffic/speed-readings.service.js';
import { speedCorrections } from '../../src/traffic/traffic.schema.js';
import type { SpeedReading } from '../../src/traffic/typical/speed-readings.js';
import {
  expectRoute,
  ONE_WAY_ID,
  setUpTrafficServer,
  TWO_WAY_ID,
} from './support/set-up-traffic-server.js';

const { server } = setUpTrafficServer();

function createReading(wayId: number, speedKmh = 18): SpeedReading {
  return {
    wayId,
    speedKmh,
    date: '2027-01-04',
    timeSlot: { dayType: 'weekday', hour: 12 },
  };
}

function importReadings(readings: SpeedReading[]) {
  return server.app.get(SpeedReadingsService).importReadings(readings);
}

function listCorrectedWayIds() {
  return server.db
    .selectDistinct({ wayId: speedCorrections.wayId })
    .from(speedCorrections);
}

describe('importing speed readings', () => {
  it('changes the typical duration on a running server', async () => {
    await importReadings(Array(1000).fill(createReading(TWO_WAY_ID, 18)));

    await expectRoute(server, { durationS: 400, trafficSource: 'typical' });
  });

  it('skips unknown ways and implausible speeds', async () => {
    const summary = await importReadings([
      createReading(TWO_WAY_ID),
      createReading(99),
      createReading(TWO_WAY_ID, 900),
    ]);

    expect(summary).toEqual({ usedCount: 1, skippedCount: 2, roadCount: 1 });
  });

  it('replaces the previous import', async () => {
    await importReadings([createReading(TWO_WAY_ID)]);
    await importReadings([createReading(ONE_WAY_ID)]);

    expect(await listCorrectedWayIds()).toEqual([{ wayId: ONE_WAY_ID }]);
  });

  it('keeps the previous import when no reading is usable', async () => {
    await importReadings([createReading(TWO_WAY_ID)]);

    await expect(importReadings([createReading(99)])).rejects.toThrow(
      'None of the 1 readings',
    );

    expect(await listCorrectedWayIds()).toEqual([{ wayId: TWO_WAY_ID }]);
  });
});
