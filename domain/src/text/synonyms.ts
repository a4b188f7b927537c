import { containsArabic, normalizeText } from './normalizeText.ts';
import { getPronunciations, type Pronunciation } from './pronunciation.ts';
import { SAINT_NAMES } from './saints.ts';
import {
  BUILDING_TERMS,
  COMMUNITY_TERMS,
  DEDICATION_TERMS,
  GENERIC_TERMS,
  TOWN_NAMES,
} from './synonymLists.ts';
import { Vocabulary } from './Vocabulary.ts';

/** A shorter Arabic word sounds like too many unrelated words. */
const MIN_TRANSLITERATED_LENGTH = 4;

export interface SynonymGroup {
  category: 'generic' | 'building' | 'name';
  words: string[];
  /** Of the Arabic words only, from which unlisted spellings are transliterated. */
  pronunciations: Pronunciation[];
}

interface SynonymTable {
  groups: SynonymGroup[];
  groupByWord: Map<string, SynonymGroup>;
  /** Its documents are `groups`. */
  arabicVocabulary: Vocabulary;
}

function isTransliterated(word: string): boolean {
  return word.length >= MIN_TRANSLITERATED_LENGTH && containsArabic(word);
}

function parseGroups(
  category: SynonymGroup['category'],
  lines: string[],
): SynonymGroup[] {
  return lines.map(line => {
    const words = normalizeText(line).split(' ');
    const pronunciations = words
      .filter(isTransliterated)
      .flatMap(getPronunciations);
    return { category, words, pronunciations };
  });
}

function buildTable(): SynonymTable {
  const groups = [
    ...parseGroups('generic', GENERIC_TERMS),
    ...parseGroups('building', BUILDING_TERMS),
    ...parseGroups('name', SAINT_NAMES),
    ...parseGroups('name', DEDICATION_TERMS),
    ...parseGroups('name', COMMUNITY_TERMS),
    ...parseGroups('name', TOWN_NAMES),
  ];
  const groupByWord = new Map<string, SynonymGroup>();
  const arabicVocabulary = new Vocabulary();
  groups.forEach((group, groupIndex) => {
    for (const word of group.words) {
      groupByWord.set(word, group);
      if (group.category !== 'generic' && isTransliterated(word)) {
        arabicVocabulary.addWord(word, groupIndex);
      }
    }
  });
  return { groups, groupByWord, arabicVocabulary };
}

let table: SynonymTable | undefined;

/** Builds the table on first use, which keeps it out of the app's start-up. */
export function loadSynonymTable(): SynonymTable {
  table ??= buildTable();
  return table;
}

/** Returns the group that lists `word` with exactly this spelling. */
export function getListedGroup(word: string): SynonymGroup | undefined {
  return loadSynonymTable().groupByWord.get(word);
}

/** Returns the group that lists `word`, or else the groups that sound like it. */
export function findSynonymGroups(word: string): SynonymGroup[] {
  const { groups, groupByWord, arabicVocabulary } = loadSynonymTable();
  const listedGroup = groupByWord.get(word);
  if (listedGroup) {
    return [listedGroup];
  }
  return arabicVocabulary
    .findByPronunciation(getPronunciations(word))
    .flatMap(entry => entry.documentIndexes.map(index => groups[index]));
}

export function findGroupsByPrefix(prefix: string): SynonymGroup[] {
  return loadSynonymTable().groups.filter(
    group =>
      group.category !== 'generic' &&
      group.words.some(word => word.startsWith(prefix)),
  );
}

/** Tests for church, saint, mar and the like, in any language. */
export function isGenericWord(word: string): boolean {
  return getListedGroup(word)?.category === 'generic';
}
