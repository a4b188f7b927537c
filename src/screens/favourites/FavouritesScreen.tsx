import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useCatalogueStore } from '../../catalogue/catalogueStore';
import { CataloguePlaceholder } from '../../components/church/CataloguePlaceholder';
import { LIST_CONTENT_STYLE, Screen } from '../../components/ui';
import { FavouritesList } from './FavouritesList';

export function FavouritesScreen(): ReactNode {
  const { t } = useTranslation();
  const catalogue = useCatalogueStore(state => state.catalogue);
  return (
    <Screen title={t('common.tabs.favourites')} isTabRoot isScrollable={false}>
      {catalogue ? (
        <FavouritesList catalogue={catalogue} />
      ) : (
        <ScrollView contentContainerStyle={LIST_CONTENT_STYLE}>
          <CataloguePlaceholder />
        </ScrollView>
      )}
    </Screen>
  );
}
