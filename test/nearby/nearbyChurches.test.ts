import type { ChurchInput } from '../../dev/fake-server/builders';
import { getBeirutTime } from '../../src/schedule/beirutTime';
import { findNextMass } from '../../src/nearby/findNextMass';
import {
  listNearbyPrayers,
  rankChurches,
} from '../../src/nearby/nearbyChurches';
import { buildCatalogue } from './buildCatalogue';

const SUNDAY_0945 = new Date('2027-06-13T09:45:00+03:00');
const ORIGIN = { lat: 34, lon: 35.7 };

/** A church `km` north of the origin; it has a route if it has `driveMin`. */
type TestChurch = ChurchInput & { km: number; driveMin?: number };

function rankTestChurches(inputs: TestChurch[]) {
  const catalogue = buildCatalogue(
    inputs.map(input => ({ ...input, lat: 34 + input.km / 111, lon: 35.7 })),
  );
  const routes = inputs.map(({ id, km, driveMin }) => ({
    churchId: id,
    origin: ORIGIN,
    destination: ORIGIN,
    fetchedAt: 0,
    route: driveMin
      ? {
          distanceM: km * 1_000,
          durationS: driveMin * 60,
          trafficSource: 'typical' as const,
        }
      : null,
  }));
  return rankChurches(
    catalogue,
    [...catalogue.churches.values()],
    ORIGIN,
    new Map(routes.map(route => [route.churchId, route])),
  );
}

test('routed churches come first by duration, then the rest by straight line', () => {
  const ranked = rankTestChurches([
    { id: 'unrouted-far', km: 2 },
    { id: 'slow', km: 3, driveMin: 20 },
    { id: 'unrouted-near', km: 1 },
    { id: 'fast', km: 4, driveMin: 5 },
  ]);
  expect(ranked.map(({ entry }) => entry.church.id)).toEqual([
    'fast',
    'slow',
    'unrouted-near',
    'unrouted-far',
  ]);
});

test('prayers with the same start are ordered by distance, not duration', () => {
  const ranked = rankTestChurches([
    { id: 'far', km: 4, driveMin: 5, rules: [{}] },
    { id: 'near', km: 1, driveMin: 9, rules: [{}] },
  ]);
  const [first] = listNearbyPrayers(ranked, SUNDAY_0945, []);
  expect(first.entry.church.id).toBe('near');
});

describe('findNextMass', () => {
  function findMass(...inputs: TestChurch[]) {
    return findNextMass(rankTestChurches(inputs), SUNDAY_0945);
  }

  test('skips a mass that starts before the drive would end', () => {
    const mass = findMass(
      { id: 'late', km: 9, driveMin: 16, rules: [{ startTime: '10:00' }] },
      { id: 'reachable', km: 1, driveMin: 3, rules: [{ startTime: '11:00' }] },
    );
    expect(mass?.entry.church.id).toBe('reachable');
  });

  test('skips a mass that is plainly too far in a straight line', () => {
    const mass = findMass({ id: 'a', km: 30, rules: [{ startTime: '10:00' }] });
    expect(mass?.occurrence.date).toBe('2027-06-20');
  });

  test('ignores other prayers', () => {
    const rules = [{ eventType: 'rosary' as const }];
    expect(findMass({ id: 'a', km: 1, rules })).toBeNull();
  });

  test('leaves time for the drive and five minutes more', () => {
    const rules = [{ startTime: '10:30' }];
    const leaveBy = findMass({ id: 'a', km: 2, driveMin: 6, rules })?.leaveBy;
    expect(leaveBy && getBeirutTime(leaveBy)).toBe('10:19');
  });

  test.each<[string, Partial<TestChurch>]>([
    ['without a route', { driveMin: undefined }],
    ['for an approximate position', { positionAccuracy: 'approximate' }],
    ['over two hours ahead', { rules: [{ startTime: '11:46' }] }],
  ])('gives no time to leave %s', (_, changes) => {
    const church = { id: 'a', km: 2, driveMin: 6, rules: [{}], ...changes };
    expect(findMass(church)?.leaveBy).toBeNull();
  });
});
