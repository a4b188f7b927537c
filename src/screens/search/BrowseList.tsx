import ChurchIcon from 'lucide-react-native/icons/church';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { getName } from '../../catalogue/names';
import { LastUpdatedBanner } from '../../components/church/LastUpdatedBanner';
import { EmptyState, LIST_CONTENT_STYLE } from '../../components/ui';
import { useLanguage } from '../../i18n/useLanguage';
import type { Facets, GroupingFacet } from '../../search/listFacets';
import type { SearchFilters } from '../../search/searchFilters';
import { SPACING } from '../../theme/tokens';
import { BrowseSection, type BrowseItem } from './BrowseSection';

interface BrowseListProps {
  facets: Facets;
  onSelect(changes: Partial<SearchFilters>): void;
}

export function BrowseList({ facets, onSelect }: BrowseListProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const otherLanguage = language === 'ar' ? 'en' : 'ar';
  const { denominations, groupings } = facets;

  const mainDenomination = denominations.at(0)?.denomination;
  const orders = groupings.filter(({ grouping }) => grouping.kind === 'order');
  const mainDioceses = groupings.filter(
    ({ grouping, denomination }) =>
      grouping.kind === 'diocese' && denomination === mainDenomination,
  );
  const otherGroupings = groupings.filter(
    facet => !orders.includes(facet) && !mainDioceses.includes(facet),
  );

  function toItem(
    record: GroupingFacet['grouping' | 'denomination'],
    churchCount: number,
  ): BrowseItem {
    const title = getName(record, language);
    return {
      id: record.id,
      title,
      subtitle: getName(record, otherLanguage),
      churchCount,
    };
  }

  const toGroupingItem = (facet: GroupingFacet) =>
    toItem(facet.grouping, facet.churchCount);
  const selectGrouping = (groupingId: string) => onSelect({ groupingId });

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    >
      <LastUpdatedBanner />
      {mainDenomination ? (
        <BrowseSection
          title={t('search.browse.dioceses', {
            denomination: getName(mainDenomination, language),
          })}
          items={mainDioceses.map(toGroupingItem)}
          onSelect={selectGrouping}
        />
      ) : (
        <EmptyState
          icon={ChurchIcon}
          title={t('search.browse.emptyTitle')}
          message={t('search.browse.emptyMessage')}
        />
      )}
      <BrowseSection
        title={t('search.browse.orders')}
        items={orders.map(toGroupingItem)}
        onSelect={selectGrouping}
      />
      <BrowseSection
        title={t('search.browse.denominations')}
        items={denominations.map(facet =>
          toItem(facet.denomination, facet.churchCount),
        )}
        onSelect={denominationId => onSelect({ denominationId })}
      />
      <BrowseSection
        title={t('search.browse.otherGroupings')}
        items={otherGroupings.map(facet => ({
          ...toGroupingItem(facet),
          subtitle: getName(facet.denomination, language),
        }))}
        onSelect={selectGrouping}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...LIST_CONTENT_STYLE, gap: SPACING.xl },
});
