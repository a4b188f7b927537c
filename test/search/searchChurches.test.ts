import type { ChurchInput } from '../../dev/fake-server/builders';
import { POSITIONS } from '../../dev/stand-ins/location';
import {
  searchChurches,
  sortChurchesByDistance,
  type SearchPage,
} from '../../src/search/searchChurches';
import { NO_FILTERS, type SearchFilters } from '../../src/search/searchFilters';
import { createTestCatalogue } from './createTestCatalogue';

const SATURDAY_EVENING = new Date('2027-06-05T18:00:00+03:00');

function search(
  churches: ChurchInput[],
  query: string,
  filters: Partial<SearchFilters> = {},
  limit = 10,
): SearchPage {
  const catalogue = createTestCatalogue(churches);
  return searchChurches({
    catalogue,
    orderedChurches: sortChurchesByDistance(catalogue, POSITIONS.jounieh),
    query,
    filters: { ...NO_FILTERS, ...filters },
    now: SATURDAY_EVENING,
    limit,
  });
}

function findIds(...args: Parameters<typeof search>): string[] {
  return search(...args).results.map(({ entry }) => entry.church.id);
}

describe('text search', () => {
  const churches: ChurchInput[] = [
    { id: '1', nameEn: 'Saint-Élie', town: 'Antelias', townAr: null },
    {
      id: '2',
      nameEn: null,
      nameAr: 'كنيسة القديس جاورجيوس',
      groupingId: 'mount-lebanon',
    },
    { id: '3', nameEn: 'Our Lady of Deliverance', groupingId: 'jesuits' },
    { id: '4', nameEn: 'Charbel Chapel', town: 'Saida', townAr: null },
    { id: '5', nameEn: 'Saint Maron', groupingId: 'unassigned' },
  ];

  it.each([
    ['words in any order', 'antelias st elie', '1'],
    ['an Arabic query for a French name', 'مار الياس', '1'],
    ['an English query for an Arabic name', 'St. George', '2'],
    ['an unlisted spelling of a saint', 'mar jerjes', '2'],
    ['the start of a saint in the other script', 'geor', '2'],
    ['a denomination', 'orthodox', '2'],
    ['a translated dedication', 'سيدة النجاة', '3'],
    ['a French dedication', 'Notre-Dame', '3'],
    ['the abbreviation of Notre-Dame', 'N.D. de la Délivrance', '3'],
    ['a colloquial spelling', 'mar lyes', '1'],
    ['a query in plain words', 'mass near Antelias', '1'],
    ['an Arabic query in plain words', 'قداس في صيدا', '4'],
    ['a grouping', 'jésuites', '3'],
    [
      '"saint" and "church" that the name lacks',
      'Church of Saint Sharbel',
      '4',
    ],
    ['a typo', 'Charbek', '4'],
    ['Saida without Saydeh', 'Saida', '4'],
    ['Maron without Maronite', 'Maron', '5'],
  ])('matches %s', (_description, query, expectedId) => {
    expect(findIds(churches, query)).toEqual([expectedId]);
  });

  it.each(['st rita', 'elie saida', 'Unassigned', 'supermarket'])(
    'finds nothing for "%s"',
    query => {
      expect(findIds(churches, query)).toEqual([]);
    },
  );

  it.each(['Zahle', 'Zahlé', 'زحلة'])(
    'finds three spellings of a town with %s',
    query => {
      const inZahle = ['Zahle', 'Zahlé', 'زحلة'].map((town, index) => ({
        id: `${index}`,
        town,
        townAr: null,
      }));

      expect(findIds([...inZahle, { id: 'other' }], query)).toEqual([
        '0',
        '1',
        '2',
      ]);
    },
  );

  it('lists the nearest church first', () => {
    expect(findIds([{ id: 'far', lat: 34.4 }, { id: 'near' }], '')).toEqual([
      'near',
      'far',
    ]);
  });
});

