import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipRow } from '../../components/ui';
import type { SearchFilters } from '../../search/searchFilters';
import { FilterChip, MultiFilterChip } from './FilterChip';
import type { FilterOptions } from './useFilterOptions';

interface FilterBarProps {
  filters: SearchFilters;
  options: FilterOptions;
  onChange(changes: Partial<SearchFilters>): void;
}

export function FilterBar({
  filters,
  options,
  onChange,
}: FilterBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipRow isScrollable>
      <FilterChip
        title={t('search.filters.day')}
        anyLabel={t('search.filters.anyDay')}
        options={options.date}
        value={filters.date}
        onChange={date => onChange({ date })}
      />
      <MultiFilterChip
        title={t('search.filters.prayer')}
        subtitle={t('search.filters.prayerHint')}
        options={options.eventTypes}
        values={filters.eventTypes}
        onChange={eventTypes => onChange({ eventTypes })}
      />
      <FilterChip
        title={t('search.filters.denomination')}
        anyLabel={t('search.filters.anyDenomination')}
        options={options.denominationId}
        value={filters.denominationId}
        onChange={denominationId =>
          onChange({ denominationId, groupingId: null })
        }
      />
      <FilterChip
        title={t('search.filters.grouping')}
        anyLabel={t('search.filters.anyGrouping')}
        options={options.groupingId}
        value={filters.groupingId}
        onChange={groupingId => onChange({ groupingId })}
      />
      <FilterChip
        title={t('search.filters.timeOfDay')}
        anyLabel={t('search.filters.anyTime')}
        options={options.timeOfDay}
        value={filters.timeOfDay}
        onChange={timeOfDay => onChange({ timeOfDay })}
      />
      <FilterChip
        title={t('search.filters.language')}
        anyLabel={t('search.filters.anyLanguage')}
        options={options.serviceLanguage}
        value={filters.serviceLanguage}
        onChange={serviceLanguage => onChange({ serviceLanguage })}
      />
    </ChipRow>
  );
}
