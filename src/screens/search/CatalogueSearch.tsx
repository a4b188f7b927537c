import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import type { LocalCatalogue } from '../../catalogue/catalogue';
import { sortChurchesByName } from '../../catalogue/sortChurchesByName';
import {
  Button,
  Screen,
  SearchField,
  useBackButton,
} from '../../components/ui';
import { useLanguage } from '../../i18n/useLanguage';
import { useReferencePoint } from '../../nearby/useReferencePoint';
import { listFacets } from '../../search/listFacets';
import {
  getCatalogueIndex,
  sortChurchesByDistance,
} from '../../search/searchChurches';
import { useBackgroundIndexing } from '../../search/useBackgroundIndexing';
import { useTheme } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { useNow } from '../../time/nowStore';
import { BrowseList } from './BrowseList';
import { FilterBar } from './FilterBar';
import { describeFilters } from './filterLabels';
import { ResultList } from './ResultList';
import { useFilterOptions } from './useFilterOptions';
import { useSearchFilters } from './useSearchFilters';

export function CatalogueSearch({
  catalogue,
}: {
  catalogue: LocalCatalogue;
}): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { isLargeText } = useTheme();
  const now = useNow();
  const referencePoint = useReferencePoint();
  const [typedQuery, setTypedQuery] = useState('');
  const query = useDeferredValue(typedQuery.trim());
  const { filters, hasChosenFilters, updateFilters, resetFilters } =
    useSearchFilters(catalogue, now);
  const facets = useMemo(
    () => listFacets(catalogue, language),
    [catalogue, language],
  );
  const filterOptions = useFilterOptions(facets, filters.denominationId, now);
  const orderedChurches = useMemo(
    () =>
      referencePoint
        ? sortChurchesByDistance(catalogue, referencePoint)
        : sortChurchesByName(catalogue, language),
    [catalogue, language, referencePoint],
  );
  useBackgroundIndexing(getCatalogueIndex(catalogue));
  const isSearching = query !== '' || hasChosenFilters;

  function resetSearch(): void {
    setTypedQuery('');
    resetFilters();
  }

  useBackButton(isSearching, resetSearch);

  return (
    <Screen
      isTabRoot
      isScrollable={false}
      title={t('search.title')}
      headerAction={
        isSearching && (
          <Button
            variant="plain"
            style={styles.reset}
            label={t('search.reset')}
            onPress={resetSearch}
          />
        )
      }
      toolbar={
        <>
          <SearchField
            placeholder={t(
              isLargeText ? 'search.shortPlaceholder' : 'search.placeholder',
            )}
            value={typedQuery}
            onChangeText={setTypedQuery}
            onSubmitEditing={Keyboard.dismiss}
          />
          <FilterBar
            filters={filters}
            options={filterOptions}
            onChange={updateFilters}
          />
        </>
      }
    >
      {isSearching ? (
        <ResultList
          // A new search starts at the top of its first page.
          key={JSON.stringify([query, filters])}
          request={{ catalogue, orderedChurches, query, filters, now }}
          filterSummary={describeFilters(filters, filterOptions)}
          referencePoint={referencePoint}
          onChangeFilters={updateFilters}
          onReset={resetSearch}
        />
      ) : (
        <BrowseList facets={facets} onSelect={updateFilters} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Cancels the button's padding, so that the header keeps its height when it appears.
  reset: { marginVertical: -SPACING.sm, marginEnd: -SPACING.lg },
});