describe('filters', () => {
  const church: ChurchInput = {
    id: 'church',
    rules: [
      { weekdays: [7], startTime: '08:00' },
      { weekdays: [3], startTime: '18:00', serviceLanguage: 'english' },
      { weekdays: [1], startTime: '16:00', eventType: 'rosary' },
    ],
  };

  it.each<[Partial<SearchFilters>, string]>([
    [{}, '08:00'],
    [{ serviceLanguage: 'english' }, '18:00'],
    [{ eventTypes: ['rosary', 'vespers'] }, '16:00'],
    [{ date: '2027-06-09' }, '18:00'],
    [{ timeOfDay: 'afternoon' }, '16:00'],
  ])('shows the next service that meets %j', (filters, expectedTime) => {
    expect(search([church], '', filters).results[0].occurrence?.startTime).toBe(
      expectedTime,
    );
  });

  it.each<Partial<SearchFilters>>([
    { serviceLanguage: 'english', date: '2027-06-06' },
    { serviceLanguage: 'english', eventTypes: ['rosary'] },
    { eventTypes: ['rosary'], timeOfDay: 'morning' },
  ])('requires one service to meet all of %j', filters => {
    expect(findIds([church], '', filters)).toEqual([]);
  });

  it('shows the time that is valid on the day of the service', () => {
    const rules = [
      { startTime: '09:15', validUntil: '2027-05-31' },
      { startTime: '08:00', validFrom: '2027-06-01' },
    ];

    expect(
      search([{ id: 'church', rules }], '').results[0].occurrence?.startTime,
    ).toBe('08:00');
  });

  const exception = {
    id: 'exception',
    ruleId: 'church-rule-1',
    date: '2027-06-06',
    note: null,
    version: 1,
  };

  it('ignores a cancelled service', () => {
    const exceptions = [
      { ...exception, action: 'cancel' as const, newStartTime: null },
    ];

    expect(
      findIds([{ ...church, exceptions }], '', { date: '2027-06-06' }),
    ).toEqual([]);
  });

  it('finds a moved service at its new time of day', () => {
    const exceptions = [
      { ...exception, action: 'move' as const, newStartTime: '19:00' },
    ];

    expect(
      findIds([{ id: 'church', rules: [{}], exceptions }], '', {
        timeOfDay: 'evening',
      }),
    ).toEqual(['church']);
  });

  it('counts a midnight mass as evening', () => {
    expect(
      findIds([{ id: 'church', rules: [{ startTime: '00:00' }] }], '', {
        timeOfDay: 'evening',
      }),
    ).toEqual(['church']);
  });

  it.each([
    ['2027-06-05', ['church']],
    ['2027-06-06', []],
  ])('for Sunday 00:00, the evening of %s finds %j', (date, expectedIds) => {
    expect(
      findIds([{ id: 'church', rules: [{ startTime: '00:00' }] }], '', {
        date,
        timeOfDay: 'evening',
      }),
    ).toEqual(expectedIds);
  });

  it.each([{ denominationId: 'latin' }, { groupingId: 'jesuits' }])(
    'keeps only the churches of %j',
    filters => {
      expect(
        findIds([church, { id: 'jesuit', groupingId: 'jesuits' }], '', filters),
      ).toEqual(['jesuit']);
    },
  );

  it('counts the churches that only a service filter excludes', () => {
    expect(
      search([church, { id: 'no-times' }], '', { eventTypes: ['mass'] })
        .excludedCount,
    ).toBe(1);
  });
});

describe('paging', () => {
  const churches = ['a', 'b', 'c'].map(id => ({ id, rules: [{}] }));

  it('counts the results beyond the limit', () => {
    expect(search(churches, '', {}, 2)).toMatchObject({
      hasMore: true,
      totalCount: 3,
    });
  });

  it('reports no further page when the limit is met exactly', () => {
    expect(search(churches, '', { eventTypes: ['mass'] }, 3)).toMatchObject({
      hasMore: false,
      totalCount: 3,
    });
  });
});
