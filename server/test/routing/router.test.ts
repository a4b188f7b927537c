import type { Coordinates } from '@naqous/domain';
import { describe, expect, it } from 'vitest';
import type { RoadSource } from '../../src/routing/import/read-road-source.js';
import { buildRoadNetwork } from '../../src/routing/road-network.js';
import type { Route } from '../../src/routing/search/router.js';
import type { TrafficConditions } from '../../src/traffic/compute-edge-costs.js';
import { createEdgeCosts, createRouters } from './support/create-routers.js';
import {
  createRestriction,
  createRoadSource,
  createWay,
  getPosition,
} from './support/road-sources.js';

function findRoute(
  source: RoadSource,
  origin: Coordinates,
  destination: Coordinates,
  conditions?: Partial<TrafficConditions>,
): Route | null {
  const network = buildRoadNetwork(source);
  return createRouters(
    network,
    createEdgeCosts(network, conditions),
  ).findRoutes(origin, [destination])[0];
}

/** Rounded to 100 m, which hides the grid's projection error. */
function findDistanceKm(
  ...parameters: Parameters<typeof findRoute>
): number | null {
  const route = findRoute(...parameters);
  return route && Math.round(route.distanceM / 100) / 10;
}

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

describe('turn restrictions', () => {
  // A crossroads at node 11, with arms of 1 km to the west, east and north.
  const [WEST, EAST, NORTH, SOUTH] = [1, 2, 3, 4];
  const ways = [
    createWay(WEST, [1, 11]),
    createWay(EAST, [11, 21]),
    createWay(NORTH, [11, 12]),
    createWay(SOUTH, [11, 10]),
  ];
  const onWestArm = getPosition(0.5, 1);
  const onEastArm = getPosition(1.5, 1);
  const onNorthArm = getPosition(1, 1.5);
  const restrict = (
    ...parameters: Parameters<typeof createRestriction>
  ): RoadSource =>
    createRoadSource(ways, {
      restrictions: [createRestriction(...parameters)],
    });
  const noLeftTurn = restrict({ restriction: 'no_left_turn' }, WEST, 11, NORTH);
  const onlyStraightOn = restrict(
    { restriction: 'only_straight_on' },
    WEST,
    11,
    EAST,
  );

  it('avoids a prohibited turn', () => {
    expect(findDistanceKm(noLeftTurn, onWestArm, onNorthArm)).toBe(3);
  });

  it('allows the same exit from another road', () => {
    expect(findDistanceKm(noLeftTurn, onEastArm, onNorthArm)).toBe(1);
  });

  it('allows a mandatory turn', () => {
    expect(findDistanceKm(onlyStraightOn, onWestArm, onEastArm)).toBe(1);
  });

  it('avoids every exit but the mandatory one', () => {
    expect(findDistanceKm(onlyStraightOn, onWestArm, onNorthArm)).toBe(3);
  });

  it.each([
    { restriction: 'no_left_turn', except: 'bicycle;motorcar' },
    { 'restriction:hgv': 'no_left_turn' },
  ])('ignores %j', tags => {
    expect(
      findDistanceKm(restrict(tags, WEST, 11, NORTH), onWestArm, onNorthArm),
    ).toBe(1);
  });

  it('ignores a mandatory turn into a way that the extract lacks', () => {
    const source = restrict({ restriction: 'only_right_turn' }, WEST, 11, 99);
    expect(findDistanceKm(source, onWestArm, onNorthArm)).toBe(1);
  });

  describe('with a via way', () => {
    const BEYOND_EAST = 5;
    const source = createRoadSource(
      [...ways, createWay(BEYOND_EAST, [21, 22]), createWay(6, [21, 31])],
      {
        restrictions: [
          createRestriction(
            { restriction: 'no_left_turn' },
            WEST,
            [EAST],
            BEYOND_EAST,
          ),
        ],
      },
    );
    const destination = getPosition(2, 1.5);

    it('avoids the whole sequence', () => {
      expect(findDistanceKm(source, onWestArm, destination)).toBe(4);
    });

    it('allows its last turn after another approach', () => {
      expect(findDistanceKm(source, onNorthArm, destination)).toBe(2);
    });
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
