import { createInstance, type TFunction } from 'i18next';
import type { Language } from '../../src/i18n/language';
import { ar } from '../../src/i18n/locales/ar';
import { en } from '../../src/i18n/locales/en';

/** The app's own strings, so that one locator serves both languages. */
export function createTranslator(language: Language): TFunction {
  const i18n = createInstance();
  i18n.init({
    resources: { en: { translation: en }, ar: { translation: ar } },
    lng: language,
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n.getFixedT(language);
}
