import {
  areChurchNamesSimilar,
  areNamesEquivalent,
  containsArabic,
  type ChurchNames,
} from '../../src/index.ts';

function toNames(name: string): ChurchNames {
  return containsArabic(name)
    ? { nameEn: null, nameAr: name }
    : { nameEn: name, nameAr: null };
}

describe('areNamesEquivalent', () => {
  it.each([
    ['Zahle', 'Zahlé Zahleh زحلة زحله za7le'],
    ['Jounieh', 'Jounié Juniyah جونيه جونية'],
    ['Saida', 'Saïda Sidon صيدا'],
    ['Tyre', 'Tyr Sour صور'],
    ['Jbeil', 'Jbail Byblos جبيل'],
    ['Saint', 'St St. Ste Sainte Mar مار القديس القديسة'],
    ['Our Lady', 'Notre-Dame Saydet سيدة السيّدة'],
    ['Charbel', 'Sharbel شربل'],
    ['George', 'Georges Gerges Jirjis جرجس جاورجيوس'],
    ['Elias', 'Elie الياس إيليا'],
    ['Anthony', 'Antoine Antonios أنطونيوس'],
    ['Mikhael', 'mi5a2il'],
    ['Aqoura', '3a2oura'],
  ])('accepts each spelling of %s', (name, spellings) => {
    expect(
      spellings
        .split(' ')
        .filter(spelling => !areNamesEquivalent(name, spelling)),
    ).toEqual([]);
  });

  it.each([
    ['Saida', 'سيدة'],
    ['Adma', 'Douma'],
    ['Joun', 'Jounieh'],
    ['Sour', 'Sir'],
    ['Saifi', 'Sioufi'],
    ['Maroun', 'Marina'],
    ['Halba', 'Halat'],
    ['Ghazir', 'غدير'],
    ['Kfour', 'Kfar'],
    ['Jbeil', 'Bint Jbeil'],
  ])('tells %s from %s', (first, second) => {
    expect(areNamesEquivalent(first, second)).toBe(false);
  });
});

describe('areChurchNamesSimilar', () => {
  it.each([
    ['Saint Elias Church', 'Mar Elias'],
    ['Mar Elias', 'كنيسة القديس إلياس'],
    ['Église Saint-Georges', 'Saint George Maronite Cathedral'],
    ['Our Lady of Deliverance', 'سيدة النجاة'],
    ['Saints Peter and Paul', 'مار بطرس وبولس'],
    ['Saint Nicholas', 'Saint Nicholsa'],
    ['Church', 'كنيسة'],
  ])('matches %s with %s', (first, second) => {
    expect(areChurchNamesSimilar(toNames(first), toNames(second))).toBe(true);
  });

  it.each([
    ['Saint Elias Church', 'Saint George Church'],
    ['كنيسة مار مارون', 'كنيسة مار شربل'],
    ['Our Lady of Help', 'Our Lady of Lebanon'],
    ['Saint Maron', 'Saint Marina'],
    ['Monastery of Saint Rita', 'Monastery of Saint Joseph'],
    ['Church', 'Saint Rita Church'],
  ])('tells %s from %s', (first, second) => {
    expect(areChurchNamesSimilar(toNames(first), toNames(second))).toBe(false);
  });
});
