import { getPronunciations } from './pronunciation.ts';
import {
  findGroupsByPrefix,
  findSynonymGroups,
  getListedGroup,
  type SynonymGroup,
} from './synonyms.ts';
import type { Vocabulary, VocabularyEntry } from './Vocabulary.ts';

/** Higher is better. */
export const MatchQuality = {
  fuzzy: 1,
  prefix: 2,
  /** A synonym, or another transliteration. */
  equivalent: 3,
  exact: 4,
} as const;
export type MatchQuality = (typeof MatchQuality)[keyof typeof MatchQuality];

interface WordMatch {
  quality: MatchQuality;
  entries: VocabularyEntry[];
}

/** A shorter prefix begins too many synonyms to suggest any of them. */
const MIN_SYNONYM_PREFIX_LENGTH = 4;

function findGroupEntries(
  vocabulary: Vocabulary,
  group: SynonymGroup,
): VocabularyEntry[] {
  const listed = group.words.flatMap(word => vocabulary.getEntry(word) ?? []);
  // A word that another group lists is a different name: Saida is not Saydeh.
  const unlisted = vocabulary
    .findByPronunciation(group.pronunciations)
    .filter(entry => !getListedGroup(entry.word));
  return [...listed, ...unlisted];
}

function findEquivalentEntries(
  vocabulary: Vocabulary,
  word: string,
): VocabularyEntry[] {
  const synonyms = findSynonymGroups(word).flatMap(group =>
    findGroupEntries(vocabulary, group),
  );
  if (getListedGroup(word)) {
    return synonyms;
  }
  const transliterations = vocabulary
    .findByPronunciation(getPronunciations(word))
    .filter(entry => !getListedGroup(entry.word));
  return [...synonyms, ...transliterations];
}

function findCompletions(
  vocabulary: Vocabulary,
  prefix: string,
): VocabularyEntry[] {
  const groups =
    prefix.length >= MIN_SYNONYM_PREFIX_LENGTH
      ? findGroupsByPrefix(prefix)
      : [];
  return [
    ...vocabulary.findByPrefix(prefix),
    ...groups.flatMap(group => findGroupEntries(vocabulary, group)),
  ];
}

/**
 * Returns the entries that `word` matches, worst quality first. A listed
 * synonym is a complete, correct word, so it is neither a prefix nor a typo.
 */
export function matchWord(
  vocabulary: Vocabulary,
  word: string,
  allowsFuzzy: boolean,
): WordMatch[] {
  const isListed = getListedGroup(word) !== undefined;
  const exactEntry = vocabulary.getEntry(word);
  const mayBeTypo = allowsFuzzy && !isListed && !exactEntry;
  return [
    {
      quality: MatchQuality.fuzzy,
      entries: mayBeTypo ? vocabulary.findSimilar(word) : [],
    },
    {
      quality: MatchQuality.prefix,
      entries: isListed ? [] : findCompletions(vocabulary, word),
    },
    {
      quality: MatchQuality.equivalent,
      entries: findEquivalentEntries(vocabulary, word),
    },
    { quality: MatchQuality.exact, entries: exactEntry ? [exactEntry] : [] },
  ];
}
