import type { Place } from '@naqous/domain';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, Row, type IconGlyph } from '../../components/ui';
import { useLanguage } from '../../i18n/useLanguage';
import { getPlaceName, getPlaceRegion } from '../../places/placeNames';

interface PlaceRowProps {
  place: Place;
  icon: IconGlyph;
  isCurrent?: boolean;
  onChoose(place: Place): void;
}

export function PlaceRow({
  place,
  icon,
  isCurrent = false,
  onChoose,
}: PlaceRowProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const placeName = getPlaceName(place, language);
  const name =
    place.kind === 'district'
      ? t('area.district', { name: placeName })
      : placeName;
  const region = getPlaceRegion(place, language);
  const labelParts = [name, region, isCurrent && t('area.current')];
  return (
    <Row
      title={name}
      subtitle={region}
      icon={icon}
      aria-label={labelParts.filter(Boolean).join(t('common.listSeparator'))}
      trailing={isCurrent ? <Icon glyph={Check} color="accent" /> : null}
      onPress={() => onChoose(place)}
    />
  );
}
