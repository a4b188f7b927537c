import { join } from 'node:path';
import {
  areNamesEquivalent,
  decodeGazetteer,
  encodeGazetteer,
  findExactPlace,
  getBuiltInPlaces,
  getDistanceM,
  type Place,
  searchPlaces,
} from '@naqous/domain';
import { beforeAll, describe, expect, it } from 'vitest';
import { selectOsmFeatures } from '../../src/osm/select-osm-features.js';
import {
  containsPosition,
  selectDistrictBoundaries,
} from '../../src/places/district-boundaries.js';
import { readSettlements } from '../../src/places/settlements.js';

function getExtractPath(fileName: string): string {
  if (!process.env.GEODATA_DIRECTORY) {
    throw new Error(
      'GEODATA_DIRECTORY must name the directory of the extracts',
    );
  }
  return join(process.env.GEODATA_DIRECTORY, fileName);
}

const towns = getBuiltInPlaces().filter(({ kind }) => kind !== 'district');

describe('the built-in list against the Lebanon extract', () => {
  let extract: Awaited<ReturnType<typeof selectOsmFeatures>>;

  beforeAll(async () => {
    extract = await selectOsmFeatures(getExtractPath('lebanon.osm.pbf'), {
      node: tags => tags.place !== undefined,
      relation: tags => tags.boundary === 'administrative',
    });
  });

  function hasNamesakeWithin2Km(town: Place): boolean {
    const townNames = [town.name, town.nameAr, ...town.aliases];
    return extract.nodes
      .filter(node => getDistanceM(node, town) <= 2000)
      .flatMap(({ tags }) => [tags.name, tags['name:en'], tags.alt_name])
      .flatMap(value => value?.split(';') ?? [])
      .some(name =>
        townNames.some(townName => areNamesEquivalent(townName, name)),
      );
  }

  it('has each town within 2 km of the settlement of that name', () => {
    expect(towns.filter(town => !hasNamesakeWithin2Km(town))).toEqual([]);
  });

  it('has each town inside the boundary of its district', () => {
    const boundaries = selectDistrictBoundaries(extract.relations);
    const misplacedTowns = towns.filter(
      town =>
        boundaries.find(boundary => containsPosition(boundary, town))?.district
          .name !== town.district,
    );

    expect(misplacedTowns).toEqual([]);
  });
});

describe('the generated gazetteer', () => {
  let places: Place[];

  beforeAll(async () => {
    places = decodeGazetteer(
      encodeGazetteer(await readSettlements(getExtractPath('lebanon.osm.pbf'))),
    );
  });

  it('has about 4,000 places', () => {
    expect(places.length).toBeGreaterThan(3900);
  });

  it('chooses each main town at once, in both languages', () => {
    const ambiguousCities = towns
      .filter(({ kind }) => kind === 'city')
      .filter(city =>
        [city.name, city.nameAr].some(
          name => findExactPlace(places, name) !== city,
        ),
      );

    expect(ambiguousCities).toEqual([]);
  });

  it('ranks each built-in town first for its own name', () => {
    expect(
      towns.filter(
        town => searchPlaces(places, town.name)[0].name !== town.name,
      ),
    ).toEqual([]);
  });

  it('takes nothing from an extract of another country', async () => {
    expect(await readSettlements(getExtractPath('monaco.osm.pbf'))).toEqual([]);
  });
});
