import { getDistanceM } from '@naqous/domain';
import fc from 'fast-check';
import { findNearestChurches } from '../../src/nearby/findNearestChurches';
import { buildCatalogue } from './buildCatalogue';

const positionArbitrary = fc.record({
  lat: fc.integer({ min: 3300, max: 3480 }).map(value => value / 100),
  lon: fc.integer({ min: 3500, max: 3670 }).map(value => value / 100),
});

test('agrees with sorting every church by haversine distance', () => {
  const property = fc.property(
    positionArbitrary,
    fc.array(positionArbitrary, { maxLength: 80, size: 'max' }),
    (origin, positions) => {
      const catalogue = buildCatalogue(
        positions.map((position, index) => ({ id: `${index}`, ...position })),
      );
      const expectedDistances = positions
        .map(position => getDistanceM(origin, position))
        .sort((a, b) => a - b)
        .slice(0, 10);
      expect(
        findNearestChurches(catalogue, origin).map(church =>
          getDistanceM(origin, church),
        ),
      ).toEqual(expectedDistances);
    },
  );
  fc.assert(property, { seed: 1 });
});

test('churches at one position are ordered by id', () => {
  const catalogue = buildCatalogue([{ id: 'b' }, { id: 'c' }, { id: 'a' }]);
  const nearest = findNearestChurches(catalogue, { lat: 34, lon: 35.7 });
  expect(nearest.map(({ id }) => id)).toEqual(['a', 'b', 'c']);
});
