import {
  decodeGazetteer,
  findExactPlace,
  getBuiltInPlaces,
  searchPlaces,
} from '../../src/index.ts';

const places = getBuiltInPlaces();

function findNames(query: string): string[] {
  return searchPlaces(places, query).map(({ name }) => name);
}

/** Spellings that appear in no table, so only the general rules can match them. */
const UNLISTED_SPELLINGS = {
  Achrafieh: 'Ashrafiya|Achrafiyé|اشرفيه',
  Ajaltoun: '3ajaltoun|Ajaltun',
  'Ain El Remmaneh': 'ain el rummaneh|3ein el remmene',
  Baabdat: 'Ba3abdat|Babdat',
  Baskinta: 'Biskinta|Baskenta',
  Batroun: 'Al Batrun|Batroon',
  'Beit Mery': 'Bayt Miri|Beitmeri',
  Bhamdoun: 'B7amdoun|Bihamdun',
  Bkerke: 'Bkirki|Bkerké',
  Chekka: 'Shikka|Shekka',
  Choueifat: 'Shwayfat|Chweifet',
  Chtaura: 'Shtoura|Chtoura',
  Dekwaneh: 'Dekouané|Dikwene',
  'Dhour El Choueir': 'Dhour Shweir|dhour chweir',
  Ehden: 'Ihdin|2ehden',
  'Furn El Chebbak': 'Forn el Shebbek|furn ash shubbak',
  Gemmayzeh: 'Jemmayze|Jummayzah',
  Ghazir: '8azir|Ghazeer',
  Harissa: '7arisa|Harisa',
  Hazmieh: 'Hazmiyé|7azmiye',
  Jeita: 'J3ita|Jiita',
  Jezzine: 'Jizzin|Jezzeen',
  Khenchara: '5enchara|Khinshara',
  Kleiat: 'Qlaiaat|2lei3at',
  Maghdouche: 'Maghdushah|Maghdousheh',
  Marjayoun: 'Marjeyoun|Marj Uyun',
  'Qornet Chehwan': 'Cornet Chahwan|Qurnat Shahwan',
  Qoubaiyat: 'Kobayat|Qubayyat',
  Rmeish: 'Rmeich|Rumaysh',
  'Sin El Fil': 'Sinn al Fil|sen el fil',
  Tannourine: 'Tannurin|Tanourin',
  Zgharta: 'Zghorta|Zagharta',
  'Zouk Mosbeh': 'Zouq Mousbeh|zou2 mosbe7',
};

describe('searchPlaces', () => {
  it.each(
    Object.entries(UNLISTED_SPELLINGS).flatMap(([name, spellings]) =>
      spellings.split('|').map(spelling => [name, spelling]),
    ),
  )('ranks %s first for "%s"', (name, spelling) => {
    expect(findNames(spelling)[0]).toBe(name);
  });

  it.each(['Jbeil', 'Byblos', 'جبيل'])(
    'ranks Jbeil above Bint Jbeil for %s',
    query => {
      const names = findNames(query);

      expect(names.indexOf('Bint Jbeil')).toBeGreaterThan(
        names.lastIndexOf('Jbeil'),
      );
    },
  );

  it('ranks a town above its district', () => {
    expect(searchPlaces(places, 'Zahle').map(({ kind }) => kind)).toEqual([
      'city',
      'district',
    ]);
  });

  it('completes a prefix, main towns first', () => {
    expect(findNames('jou').slice(0, 2)).toEqual(['Jounieh', 'Joun']);
  });

  it('ignores word order', () => {
    expect(findNames('Hammoud Bourj')).toEqual(['Bourj Hammoud']);
  });

  it('finds a name typed without its space', () => {
    expect(findNames('aindara')).toEqual(['Ain Dara']);
  });

  it.each([
    ['Jaleldib', 'Jal El Dib'],
    ['sinelfil', 'Sin El Fil'],
  ])('finds %s, typed with its article attached', (query, expectedName) => {
    expect(findNames(query)).toEqual([expectedName]);
  });

  it('finds the town in an address', () => {
    expect(findNames('Main Street, Sarba')).toEqual(['Sarba']);
  });

  it('finds a town followed by its district', () => {
    expect(findNames('Blat Jbeil')).toEqual(['Blat']);
  });

  it('finds a district after its title', () => {
    expect(findNames('قضاء كسروان')).toEqual(['Keserwan']);
  });

  it('corrects a typo', () => {
    expect(findNames('Antrlias')).toEqual(['Antelias']);
  });

  it('tries no typo when a name matches', () => {
    expect(findNames('Ghazir')).toEqual(['Ghazir']);
  });

  it.each([
    '',
    '?!',
    'Paris',
    'London',
    'Damascus',
    'Toronto',
    'pharmacy',
    'القاهرة',
    '12345',
    'constructor',
  ])('finds nothing for %j', query => {
    expect(findNames(query)).toEqual([]);
  });
});

describe('findExactPlace', () => {
  const placesWithNamesakes = decodeGazetteer({
    settlements: ['25|33.48|35.46|Sarba|صربا', '17|34.1|36.1|Saida|صيدا'],
  });

  it('chooses a town before its district', () => {
    expect(findExactPlace(places, 'Baabda')?.kind).toBe('city');
  });

  it('chooses a district that no town is named after', () => {
    expect(findExactPlace(places, 'Kesrouan')?.name).toBe('Keserwan');
  });

  it('chooses a main town before a village of that name', () => {
    expect(findExactPlace(placesWithNamesakes, 'Saida')?.kind).toBe('city');
  });

  it('does not choose a village that sounds like the start of a town', () => {
    const placesWithVillage = decodeGazetteer({
      settlements: ['17|34.5|36.1|Ez Zouq|الزوق'],
    });

    expect(findExactPlace(placesWithVillage, 'Zouk')).toBeNull();
  });

  it('chooses neither of two towns with one name', () => {
    expect(findExactPlace(placesWithNamesakes, 'Sarba')).toBeNull();
  });

  it.each(['Antel', 'Antrlias', 'Hammoud'])(
    'chooses nothing for the inexact %s',
    query => {
      expect(findExactPlace(places, query)).toBeNull();
    },
  );
});
