import { getBuiltInPlaces } from '@naqous/domain';
import { createSampleNetwork } from '../createSampleNetwork';

const { ways } = createSampleNetwork();

describe('the sample network', () => {
  it('has a road through every place of the gazetteer', () => {
    const positions = new Set(
      ways.flatMap(way => way.points.map(({ lat, lon }) => `${lat},${lon}`)),
    );

    const placesOffRoad = getBuiltInPlaces().filter(
      ({ lat, lon }) => !positions.has(`${lat},${lon}`),
    );

    expect(placesOffRoad).toEqual([]);
  });

  it('is connected', () => {
    const reachedWays = new Set([ways[0]]);
    for (const { points } of reachedWays) {
      const ends = [points[0], points[points.length - 1]];
      ways
        .filter(way => ends.some(end => way.points.includes(end)))
        .forEach(way => reachedWays.add(way));
    }

    expect(reachedWays.size).toBe(ways.length);
  });
});
