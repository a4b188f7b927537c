import { describe, expect, it } from 'vitest';
import {
  type ComparableChurch,
  DuplicateMatcher,
} from '../../src/seed/duplicate-matcher.js';

const METRES_PER_DEGREE = 111_195;

function createChurch(
  offsetM: number,
  values: Partial<ComparableChurch> = {},
): ComparableChurch {
  return {
    sourceKey: null,
    nameEn: 'Saint Elias Church',
    nameAr: null,
    denominationCode: null,
    positionAccuracy: 'exact',
    town: 'Zahle',
    lat: 33.85 + offsetM / METRES_PER_DEGREE,
    lon: 35.9,
    ...values,
  };
}

describe('a known church with an exact position', () => {
  it.each([
    [
      'a name in the other script 40 m away',
      createChurch(40, { nameEn: null, nameAr: 'كنيسة مار الياس' }),
      true,
    ],
    [
      'any name at the same position',
      createChurch(0, { nameEn: 'Saint Rita' }),
      true,
    ],
    [
      'another name 40 m away',
      createChurch(40, { nameEn: 'Saint Rita' }),
      false,
    ],
    ['the same name 200 m away', createChurch(200), false],
    [
      'a monastery of the same name 200 m away',
      createChurch(200, { nameEn: 'Monastery of Saint Elias' }),
      true,
    ],
    [
      'the same name 40 m away in another denomination',
      createChurch(40, { denominationCode: 'melkite' }),
      false,
    ],
  ])('against %s', (_, church, expected) => {
    const matcher = new DuplicateMatcher([
      createChurch(0, { denominationCode: 'maronite' }),
    ]);

    expect(matcher.matchChurch(church)).toBe(expected);
  });
});

describe('a known church with an approximate position', () => {
  const knownChurch = createChurch(0, { positionAccuracy: 'approximate' });

  it.each([
    [
      'the same name and town in another spelling',
      createChurch(2000, { town: 'Zahlé' }),
      true,
    ],
    [
      'the same name in a quarter near the centre',
      createChurch(500, { town: 'Midan' }),
      true,
    ],
    [
      'the same name in the next town',
      createChurch(2000, { town: 'Ksara' }),
      false,
    ],
    [
      'the same name in a distant town of the same name',
      createChurch(30_000),
      false,
    ],
    [
      "another name at the town's position",
      createChurch(0, { nameEn: 'Saint Rita' }),
      false,
    ],
  ])('against %s', (_, church, expected) => {
    expect(new DuplicateMatcher([knownChurch]).matchChurch(church)).toBe(
      expected,
    );
  });

  it('matches only one of two churches of that name in the town', () => {
    const matcher = new DuplicateMatcher([knownChurch]);

    const results = [createChurch(500), createChurch(1500)].map(church =>
      matcher.matchChurch(church),
    );

    expect(results).toEqual([true, false]);
  });
});
