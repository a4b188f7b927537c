// Hermes has no Intl.PluralRules, which Arabic's six plural forms need.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { I18nManager } from 'react-native';
import { getDirection, type Language } from './language';
import { ar } from './locales/ar';
import { en } from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, ar: { translation: ar } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});

/**
 * The layout switches at once through the root `direction` style.
 * `I18nManager` takes effect at the next launch, for native views.
 */
export function applyLanguage(language: Language): void {
  const isRightToLeft = getDirection(language) === 'rtl';
  I18nManager.allowRTL(isRightToLeft);
  I18nManager.forceRTL(isRightToLeft);
  if (i18n.language !== language) {
    i18n.changeLanguage(language);
  }
}
