import { normalizeText, splitWords } from '../../src/index.ts';

describe('normalizeText', () => {
  it.each([
    ['case and accents', 'ÉLIE Saïda', 'elie saida'],
    ['hyphens and punctuation', ' Saint-Élie,  (St.) ', 'saint elie st'],
    ['a possessive', 'Joseph’s', 'joseph'],
    ['a French elision', "l'Annonciation", 'annonciation'],
    ['Arabic marks', 'قِدِّيسٌ', 'قديس'],
    ['tatweel', 'شربـــل', 'شربل'],
    ['ta marbuta', 'زحلة', 'زحله'],
    ['alef maqsura', 'موسى', 'موسي'],
    ['hamza forms', 'أ إ آ ؤ ئ', 'ا ا ا و ي'],
    ['presentation forms', '\ufee3\ufe8e\ufead', 'مار'],
    ['direction marks', '\u200fمار\u200e', 'مار'],
  ])('folds %s', (_description, text, expected) => {
    expect(normalizeText(text)).toBe(expected);
  });
});

describe('splitWords', () => {
  it.each([
    ['drops a Latin article', 'Deir ez-Zahrani', ['deir', 'zahrani']],
    ['drops the Arabic article', 'دير القمر', ['دير', 'قمر']],
    ['keeps the first letters of Elias', 'إلياس', ['الياس']],
    ['separates a joined compound', 'Kfarhbab', ['kfar', 'hbab']],
    ['keeps a stop word that stands alone', 'an', ['an']],
    ['finds no word in punctuation', ' -?! ', []],
  ])('%s', (_description, text, expected) => {
    expect(splitWords(text)).toEqual(expected);
  });
});
