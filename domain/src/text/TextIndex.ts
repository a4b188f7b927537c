import { MatchQuality, matchWord } from './matchWord.ts';
import { splitWords } from './splitWords.ts';
import { loadSynonymTable } from './synonyms.ts';
import { Vocabulary } from './Vocabulary.ts';

/** Bounds the work that one query can cause. */
const MAX_QUERY_WORD_COUNT = 8;
const MIN_SPLIT_LENGTH = 2;
/** An article inside a name that is typed as one word: Jaleldib. */
const INNER_ARTICLE = /^(.{3,}?)[ae]l(.{3,})$/;

export interface TextMatch<Item> {
  item: Item;
  /** Of the query word that matched worst. */
  quality: MatchQuality;
  /** The query has a word for each of the item's words. */
  isComplete: boolean;
}

/** Returns `words` with two neighbours joined, or with one word split in two. */
function getSpacingVariants(words: string[]): string[][] {
  const variants: string[][] = [];
  words.forEach((word, index) => {
    const before = words.slice(0, index);
    const after = words.slice(index + 1);
    if (after.length > 0) {
      variants.push([...before, word + after[0], ...after.slice(1)]);
    }
    const articleMatch = INNER_ARTICLE.exec(word);
    if (articleMatch) {
      variants.push([...before, ...articleMatch.slice(1), ...after]);
    }
    const lastOffset = word.length - MIN_SPLIT_LENGTH - 1;
    for (let offset = MIN_SPLIT_LENGTH; offset <= lastOffset; offset++) {
      const halves = `${word.slice(0, offset)} ${word.slice(offset)}`;
      variants.push([...before, ...splitWords(halves), ...after]);
    }
  });
  return variants;
}

/**
 * Finds items by their words, in any order, script and spelling. Indexing is
 * incremental: call `indexBatch` in idle time, or let the first search do it.
 */
export class TextIndex<Item> {
  private readonly vocabulary = new Vocabulary();
  private readonly wordCounts: number[] = [];
  /** Towns and groupings repeat across items, so each text is split once. */
  private readonly wordsByText = new Map<string, string[]>();
  private readonly items: readonly Item[];
  private readonly getTexts: (item: Item) => (string | null | undefined)[];

  constructor(
    items: readonly Item[],
    getTexts: (item: Item) => (string | null | undefined)[],
  ) {
    this.items = items;
    this.getTexts = getTexts;
  }

  /** Indexes up to `itemCount` more items. Returns true when none remain. */
  indexBatch(itemCount: number): boolean {
    loadSynonymTable();
    const end = Math.min(this.items.length, this.wordCounts.length + itemCount);
    for (let index = this.wordCounts.length; index < end; index++) {
      this.indexItem(index);
    }
    const isComplete = end === this.items.length;
    if (isComplete) {
      this.wordsByText.clear();
    }
    return isComplete;
  }

  /**
   * Returns the items that match every one of `queryWords` (from `splitWords`),
   * in item order. Other spacings, then typos, are tried only if none does.
   */
  search(queryWords: string[]): TextMatch<Item>[] {
    this.indexBatch(Infinity);
    const words = queryWords.slice(0, MAX_QUERY_WORD_COUNT);
    const matches = this.matchAllWords(words, MatchQuality.prefix);
    if (matches.length > 0) {
      return matches;
    }
    for (const variant of this.getKnownSpacingVariants(words)) {
      const respaced = this.matchAllWords(variant, MatchQuality.equivalent);
      if (respaced.length > 0) {
        return respaced;
      }
    }
    return this.matchAllWords(words, MatchQuality.fuzzy);
  }

  private getKnownSpacingVariants(words: string[]): string[][] {
    return getSpacingVariants(words).filter(
      variant =>
        variant.length < words.length ||
        variant.some(
          word => !words.includes(word) && this.vocabulary.getEntry(word),
        ),
    );
  }

  private indexItem(itemIndex: number): void {
    let wordCount = 0;
    for (const text of this.getTexts(this.items[itemIndex])) {
      if (!text) {
        continue;
      }
      const words = this.wordsByText.get(text) ?? splitWords(text);
      this.wordsByText.set(text, words);
      for (const word of words) {
        this.vocabulary.addWord(word, itemIndex);
      }
      wordCount += words.length;
    }
    this.wordCounts.push(wordCount);
  }

  /** Maps the index of each item that matches `word` to its best quality. */
  private getQualities(
    word: string,
    minQuality: MatchQuality,
  ): Map<number, MatchQuality> {
    const qualities = new Map<number, MatchQuality>();
    const allowsFuzzy = minQuality === MatchQuality.fuzzy;
    const wordMatches = matchWord(this.vocabulary, word, allowsFuzzy).filter(
      ({ quality }) => quality >= minQuality,
    );
    for (const { quality, entries } of wordMatches) {
      for (const entry of new Set(entries)) {
        entry.documentIndexes.forEach(index => qualities.set(index, quality));
      }
    }
    return qualities;
  }

  private matchAllWords(
    words: string[],
    minQuality: MatchQuality,
  ): TextMatch<Item>[] {
    let common = new Map<number, MatchQuality>();
    for (const [wordIndex, word] of words.entries()) {
      const qualities = this.getQualities(word, minQuality);
      common = wordIndex === 0 ? qualities : intersect(common, qualities);
      if (common.size === 0) {
        return [];
      }
    }
    return Array.from(Uint32Array.from(common.keys()).sort(), index => ({
      item: this.items[index],
      quality: common.get(index) ?? minQuality,
      isComplete: words.length >= this.wordCounts[index],
    }));
  }
}

/** Keeps the items of both maps, each with its lower quality. */
function intersect(
  first: Map<number, MatchQuality>,
  second: Map<number, MatchQuality>,
): Map<number, MatchQuality> {
  const common = new Map<number, MatchQuality>();
  first.forEach((quality, index) => {
    const otherQuality = second.get(index);
    if (otherQuality) {
      common.set(index, quality < otherQuality ? quality : otherQuality);
    }
  });
  return common;
}
