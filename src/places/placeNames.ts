import type { Place } from '@naqous/domain';
import type { Language } from '../i18n/language';
import { joinDetails, pickLocalized } from '../i18n/localizedText';

export function getPlaceName(
  place: Pick<Place, 'name' | 'nameAr'>,
  language: Language,
): string {
  return pickLocalized(language, place.name, place.nameAr);
}

/** For example, "Keserwan · Mount Lebanon". A district that repeats a name is left out. */
export function getPlaceRegion(
  place: Pick<
    Place,
    'name' | 'district' | 'districtAr' | 'region' | 'regionAr'
  >,
  language: Language,
): string {
  const isDistrictRepeated = [place.name, place.region].includes(
    place.district,
  );
  return joinDetails([
    !isDistrictRepeated &&
      pickLocalized(language, place.district, place.districtAr),
    pickLocalized(language, place.region, place.regionAr),
  ]);
}
