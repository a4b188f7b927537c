import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogueStore } from '../../catalogue/catalogueStore';
import { CataloguePlaceholder } from '../../components/church/CataloguePlaceholder';
import { Screen } from '../../components/ui';
import { CatalogueSearch } from './CatalogueSearch';

export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const catalogue = useCatalogueStore(state => state.catalogue);
  if (catalogue) {
    return <CatalogueSearch catalogue={catalogue} />;
  }
  return (
    <Screen isTabRoot title={t('search.title')}>
      <CataloguePlaceholder />
    </Screen>
  );
}
