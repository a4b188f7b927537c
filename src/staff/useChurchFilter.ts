import { useDeferredValue, useMemo, useState } from 'react';
import type { StaffChurchSummary } from '../api/types';
import { useLanguage } from '../i18n/useLanguage';
import { useServices } from '../platform/services';
import {
  createChurchListing,
  NO_CRITERIA,
  type ChurchCriteria,
  type ChurchListing,
} from './churchListing';
import { useGroupings } from './useGroupings';

export interface ChurchFilter extends Pick<
  ChurchListing,
  'listDistricts' | 'listTowns'
> {
  /** The matching churches, sorted by name. */
  churches: StaffChurchSummary[];
  criteria: ChurchCriteria;
  isActive: boolean;
  update(changes: Partial<ChurchCriteria>): void;
  clear(): void;
}

/** `allChurches` must keep its identity between renders, since its index is cached. */
export function useChurchFilter(
  allChurches: readonly StaffChurchSummary[],
): ChurchFilter {
  const language = useLanguage();
  const { places } = useServices();
  const { all: groupingOptions } = useGroupings();
  const [criteria, setCriteria] = useState(NO_CRITERIA);
  const deferredCriteria = useDeferredValue(criteria);

  const listing = useMemo(
    () =>
      createChurchListing({
        churches: allChurches,
        groupings: groupingOptions.map(option => option.grouping),
        places,
        language,
      }),
    [allChurches, groupingOptions, language, places],
  );
  const churches = useMemo(
    () => listing.filterChurches(deferredCriteria),
    [deferredCriteria, listing],
  );

  return {
    churches,
    criteria,
    listDistricts: listing.listDistricts,
    listTowns: listing.listTowns,
    isActive: Object.values(criteria).some(Boolean),
    update: changes => setCriteria(current => ({ ...current, ...changes })),
    clear: () => setCriteria(NO_CRITERIA),
  };
}
