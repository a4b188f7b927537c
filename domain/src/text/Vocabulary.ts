import { isTypoOf } from './isTypoOf.ts';
import {
  arePronunciationsCompatible,
  getPronunciations,
  type Pronunciation,
} from './pronunciation.ts';

/** Fewer consonants than this identify a word only together with its vowels. */
const MIN_DISTINCTIVE_CONSONANT_COUNT = 3;

export interface VocabularyEntry {
  word: string;
  pronunciations: Pronunciation[];
  /** The documents that contain the word. */
  documentIndexes: number[];
}

function addToBucket(
  buckets: Map<string, VocabularyEntry[]>,
  key: string,
  entry: VocabularyEntry,
): void {
  const bucket = buckets.get(key);
  if (bucket) {
    bucket.push(entry);
  } else {
    buckets.set(key, [entry]);
  }
}

/** An inverted index from normalized words to documents. */
export class Vocabulary {
  private readonly entryByWord = new Map<string, VocabularyEntry>();
  private readonly entriesByInitial = new Map<string, VocabularyEntry[]>();
  private readonly entriesByConsonants = new Map<string, VocabularyEntry[]>();

  addWord(word: string, documentIndex: number): void {
    const entry = this.entryByWord.get(word) ?? this.createEntry(word);
    entry.documentIndexes.push(documentIndex);
  }

  getEntry(word: string): VocabularyEntry | undefined {
    return this.entryByWord.get(word);
  }

  findByPrefix(prefix: string): VocabularyEntry[] {
    const bucket = this.entriesByInitial.get(prefix[0]) ?? [];
    return bucket.filter(entry => entry.word.startsWith(prefix));
  }

  findByPronunciation(pronunciations: Pronunciation[]): VocabularyEntry[] {
    return pronunciations.flatMap(pronunciation =>
      (this.entriesByConsonants.get(pronunciation.consonants) ?? []).filter(
        entry =>
          entry.pronunciations.some(candidate =>
            arePronunciationsCompatible(pronunciation, candidate),
          ),
      ),
    );
  }

  /** Finds words with the same consonants, and typos that keep the first letter. */
  findSimilar(word: string): VocabularyEntry[] {
    const sameConsonants = getPronunciations(word)
      .map(({ consonants }) => consonants)
      .filter(({ length }) => length >= MIN_DISTINCTIVE_CONSONANT_COUNT)
      .flatMap(consonants => this.entriesByConsonants.get(consonants) ?? []);
    const typos = (this.entriesByInitial.get(word[0]) ?? []).filter(entry =>
      isTypoOf(word, entry.word),
    );
    return [...sameConsonants, ...typos];
  }

  private createEntry(word: string): VocabularyEntry {
    const pronunciations = getPronunciations(word);
    const entry: VocabularyEntry = {
      word,
      pronunciations,
      documentIndexes: [],
    };
    this.entryByWord.set(word, entry);
    addToBucket(this.entriesByInitial, word[0], entry);
    for (const { consonants } of pronunciations) {
      addToBucket(this.entriesByConsonants, consonants, entry);
    }
    return entry;
  }
}
