import type { Language } from './language';

const FOREIGN_LETTERS: Record<Language, RegExp> = {
  en: /[\u0621-\u064A]/,
  ar: /[a-z]/i,
};

/**
 * Gives `text` the direction of its first letter if it has letters of the other
 * script than that of `language`, so that its numbers and punctuation keep their order.
 */
export function isolateForeignText(text: string, language: Language): string {
  return FOREIGN_LETTERS[language].test(text) ? `\u2068${text}\u2069` : text;
}
