import {
  containsArabic,
  createPlace,
  decodeGazetteer,
  DISTRICTS,
  encodeGazetteer,
  findNearestTown,
  getBuiltInPlaces,
  getDistanceM,
  isInLebanonBounds,
  type Place,
} from '../../src/index.ts';

const places = getBuiltInPlaces();
const towns = places.filter(({ kind }) => kind !== 'district');

function createVillage(lat: number, lon: number): Place {
  const names = { name: 'Hazerta', nameAr: 'حزرتا', aliases: ['Hazzerta'] };
  return createPlace({ kind: 'village', ...names, lat, lon }, DISTRICTS[16]);
}

describe('the built-in list', () => {
  it('has the 26 districts', () => {
    expect(places.filter(({ kind }) => kind === 'district')).toHaveLength(26);
  });

  it('has at least 200 towns', () => {
    expect(towns.length).toBeGreaterThanOrEqual(200);
  });

  it('has a town in every district', () => {
    expect(new Set(towns.map(({ district }) => district)).size).toBe(26);
  });

  it.each([
    'Antelias',
    'Baalbek',
    'Deir El Ahmar',
    'Zahle',
    'Saida',
    'Ehden',
    'Zgharta',
    'Jounieh',
    'Sarba',
    'Bsharri',
    'Tyre',
    'Beirut',
  ])('has the diocesan seat %s', seat => {
    expect(towns.map(({ name }) => name)).toContain(seat);
  });

  it('names every place in both scripts', () => {
    expect(
      places.filter(
        ({ name, nameAr }) => containsArabic(name) || !containsArabic(nameAr),
      ),
    ).toEqual([]);
  });

  it('has no place outside Lebanon', () => {
    expect(places.filter(place => !isInLebanonBounds(place))).toEqual([]);
  });
});

describe('the gazetteer file', () => {
  it('decodes to the built-in places and the encoded settlements', () => {
    const village = createVillage(33.8512, 35.8701);

    expect(decodeGazetteer(encodeGazetteer([village]))).toEqual([
      ...places,
      village,
    ]);
  });
});

describe('findNearestTown', () => {
  const zahle = { lat: 33.849, lon: 35.903 };

  it('returns the town, not its district', () => {
    expect(findNearestTown(places, zahle)).toMatchObject({
      kind: 'city',
      name: 'Zahle',
    });
  });

  it('agrees with a full scan across the country', () => {
    for (const { lat, lon } of towns) {
      const position = { lat: lat + 0.021, lon: lon - 0.017 };
      const distances = towns.map(town => getDistanceM(position, town));
      const nearestTown = findNearestTown(places, position);

      expect(nearestTown && getDistanceM(position, nearestTown)).toBeCloseTo(
        Math.min(...distances),
        -1,
      );
    }
  });

  it('prefers a built-in town to a slightly closer village', () => {
    const village = createVillage(33.8545, 35.903);

    expect(
      findNearestTown([...places, village], { lat: 33.852, lon: 35.903 })?.name,
    ).toBe('Zahle');
  });

  it('returns the village that the position lies in', () => {
    const village = createVillage(33.8545, 35.903);

    expect(
      findNearestTown([...places, village], { lat: 33.854, lon: 35.903 }),
    ).toBe(village);
  });

  it('returns null far from every town', () => {
    expect(findNearestTown(places, { lat: 48.85, lon: 2.35 })).toBeNull();
  });
});
