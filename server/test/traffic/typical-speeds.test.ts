import { describe, expect, it } from 'vitest';
import { buildRoadGraph } from '../../src/routing/import/build-road-graph.js';
import { fitSpeedCorrections } from '../../src/traffic/typical/fit-speed-corrections.js';
import { fitSpeedTable } from '../../src/traffic/typical/fit-speed-table.js';
import type { RoadReading } from '../../src/traffic/typical/speed-readings.js';
import { getTypicalSpeedKmh } from '../../src/traffic/typical/speed-table.js';
import {
  getTimeSlot,
  type Period,
} from '../../src/traffic/typical/time-slot.js';
import speedTable from '../../src/traffic/typical/typical-speeds.json' with { type: 'json' };
import {
  createRoadSource,
  createWay,
} from '../routing/support/road-sources.js';

const { roads } = buildRoadGraph(
  createRoadSource([
    createWay(1, [0, 10], { highway: 'motorway', oneway: 'no' }),
  ]),
).graph;

function createReadings(
  count: number,
  hour: number,
  speedKmh: number,
): RoadReading[] {
  const timeSlot = { dayType: 'weekday', hour } as const;
  return Array(count).fill({
    road: 0,
    wayId: 1,
    date: '2027-01-11',
    timeSlot,
    speedKmh,
  });
}

describe('getTimeSlot', () => {
  it.each([
    ['2027-01-11T15:00:00Z', 'weekday', 17],
    ['2027-07-12T15:00:00Z', 'weekday', 18],
    ['2027-01-15T22:30:00Z', 'saturday', 0],
    ['2027-01-17T08:00:00Z', 'sunday', 10],
  ])("reads %s on Beirut's clock", (instant, dayType, hour) => {
    expect(getTimeSlot(new Date(instant))).toEqual({ dayType, hour });
  });
});

describe('the built-in table', () => {
  it('has a row for every zone, road class and day type', () => {
    expect(Object.keys(speedTable.speedsKmh)).toEqual(
      Object.keys(fitSpeedTable(roads, [])),
    );
  });

  it('slows the coastal highway in the rush hour', () => {
    const [nightKmh, rushHourKmh] = [3, 17].map(hour =>
      getTypicalSpeedKmh(speedTable.speedsKmh, roads, 0, {
        dayType: 'weekday',
        hour,
      }),
    );

    expect(nightKmh / rushHourKmh).toBeGreaterThanOrEqual(1.5);
  });
});

describe('fitSpeedTable', () => {
  it('recovers the hourly speeds of plentiful readings', () => {
    const table = fitSpeedTable(roads, [
      ...createReadings(1000, 3, 80),
      ...createReadings(1000, 17, 30),
    ]);

    const speedsKmh = [3, 17].map(hour =>
      getTypicalSpeedKmh(table, roads, 0, { dayType: 'weekday', hour }),
    );
    expect(speedsKmh).toEqual([80, 30]);
  });
});

describe('fitSpeedCorrections', () => {
  const constantTable = fitSpeedTable(roads, createReadings(1000, 17, 40));

  function fitFactor(
    readings: RoadReading[],
    period: Period,
  ): number | undefined {
    return fitSpeedCorrections(constantTable, roads, readings).find(
      item => item.period === period,
    )?.factor;
  }

  it('follows plentiful readings', () => {
    expect(
      fitFactor(createReadings(200, 17, 20), 'weekday_afternoon'),
    ).toBeCloseTo(0.5);
  });

  it('stays near the table for a single reading', () => {
    expect(
      fitFactor(createReadings(1, 17, 20), 'weekday_afternoon'),
    ).toBeGreaterThan(0.8);
  });

  it('separates the periods of one road', () => {
    const readings = [
      ...createReadings(500, 17, 20),
      ...createReadings(500, 3, 60),
    ];

    expect(fitFactor(readings, 'night')).toBeCloseTo(1.5, 1);
  });

  it('keeps a road usable when all its readings are 0 km/h', () => {
    expect(fitFactor(createReadings(200, 17, 0), 'weekday_afternoon')).toBe(
      0.25,
    );
  });
});
