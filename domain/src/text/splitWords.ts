import { normalizeText } from './normalizeText.ts';

/** Articles (the Arabic one in each assimilated form), prepositions and conjunctions. */
const STOP_WORDS = new Set(
  (
    'al el il ul ad ed an en ar er as es at et az ez ach ech ash esh adh eth ej ' +
    'l d le la les de du des notre the of our in near and wa w ال و في قرب'
  ).split(' '),
);

/** The lookahead spares names that begin with the same letters: الياس, اليشاع, الله. */
const ARABIC_ARTICLE = /^(?:وال|ال|لل)(?!يا|يش|يص|له$)(?=..)/;

/** "N.D." after normalization. Its second letter alone is a stop word. */
const NOTRE_DAME_INITIALS = /\bn d\b/;

/** First elements that are written both joined and apart: Kfarhbab, Kfar Hbab. */
const COMPOUND = /^(kfar|kafar|kafr|deir|dayr|beit|bayt|كفر|دير|بيت)(.{2,})$/;

/**
 * Returns the normalized words of `text` without articles. Stop words are kept
 * when the text has nothing else, because they may begin a longer word.
 */
export function splitWords(text: string): string[] {
  const normalizedText = normalizeText(text);
  if (normalizedText === '') {
    return [];
  }
  const allWords = normalizedText.replace(NOTRE_DAME_INITIALS, 'nd').split(' ');
  const words: string[] = [];
  for (const word of allWords) {
    const compound = COMPOUND.exec(word);
    if (compound) {
      words.push(compound[1], compound[2].replace(ARABIC_ARTICLE, ''));
    } else if (!STOP_WORDS.has(word)) {
      words.push(word.replace(ARABIC_ARTICLE, ''));
    }
  }
  return words.length > 0 ? words : allWords;
}
