import { searchPlaces, type Place } from '@naqous/domain';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Group } from '../../components/ui';
import { useServices } from '../../platform/services';
import { PlaceRow } from './PlaceRow';

interface PlaceResultsProps {
  query: string;
  onChoose(place: Place): void;
  onClear(): void;
}

export function PlaceResults({
  query,
  onChoose,
  onClear,
}: PlaceResultsProps): ReactNode {
  const { t } = useTranslation();
  const { places } = useServices();
  const results = useMemo(() => searchPlaces(places, query), [places, query]);

  if (results.length === 0) {
    return (
      <EmptyState
        icon={MapPinOff}
        title={t('area.empty.title')}
        message={t('area.empty.message')}
        action={{ label: t('area.empty.action'), onPress: onClear }}
      />
    );
  }
  return (
    <Group title={t('area.results')}>
      {results.map(place => (
        <PlaceRow
          key={`${place.kind} ${place.lat} ${place.lon}`}
          place={place}
          icon={place.kind === 'district' ? MapIcon : MapPin}
          onChoose={onChoose}
        />
      ))}
    </Group>
  );
}
