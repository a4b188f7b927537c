import { useMemo, useState } from 'react';
import type { LocalCatalogue } from '../../catalogue/catalogue';
import { listWindowDates } from '../../schedule/window';
import {
  hasFilters,
  NO_FILTERS,
  type SearchFilters,
} from '../../search/searchFilters';
import { useSetting } from '../../settings/settingsStore';

interface SearchFilterState {
  filters: SearchFilters;
  /** False while only the default types apply, which alone do not start a search. */
  hasChosenFilters: boolean;
  updateFilters(changes: Partial<SearchFilters>): void;
  /** Returns to the default types and nothing else. */
  resetFilters(): void;
}

/** Drops a day that has passed, and a record that a sync has removed. */
function dropStaleFilters(
  filters: SearchFilters,
  catalogue: LocalCatalogue,
  now: Date,
): SearchFilters {
  const { date, denominationId, groupingId } = filters;
  return {
    ...filters,
    date: listWindowDates(now).find(windowDate => windowDate === date) ?? null,
    denominationId:
      catalogue.denominations.get(denominationId ?? '')?.id ?? null,
    groupingId: catalogue.groupings.get(groupingId ?? '')?.id ?? null,
  };
}

export function useSearchFilters(
  catalogue: LocalCatalogue,
  now: Date,
): SearchFilterState {
  const defaultTypes = useSetting('defaultTypes');
  const [choices, setChoices] = useState<Partial<SearchFilters>>({});

  return useMemo(() => {
    const chosen = dropStaleFilters(
      { ...NO_FILTERS, ...choices },
      catalogue,
      now,
    );
    return {
      filters: { ...chosen, eventTypes: choices.eventTypes ?? defaultTypes },
      hasChosenFilters: hasFilters(chosen),
      updateFilters: changes =>
        setChoices(current => ({ ...current, ...changes })),
      resetFilters: () => setChoices({}),
    };
  }, [catalogue, choices, defaultTypes, now]);
}
