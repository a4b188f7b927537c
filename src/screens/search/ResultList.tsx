import { getDistanceM } from '@naqous/domain';
import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, type ListRenderItemInfo } from 'react-native';
import { ChurchRow } from '../../components/church/ChurchRow';
import { LastUpdatedBanner } from '../../components/church/LastUpdatedBanner';
import {
  Banner,
  EmptyState,
  GroupItem,
  LIST_CONTENT_STYLE,
} from '../../components/ui';
import type { ReferencePoint } from '../../nearby/useReferencePoint';
import type { SearchRequest, SearchResult } from '../../search/searchChurches';
import {
  hasFilters,
  NO_FILTERS,
  NO_SERVICE_FILTERS,
  type SearchFilters,
} from '../../search/searchFilters';
import { SPACING } from '../../theme/tokens';
import { ResultsHeader } from './ResultsHeader';
import { useSearchPage } from './useSearchPage';

interface ResultListProps {
  request: Omit<SearchRequest, 'limit'>;
  filterSummary: string;
  referencePoint: ReferencePoint | null;
  onChangeFilters(changes: Partial<SearchFilters>): void;
  onReset(): void;
}

export function ResultList({
  request,
  filterSummary,
  referencePoint,
  onChangeFilters,
  onReset,
}: ResultListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { page, loadMore } = useSearchPage(request);
  const { results, excludedCount } = page;
  const showExcluded = () => onChangeFilters(NO_SERVICE_FILTERS);

  function renderResult({
    item,
    index,
  }: ListRenderItemInfo<SearchResult>): ReactElement {
    const { church } = item.entry;
    const travel = referencePoint
      ? { straightLineM: getDistanceM(referencePoint, church), route: null }
      : undefined;
    return (
      <GroupItem index={index} count={results.length}>
        <ChurchRow
          entry={item.entry}
          occurrence={item.occurrence}
          now={request.now}
          travel={travel}
          onPress={() =>
            navigation.navigate('ChurchDetail', { churchId: church.id })
          }
        />
      </GroupItem>
    );
  }

  const excludedNotice = excludedCount > 0 && (
    <Banner
      tone="accent"
      message={t('search.excluded', { count: excludedCount })}
      action={{ label: t('search.showExcluded'), onPress: showExcluded }}
      style={styles.footer}
    />
  );

  const emptyState = (
    <EmptyState
      icon={SearchX}
      title={t('search.empty.title')}
      message={
        filterSummary
          ? t('search.empty.filters', { filters: filterSummary })
          : t('search.empty.spellingHint')
      }
      action={
        hasFilters(request.filters)
          ? {
              label: t('search.empty.clearFilters'),
              onPress: () => onChangeFilters(NO_FILTERS),
            }
          : { label: t('search.empty.browse'), onPress: onReset }
      }
    />
  );

  return (
    <FlatList
      data={results}
      keyExtractor={({ entry }) => entry.church.id}
      renderItem={renderResult}
      onEndReached={loadMore}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={LIST_CONTENT_STYLE}
      ListHeaderComponent={
        <>
          <LastUpdatedBanner style={styles.banner} />
          {results.length > 0 && (
            <ResultsHeader
              page={page}
              filterSummary={filterSummary}
              referencePoint={referencePoint}
            />
          )}
        </>
      }
      ListEmptyComponent={emptyState}
      ListFooterComponent={excludedNotice || null}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: SPACING.md },
  footer: { marginTop: SPACING.md },
});
