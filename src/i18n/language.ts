export const LANGUAGES = ['en', 'ar'] as const;
export type Language = (typeof LANGUAGES)[number];

export type Direction = 'ltr' | 'rtl';

export function getDirection(language: Language): Direction {
  return language === 'ar' ? 'rtl' : 'ltr';
}

/** Returns the first supported language among the phone's, or English. */
export function chooseLanguage(languageCodes: string[]): Language {
  for (const code of languageCodes) {
    const language = LANGUAGES.find(value => value === code.split('-')[0]);
    if (language) {
      return language;
    }
  }
  return 'en';
}
