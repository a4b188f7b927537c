import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SectionTitle, Text } from '../../components/ui';
import { pickLocalized } from '../../i18n/localizedText';
import { useLanguage } from '../../i18n/useLanguage';
import type { ReferencePoint } from '../../nearby/useReferencePoint';
import type { SearchPage } from '../../search/searchChurches';
import { SPACING } from '../../theme/tokens';

interface ResultsHeaderProps {
  page: SearchPage;
  filterSummary: string;
  referencePoint: ReferencePoint | null;
}

export function ResultsHeader({
  page,
  filterSummary,
  referencePoint,
}: ResultsHeaderProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();

  function describeOrder(): string {
    if (!referencePoint) {
      return t('search.order.alphabetical');
    }
    const { source, nameEn, nameAr } = referencePoint;
    return source === 'area'
      ? t('search.order.nearArea', {
          area: pickLocalized(language, nameEn, nameAr),
        })
      : t('search.order.nearDevice');
  }

  return (
    <View style={styles.header}>
      {filterSummary ? (
        <Text weight="semibold" style={styles.summary}>
          {filterSummary}
        </Text>
      ) : null}
      <SectionTitle aria-live="polite">
        {page.totalCount === null
          ? t('search.moreThanCount', { total: page.results.length })
          : t('search.churchCount', { count: page.totalCount })}
      </SectionTitle>
      <Text variant="caption" color="textSecondary">
        {describeOrder()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { width: '100%' },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingBottom: SPACING.sm,
  },
});
