import { MAX_LENGTHS } from '@naqous/domain';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { QueryState } from '../../components/staff/QueryState';
import { Group, Row, SearchField, Sheet, Text } from '../../components/ui';
import { useLanguage } from '../../i18n/useLanguage';
import { getPlaceName, getPlaceRegion } from '../../places/placeNames';
import { useServices } from '../../platform/services';
import { useDebouncedValue } from '../../staff/useDebouncedValue';
import { useStaffQuery } from '../../staff/useStaffQuery';

interface PlaceSearchSheetProps {
  onChoose(place: Schemas['Place']): void;
  onClose(): void;
}

export function PlaceSearchSheet({
  onChoose,
  onClose,
}: PlaceSearchSheetProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { api } = useServices();
  const [text, setText] = useState('');
  const q = useDebouncedValue(text.trim());
  const query = useStaffQuery(
    ['places', q],
    signal => api.GET('/places', { params: { query: { q } }, signal }),
    { enabled: q !== '' },
  );

  return (
    <Sheet
      isVisible
      title={t('staff.position.search')}
      subtitle={t('staff.position.searchHint')}
      onClose={onClose}
    >
      <SearchField
        placeholder={t('staff.position.searchPlaceholder')}
        value={text}
        onChangeText={setText}
        maxLength={MAX_LENGTHS.town}
        autoFocus
      />
      {q !== '' && (
        <QueryState query={query}>
          {places =>
            places.length === 0 ? (
              <Text color="textSecondary" isCentered>
                {t('staff.position.noPlaces')}
              </Text>
            ) : (
              <Group>
                {places.map(place => (
                  <Row
                    key={`${place.name} ${place.lat} ${place.lon}`}
                    icon={MapPin}
                    title={getPlaceName(place, language)}
                    subtitle={getPlaceRegion(place, language)}
                    onPress={() => onChoose(place)}
                  />
                ))}
              </Group>
            )
          }
        </QueryState>
      )}
    </Sheet>
  );
}
