import { useFocusEffect, useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Star from 'lucide-react-native/icons/star';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import type { LocalCatalogue } from '../../catalogue/catalogue';
import { DefaultTypesChip } from '../../components/church/DefaultTypesChip';
import { FavouriteButton } from '../../components/church/FavouriteButton';
import { LastUpdatedBanner } from '../../components/church/LastUpdatedBanner';
import { NextServiceRow } from '../../components/church/NextServiceRow';
import {
  EmptyState,
  GroupItem,
  LIST_CONTENT_STYLE,
  Skeleton,
} from '../../components/ui';
import {
  favouritesStore,
  type Favourite,
} from '../../favourites/favouritesStore';
import { listFavouriteEntries } from '../../favourites/listFavouriteEntries';
import { SPACING } from '../../theme/tokens';

function NoFavourites(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = favouritesStore.useStore(state => state.status);
  switch (status) {
    case 'loading':
      return <Skeleton rowCount={3} />;
    case 'failed':
      return (
        <EmptyState
          icon={CircleAlert}
          title={t('favourites.readFailedTitle')}
          message={t('favourites.readFailedMessage')}
          action={{ label: t('common.retry'), onPress: favouritesStore.flush }}
        />
      );
    case 'loaded':
      return (
        <EmptyState
          icon={Star}
          title={t('favourites.emptyTitle')}
          message={t('favourites.emptyMessage')}
          action={{
            label: t('favourites.emptyAction'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Home' }),
          }}
        />
      );
  }
}

export function FavouritesList({
  catalogue,
}: {
  catalogue: LocalCatalogue;
}): ReactNode {
  const favourites = favouritesStore.useStore(state => state.value);
  // An unstarred row stays until the user leaves, so that a slip can be undone.
  const [retained, setRetained] = useState<Favourite[] | null>(null);
  useFocusEffect(useCallback(() => () => setRetained(null), []));
  const entries = listFavouriteEntries(catalogue, retained ?? favourites);

  return (
    <FlatList
      data={entries}
      keyExtractor={entry => entry.church.id}
      renderItem={({ item, index }) => (
        <GroupItem index={index} count={entries.length}>
          <NextServiceRow
            entry={item}
            trailing={
              <FavouriteButton
                church={item.church}
                onRemove={() => setRetained(retained ?? favourites)}
              />
            }
          />
        </GroupItem>
      )}
      ListHeaderComponent={
        <>
          <LastUpdatedBanner style={styles.banner} />
          {entries.length > 0 && <DefaultTypesChip style={styles.chip} />}
        </>
      }
      ListEmptyComponent={NoFavourites}
      contentContainerStyle={LIST_CONTENT_STYLE}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: SPACING.md },
  chip: { marginBottom: SPACING.sm },
});
