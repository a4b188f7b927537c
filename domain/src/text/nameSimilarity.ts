import { isTypoOf } from './isTypoOf.ts';
import { containsArabic } from './normalizeText.ts';
import {
  arePronunciationsCompatible,
  getPronunciations,
} from './pronunciation.ts';
import { splitWords } from './splitWords.ts';
import { findSynonymGroups, getListedGroup } from './synonyms.ts';

export interface ChurchNames {
  nameEn: string | null;
  nameAr: string | null;
}

type WordComparator = (first: string, second: string) => boolean;

function areBothListed(first: string, second: string): boolean {
  return Boolean(getListedGroup(first) && getListedGroup(second));
}

function areWordsEquivalent(first: string, second: string): boolean {
  if (first === second) {
    return true;
  }
  const secondGroups = findSynonymGroups(second);
  if (findSynonymGroups(first).some(group => secondGroups.includes(group))) {
    return true;
  }
  const secondPronunciations = getPronunciations(second);
  return (
    !areBothListed(first, second) &&
    getPronunciations(first).some(pronunciation =>
      secondPronunciations.some(other =>
        arePronunciationsCompatible(pronunciation, other),
      ),
    )
  );
}

function areWordsSimilar(first: string, second: string): boolean {
  return (
    areWordsEquivalent(first, second) ||
    (!areBothListed(first, second) && isTypoOf(first, second))
  );
}

function isSubset(
  words: string[],
  otherWords: string[],
  areEqual: WordComparator,
): boolean {
  return words.every(word => otherWords.some(other => areEqual(word, other)));
}

/** Tests for the same name in any script, transliteration or word order. */
export function areNamesEquivalent(first: string, second: string): boolean {
  const firstWords = splitWords(first);
  const secondWords = splitWords(second);
  if (firstWords.length !== secondWords.length) {
    return areWordsEquivalent(firstWords.join(''), secondWords.join(''));
  }
  return (
    isSubset(firstWords, secondWords, areWordsEquivalent) &&
    isSubset(secondWords, firstWords, areWordsEquivalent)
  );
}

/**
 * Tests for a closer likeness than equivalence: one script, one word order, and
 * no silent letter. "Babdat" is equivalent to Baabda too, but respells Baabdat.
 */
export function isPlainRespelling(first: string, second: string): boolean {
  const [firstReading] = getPronunciations(splitWords(first).join(''));
  const [secondReading] = getPronunciations(splitWords(second).join(''));
  return (
    containsArabic(first) === containsArabic(second) &&
    Boolean(firstReading && secondReading) &&
    arePronunciationsCompatible(firstReading, secondReading)
  );
}

function isDistinctiveWord(word: string): boolean {
  return (getListedGroup(word)?.category ?? 'name') === 'name';
}

function getDistinctiveWordLists({ nameEn, nameAr }: ChurchNames): string[][] {
  return [nameEn, nameAr].flatMap(name =>
    name ? [splitWords(name).filter(isDistinctiveWord)] : [],
  );
}

function areWordListsSimilar(first: string[], second: string[]): boolean {
  if (first.length === 0 || second.length === 0) {
    return first.length === second.length;
  }
  return (
    isSubset(first, second, areWordsSimilar) ||
    isSubset(second, first, areWordsSimilar)
  );
}

/**
 * Tests whether a name of one church is contained in a name of the other, in
 * any script, ignoring words such as church, monastery, saint and mar.
 */
export function areChurchNamesSimilar(
  first: ChurchNames,
  second: ChurchNames,
): boolean {
  const secondWordLists = getDistinctiveWordLists(second);
  return getDistinctiveWordLists(first).some(words =>
    secondWordLists.some(other => areWordListsSimilar(words, other)),
  );
}
