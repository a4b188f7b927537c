import type { Choice } from '../../components/ui';
import { joinDetails } from '../../i18n/localizedText';
import type { SearchFilters } from '../../search/searchFilters';
import type { FilterOptions } from './useFilterOptions';

export function getSelectedLabels<Value>(
  options: Choice<Value>[],
  values: readonly (Value | null)[],
): string[] {
  return options
    .filter(option => values.includes(option.value))
    .map(option => option.label);
}

/** Names the filters that apply, since their chips can be scrolled out of view. */
export function describeFilters(
  filters: SearchFilters,
  options: FilterOptions,
): string {
  return joinDetails([
    ...getSelectedLabels(options.groupingId, [filters.groupingId]),
    ...getSelectedLabels(options.denominationId, [filters.denominationId]),
    ...getSelectedLabels(options.eventTypes, filters.eventTypes),
    ...getSelectedLabels(options.date, [filters.date]),
    ...getSelectedLabels(options.timeOfDay, [filters.timeOfDay]),
    ...getSelectedLabels(options.serviceLanguage, [filters.serviceLanguage]),
  ]);
}
