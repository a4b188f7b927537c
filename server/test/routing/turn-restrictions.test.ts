import { describe, expect, it } from 'vitest';
import type { RoadSource } from '../../src/routing/import/read-road-source.js';
import { findDistanceKm } from './support/find-route.js';
import {
  createRestriction,
  createRoadSource,
  createWay,
  getPosition,
} from './support/road-sources.js';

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

  it('obeys a relation whose type names cars', () => {
    const tags = { type: 'restriction:motorcar', restriction: 'no_left_turn' };
    expect(
      findDistanceKm(restrict(tags, WEST, 11, NORTH), onWestArm, onNorthArm),
    ).toBe(3);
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
    { type: 'restriction:hgv', restriction: 'no_left_turn' },
    { restriction: 'no_left_turn_on_red' },
    { restriction: 'give_way' },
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
