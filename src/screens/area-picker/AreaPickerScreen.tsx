import { findExactPlace, getPlaceIndex, type Place } from '@naqous/domain';
import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button, IconButton, Screen, SearchField } from '../../components/ui';
import { addRecentPlace } from '../../places/recentPlacesStore';
import { useServices } from '../../platform/services';
import { useBackgroundIndexing } from '../../search/useBackgroundIndexing';
import { updateSettings } from '../../settings/settingsStore';
import { useTheme } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { DeviceLocationSection } from './DeviceLocationSection';
import { PlaceResults } from './PlaceResults';
import { SuggestedPlaces } from './SuggestedPlaces';

export function AreaPickerScreen(): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const navigation = useNavigation();
  const { places } = useServices();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  useBackgroundIndexing(getPlaceIndex(places));

  /** A position can arrive after the user has left, and a row can be tapped twice. */
  function closePicker(): void {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function choosePlace(place: Place): void {
    const { name, nameAr, lat, lon } = place;
    updateSettings({ areaOverride: { name, nameAr, lat, lon } });
    addRecentPlace(place);
    closePicker();
  }

  function submitQuery(): void {
    Keyboard.dismiss();
    const place = findExactPlace(places, query);
    if (place) {
      choosePlace(place);
    }
  }

  const toolbar = (
    <View style={styles.toolbar}>
      <View style={styles.field}>
        <SearchField
          autoFocus
          placeholder={t('area.placeholder')}
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={submitQuery}
        />
      </View>
      {isLargeText ? (
        <IconButton
          glyph={Search}
          color="accent"
          isFloating
          label={t('common.search')}
          onPress={submitQuery}
        />
      ) : (
        <Button label={t('common.search')} onPress={submitQuery} />
      )}
    </View>
  );

  return (
    <Screen title={t('area.title')} toolbar={toolbar}>
      {deferredQuery === '' ? (
        <>
          <DeviceLocationSection onLocated={closePicker} />
          <SuggestedPlaces onChoose={choosePlace} />
        </>
      ) : (
        <PlaceResults
          query={deferredQuery}
          onChoose={choosePlace}
          onClear={() => setQuery('')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  field: { flex: 1 },
});
