/* eslint-disable no-bitwise -- vowel sets are bit masks */

/**
 * Reduces a word to a script-independent form. Transliterations of an Arabic
 * name agree on its consonants and long vowels, and differ in the short vowels,
 * which Arabic does not write.
 */
export interface Pronunciation {
  /** One character per consonant. Equal for all spellings of a name. */
  consonants: string;
  /** The vowel letters before, between and after the consonants. */
  vowelGroups: string[];
}

/** Capitals stand for the sounds that Latin script writes with two letters. */
const CONSONANT_SPELLINGS: Record<string, string> = {
  b: 'b p ب',
  d: 'd dh د ض',
  f: 'f v ph ف',
  G: 'gh 8 غ',
  h: 'h 7 ح ه',
  j: 'j g dj ج',
  k: 'k q c ck 2 9 ق ك',
  K: 'kh 5 خ',
  l: 'l ل',
  m: 'm م',
  n: 'n ن',
  r: 'r ر',
  s: 's س ص',
  S: 'sh ch ش',
  t: 't th 6 ت ط ث',
  z: 'z ز ذ ظ',
};
const CONSONANT_BY_SPELLING = new Map(
  Object.entries(CONSONANT_SPELLINGS).flatMap(([consonant, spellings]) =>
    spellings.split(' ').map(spelling => [spelling, consonant] as const),
  ),
);

/** Ambiguous spellings. Each match adds one more pronunciation. */
const ALTERNATIVE_READINGS: [pattern: RegExp, replacement: string][] = [
  [/2/g, ''], // Chat spelling of both ق and ء.
  [/(..[ae])t$/, '$1'], // ة before another word: Haret, Mazraat.
  [/([aiu](?:[dlmnrst]|ch))e$/, '$1'], // French silent e: Jezzine.
  [/dh/g, 'z'],
  [/([dst])h(?=.)/g, '$1ح'], // Two consonants, not a digraph: Mat-haf.
  [/[ذظ]/g, 'د'],
  [/ث/g, 'س'],
];
const HAS_ALTERNATIVE_READING = /[2ذظث]|[dst]h|[et]$/;

const A = 1;
const I = 2;
const U = 4;
const ANY = A | I | U;

/** The vowels that each letter can stand for. */
const POSSIBLE_VOWELS: Record<string, number> = {
  a: A,
  e: A | I,
  i: I,
  y: I,
  o: U,
  u: U,
  w: U,
  3: ANY,
  ا: A,
  و: U,
  ي: I,
  ع: ANY,
  أ: ANY,
  ة: A | I,
};
const LONG_ARABIC_VOWELS: Record<string, number> = { ا: A, و: U, ي: I };

/** Rewrites the letters whose sound depends on their position. */
function applyPositionRules(word: string): string {
  if (word.charCodeAt(0) > 0x7f) {
    // An initial alef carries any vowel; a final ه is usually a folded ة.
    return word.replace(/^ا/, 'أ').replace(/(.)[هح]$/, '$1ة');
  }
  return word
    .replace(/c(?=[eiy])/g, 's')
    .replace(/x/g, 'ks')
    .replace(/qu(?=e)/g, 'k')
    .replace(/([aeiouy])[h7]$/, '$1e');
}

function toPronunciation(word: string): Pronunciation {
  const letters = applyPositionRules(word);
  const isLatin = letters.charCodeAt(0) <= 0x7f;
  const vowelGroups: string[] = [];
  let consonants = '';
  let vowelGroup = '';
  for (let index = 0; index < letters.length; index++) {
    const letter = letters[index];
    if (letter in POSSIBLE_VOWELS) {
      vowelGroup += letter;
      continue;
    }
    const digraph = CONSONANT_BY_SPELLING.get(letter + letters[index + 1]);
    const consonant = digraph ?? CONSONANT_BY_SPELLING.get(letter) ?? letter;
    if (digraph) {
      index++;
    }
    const isDoubled =
      isLatin && vowelGroup === '' && consonants.endsWith(consonant);
    if (!isDoubled) {
      vowelGroups.push(vowelGroup);
      consonants += consonant;
      vowelGroup = '';
    }
  }
  vowelGroups.push(vowelGroup);
  return { consonants, vowelGroups };
}

/** `word` must be normalized. A number has no pronunciation. */
export function getPronunciations(word: string): Pronunciation[] {
  if (/^\d+$/.test(word)) {
    return [];
  }
  const pronunciations = [toPronunciation(word)];
  if (HAS_ALTERNATIVE_READING.test(word)) {
    for (const [pattern, replacement] of ALTERNATIVE_READINGS) {
      const reading = word.replace(pattern, replacement);
      if (reading !== word) {
        pronunciations.push(toPronunciation(reading));
      }
    }
  }
  return pronunciations;
}

function getPossibleVowels(vowelGroup: string): number {
  let vowels = 0;
  for (const letter of vowelGroup) {
    vowels |= POSSIBLE_VOWELS[letter];
  }
  return vowels;
}

/** Returns the long vowels and diphthongs, which every spelling must show. */
function getRequiredVowels(vowelGroup: string): number {
  const isLatinDiphthong = vowelGroup.length > 1 && vowelGroup !== 'ou';
  let vowels = 0;
  for (const letter of vowelGroup) {
    vowels |= LONG_ARABIC_VOWELS[letter] ?? 0;
    if (isLatinDiphthong && 'iyouw'.includes(letter)) {
      vowels |= POSSIBLE_VOWELS[letter];
    }
  }
  return vowels;
}

function areVowelGroupsCompatible(
  first: string,
  second: string,
  isWordEdge: boolean,
): boolean {
  if (first === second) {
    return true;
  }
  const firstVowels = getPossibleVowels(first);
  const secondVowels = getPossibleVowels(second);
  const isOmittedShortVowel = !isWordEdge && (first === '' || second === '');
  return (
    (isOmittedShortVowel || (firstVowels & secondVowels) !== 0) &&
    (getRequiredVowels(first) & ~secondVowels) === 0 &&
    (getRequiredVowels(second) & ~firstVowels) === 0
  );
}

export function arePronunciationsCompatible(
  first: Pronunciation,
  second: Pronunciation,
): boolean {
  return (
    first.consonants === second.consonants &&
    first.vowelGroups.every((vowelGroup, index) =>
      areVowelGroupsCompatible(
        vowelGroup,
        second.vowelGroups[index],
        index === 0 || index === first.consonants.length,
      ),
    )
  );
}
