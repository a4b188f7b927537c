import type { TFunction } from 'i18next';
import type { Church } from '../../api/types';
import { getName, getTownName } from '../../catalogue/names';
import type { Language } from '../../i18n/language';
import { joinDetails } from '../../i18n/localizedText';
import type { MapPin } from '../../platform/views';

export function toMapPin(
  church: Church,
  language: Language,
  t: TFunction,
): MapPin {
  const isApproximate = church.positionAccuracy === 'approximate';
  return {
    id: church.id,
    lat: church.lat,
    lon: church.lon,
    isApproximate,
    accessibilityLabel: joinDetails([
      getName(church, language),
      getTownName(church, language),
      isApproximate && t('church.approximate.label'),
    ]),
  };
}
