import { describe, expect, it } from 'vitest';
import { buildRoadNetwork } from '../../src/routing/road-network.js';
import type { TrafficConditions } from '../../src/traffic/compute-edge-costs.js';
import { findDistanceKm, findRoute } from './support/find-route.js';
import {
  createRoadSource,
  createWay,
  getPosition,
} from './support/road-sources.js';

describe('snapping', () => {
  const straightRoad = createRoadSource([createWay(1, [0, 40])]);
  const oneWayLoop = createRoadSource([
    createWay(1, [0, 10], { oneway: 'yes' }),
    createWay(2, [10, 11, 1, 0], { oneway: 'yes' }),
  ]);

  it('drives directly between two points of one segment', () => {
    expect(
      findDistanceKm(straightRoad, getPosition(3, 0), getPosition(0.5, 0)),
    ).toBe(2.5);
  });

  it('drives around the block to a point behind on a one-way segment', () => {
    expect(
      findDistanceKm(oneWayLoop, getPosition(0.7, 0), getPosition(0.2, 0)),
    ).toBe(3.5);
  });

  // Both roads are equally near a position outside their common corner.
  describe.each([
    ['lower', 1],
    ['higher', 3],
  ])('at a corner of a one-way road with the %s way id', (_order, wayId) => {
    const twoWayRoad = createWay(2, [10, 11, 1, 0]);
    const outsideCorner = getPosition(-0.3, -0.4);
    const onTwoWayRoad = getPosition(0, 0.5);

    it('may leave by the other road', () => {
      const source = createRoadSource([
        createWay(wayId, [0, 10], { oneway: 'yes' }),
        twoWayRoad,
      ]);
      expect(findDistanceKm(source, outsideCorner, onTwoWayRoad)).toBe(1);
    });

    it('may arrive by the other road', () => {
      const source = createRoadSource([
        createWay(wayId, [10, 0], { oneway: 'yes' }),
        twoWayRoad,
      ]);
      expect(findDistanceKm(source, onTwoWayRoad, outsideCorner)).toBe(1);
    });
  });

  it('counts the distance to the road at both ends', () => {
    expect(
      findDistanceKm(straightRoad, getPosition(1, 0.2), getPosition(2, -0.3)),
    ).toBe(1.5);
  });

  it('gives null for a destination more than 3 km from a road', () => {
    expect(
      findRoute(straightRoad, getPosition(1, 0), getPosition(2, 3.1)),
    ).toBeNull();
  });

  it('gives null for an origin more than 3 km from a road', () => {
    expect(
      findRoute(straightRoad, getPosition(2, 3.1), getPosition(1, 0)),
    ).toBeNull();
  });

  it('prefers the nearest road to one whose bounding box holds the position', () => {
    const source = createRoadSource([
      createWay(1, [0, 44]),
      createWay(2, [44, 40]),
    ]);
    expect(findDistanceKm(source, getPosition(3.9, 1), getPosition(4, 2))).toBe(
      1.1,
    );
  });

  it('ignores a nearer road that cannot be left', () => {
    const source = createRoadSource([
      createWay(1, [0, 10, 20]),
      createWay(2, [10, 11], { oneway: 'yes' }),
    ]);
    expect(findDistanceKm(source, getPosition(1, 0.9), getPosition(0, 0))).toBe(
      1.9,
    );
  });
});

describe('car profile', () => {
  const detour = createWay(2, [10, 11, 31, 30]);
  const origin = getPosition(0.5, 0);
  const destination = getPosition(3.5, 0);

  it('takes a detour around a barrier', () => {
    const source = createRoadSource(
      [createWay(1, [0, 10, 20, 30, 40]), detour],
      { barrierNodeIds: [20] },
    );
    expect(findDistanceKm(source, origin, destination)).toBe(5);
  });

  it('takes a longer road when a speed limit makes it faster', () => {
    const ways = [
      createWay(1, [0, 10]),
      detour,
      createWay(3, [10, 30], { maxspeed: '5' }),
      createWay(4, [30, 40]),
    ];
    expect(findDistanceKm(createRoadSource(ways), origin, destination)).toBe(5);
  });

  it('refuses a source without drivable roads', () => {
    const source = createRoadSource([
      createWay(1, [0, 10], { highway: 'footway' }),
    ]);
    expect(() => buildRoadNetwork(source)).toThrow(
      'no connected, drivable roads',
    );
  });
});

describe('live speeds', () => {
  const source = createRoadSource([
    createWay(1, [0, 10]),
    createWay(2, [10, 40]),
  ]);
  const jamOnWay = (
    wayId: number,
    speedKmh = 6,
  ): Partial<TrafficConditions> => ({
    liveSpeeds: [{ wayId, isForward: true, speedKmh }],
  });

  it('labels a route live when they cover most of it', () => {
    expect(
      findRoute(source, getPosition(0, 0), getPosition(4, 0), jamOnWay(2))
        ?.trafficSource,
    ).toBe('live');
  });

  it('labels a route typical when they cover less than half', () => {
    expect(
      findRoute(source, getPosition(0, 0), getPosition(4, 0), jamOnWay(1))
        ?.trafficSource,
    ).toBe('typical');
  });

  it('leaves the opposite direction alone', () => {
    const ends = [getPosition(4, 0), getPosition(0, 0)] as const;
    expect(findRoute(source, ...ends, jamOnWay(2))).toEqual(
      findRoute(source, ...ends),
    );
  });

  it('drives through standing traffic at 3 km/h', () => {
    const route = findRoute(
      source,
      getPosition(2, 0),
      getPosition(3, 0),
      jamOnWay(2, 0),
    );
    expect(route?.durationS).toBe(1200);
  });
});
