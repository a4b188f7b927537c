import { useTranslation } from 'react-i18next';
import { getDirection, type Direction, type Language } from './language';

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}

export function useDirection(): Direction {
  return getDirection(useLanguage());
}
