import { getBuiltInPlaces, splitWords, type Place } from '@naqous/domain';
import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, Group, SectionTitle, Stack } from '../../components/ui';
import { useLanguage } from '../../i18n/useLanguage';
import { getPlaceName } from '../../places/placeNames';
import { useRecentPlaces } from '../../places/useRecentPlaces';
import { useSetting } from '../../settings/settingsStore';
import { PlaceRow } from './PlaceRow';

export function SuggestedPlaces({
  onChoose,
}: {
  onChoose(place: Place): void;
}): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const area = useSetting('areaOverride');
  const recentPlaces = useRecentPlaces();
  const currentPlace = recentPlaces.find(
    ({ lat, lon }) => lat === area?.lat && lon === area.lon,
  );
  const getSortKey = (town: Place) =>
    splitWords(getPlaceName(town, language)).join(' ');
  const mainTowns = getBuiltInPlaces()
    .filter(({ kind }) => kind === 'city')
    .sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));

  return (
    <>
      {recentPlaces.length > 0 && (
        <Group title={t('area.recent')}>
          {recentPlaces.map(place => (
            <PlaceRow
              key={`${place.kind} ${place.lat} ${place.lon}`}
              place={place}
              icon={History}
              isCurrent={place === currentPlace}
              onChoose={onChoose}
            />
          ))}
        </Group>
      )}
      <Stack gap="xs">
        <SectionTitle>{t('area.mainTowns')}</SectionTitle>
        <ChipRow>
          {mainTowns.map(town => (
            <Chip
              key={town.name}
              label={getPlaceName(town, language)}
              onPress={() => onChoose(town)}
            />
          ))}
        </ChipRow>
      </Stack>
    </>
  );
}
