export { parseDecimal, toWesternDigits } from './digits.ts';
export {
  areChurchNamesSimilar,
  areNamesEquivalent,
  type ChurchNames,
} from './nameSimilarity.ts';
export { containsArabic, normalizeText } from './normalizeText.ts';
export { splitWords } from './splitWords.ts';
export { isGenericWord } from './synonyms.ts';
export { TextIndex } from './TextIndex.ts';
