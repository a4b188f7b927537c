import { buildChurch, type ChurchInput } from '../../dev/fake-server/builders';
import { indexById } from '../../src/catalogue/catalogue';
import { sortChurchesByName } from '../../src/catalogue/sortChurchesByName';

test.each<[string, Partial<ChurchInput>, Partial<ChurchInput>]>([
  ['a name, whatever its accents', { nameEn: 'Élie' }, { nameEn: 'George' }],
  ['the town of a namesake', { town: 'Batroun' }, { town: 'Zahle' }],
  ['the script', { nameEn: 'Zakhia' }, { nameEn: null, nameAr: 'مار الياس' }],
])('orders by %s', (_, firstFields, secondFields) => {
  const churches = indexById([
    buildChurch({ id: 'second', nameEn: 'Rita', ...secondFields }),
    buildChurch({ id: 'first', nameEn: 'Rita', ...firstFields }),
  ]);
  expect(sortChurchesByName({ churches }, 'en').map(({ id }) => id)).toEqual([
    'first',
    'second',
  ]);
});

test('keeps churches that share a name and a town', () => {
  const churches = indexById(
    ['first', 'second'].map(id => buildChurch({ id, nameEn: 'Rita' })),
  );
  expect(sortChurchesByName({ churches }, 'en')).toHaveLength(2);
});
