import { useTranslation } from 'react-i18next';
import { getName } from '../../catalogue/names';
import { useLanguage } from '../../i18n/useLanguage';
import { useReferencePoint } from '../../nearby/useReferencePoint';

/** "Near: Jounieh", or what Home covers without a reference point. */
export function useReferenceLabel(): string {
  const { t } = useTranslation();
  const language = useLanguage();
  const referencePoint = useReferencePoint();
  if (!referencePoint) {
    return t('home.allLebanon');
  }
  const place = getName(referencePoint, language);
  return place ? t('home.near', { place }) : t('home.nearYou');
}
