import { describe, expect, it } from 'vitest';
import {
  getCarRoad,
  isCarBarrier,
} from '../../src/routing/import/car-profile.js';

describe('getCarRoad', () => {
  it.each([
    { highway: 'footway' },
    { highway: 'construction' },
    { highway: 'primary', access: 'private' },
    { highway: 'primary', access: 'yes', motorcar: 'no' },
    { highway: 'primary', motor_vehicle: 'agricultural;forestry' },
    { highway: 'primary', oneway: 'reversible' },
    { highway: 'service', area: 'yes' },
  ])('closes %j', tags => {
    expect(getCarRoad(tags)).toBeNull();
  });

  it.each([{ access: 'destination' }, { access: 'no', motor_vehicle: 'yes' }])(
    'opens a road with %j',
    tags => {
      expect(getCarRoad({ highway: 'residential', ...tags })).not.toBeNull();
    },
  );

  it.each([
    [{}, true, true],
    [{ oneway: 'yes' }, true, false],
    [{ oneway: '-1' }, false, true],
    [{ oneway: 'no', 'oneway:motor_vehicle': 'yes' }, true, false],
    [{ junction: 'roundabout' }, true, false],
    [{ highway: 'motorway' }, true, false],
    [{ highway: 'motorway', oneway: 'no' }, true, true],
  ])('reads the directions of %j', (tags, allowsForward, allowsBackward) => {
    expect(getCarRoad({ highway: 'primary', ...tags })).toMatchObject({
      allowsForward,
      allowsBackward,
    });
  });

  it.each([
    ['50', 50],
    ['25 mph', 40.2336],
    ['none', Infinity],
    ['0', Infinity],
  ])('reads maxspeed=%s', (maxspeed, expectedKmh) => {
    expect(
      getCarRoad({ highway: 'primary', maxspeed })?.maxSpeedKmh,
    ).toBeCloseTo(expectedKmh);
  });
});

describe('isCarBarrier', () => {
  it.each([
    [{ barrier: 'bollard' }, true],
    [{ barrier: 'bollard', motorcar: 'yes' }, false],
    [{ barrier: 'gate' }, false],
    [{ barrier: 'gate', access: 'private' }, true],
    [{ barrier: 'gate', locked: 'yes' }, true],
    [{ barrier: 'checkpoint' }, false],
    [{ highway: 'traffic_signals' }, false],
  ])('%j is %s', (tags, expected) => {
    expect(isCarBarrier(tags)).toBe(expected);
  });
});
