import { toWesternDigits } from './digits.ts';

const PLAIN_LATIN = /^[a-z0-9 ]*$/;
const ARABIC_LETTER = /[\u0621-\u064a]/;
/** Accents and Arabic marks. Decomposition also moves the hamza of أ إ ؤ ئ here. */
const COMBINING_MARKS = /[\u0300-\u036f]|[\u064b-\u065f]|\u0670/g;
/** Tatweel, the standalone hamza, and invisible direction and joining controls. */
const IGNORED_CHARACTERS =
  /[\u0640\u0621\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
const APOSTROPHES = /[`´‘’ʼʻʿʾ]/g;
const SEPARATORS = /[^a-z0-9\u0621-\u064a]+/g;

const FOLDED_LETTERS: Record<string, string> = {
  ة: 'ه',
  ى: 'ي',
  ی: 'ي',
  ٱ: 'ا',
  ک: 'ك',
  ڤ: 'ف',
  پ: 'ب',
  چ: 'ج',
  گ: 'غ',
  œ: 'oe',
  æ: 'ae',
};
const FOLDABLE_LETTERS = /[ةىیٱکڤپچگœæ]/g;

export function containsArabic(text: string): boolean {
  return ARABIC_LETTER.test(text);
}

/** Removes French elisions (l'Annonciation), possessives and other apostrophes. */
function removeApostrophes(text: string): string {
  return text.includes("'")
    ? text
        .replace(/\b[ld]'/g, '')
        .replace(/([a-z]{3})'s\b/g, '$1')
        .replace(/'/g, '')
    : text;
}

/**
 * Folds case, accents, punctuation, digits, Arabic marks, tatweel, ة/ه, ى/ي
 * and hamza forms. The result is words separated by single spaces.
 */
export function normalizeText(text: string): string {
  let folded = text.toLowerCase();
  if (!PLAIN_LATIN.test(folded)) {
    folded = toWesternDigits(folded)
      .replace(APOSTROPHES, "'")
      .normalize('NFKD')
      .replace(COMBINING_MARKS, '')
      .replace(IGNORED_CHARACTERS, '')
      .replace(FOLDABLE_LETTERS, letter => FOLDED_LETTERS[letter]);
  }
  return removeApostrophes(folded).replace(SEPARATORS, ' ').trim();
}
