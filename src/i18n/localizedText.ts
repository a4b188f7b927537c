import type { Language } from './language';

/** Returns the text in `language`, else the other one, else an empty string. */
export function pickLocalized(
  language: Language,
  textEn: string | null | undefined,
  textAr: string | null | undefined,
): string {
  return (language === 'ar' ? textAr || textEn : textEn || textAr) || '';
}

/** Keeps a phone number, e-mail address or URL left-to-right inside Arabic text. */
export function isolateLeftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}

/** Joins the non-empty parts of a line of details. */
export function joinDetails(
  parts: (string | false | null | undefined)[],
): string {
  return parts.filter(Boolean).join(' · ');
}

/** Keeps a short phrase, such as a countdown, on one line. */
export function preventLineBreaks(text: string): string {
  return text.replace(/ /g, '\u00a0');
}
