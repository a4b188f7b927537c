import { useDeferredValue, useMemo, useState } from 'react';
import type { StaffChurchSummary } from '../api/types';
import { getName } from '../catalogue/names';
import { useLanguage } from '../i18n/useLanguage';
import { useServices } from '../platform/services';
import { matchChurches } from '../search/matchChurches';
import {
  getDistrictFacet,
  getTownFacet,
  listDistinctFacets,
  type Facet,
} from './churchFacets';
import { listChurchFlags, type ChurchFlag } from './churchFlags';
import { useGroupings } from './useGroupings';

interface ChurchCriteria {
  query: string;
  district: string | null;
  town: string | null;
  groupingId: string | null;
  flag: ChurchFlag | null;
}

export interface ChurchFilter {
  /** The matching churches, sorted by name. */
  churches: StaffChurchSummary[];
  criteria: ChurchCriteria;
  districts: Facet[];
  /** The towns of the chosen district, or all. */
  towns: Facet[];
  isActive: boolean;
  update(changes: Partial<ChurchCriteria>): void;
  clear(): void;
}

const NO_CRITERIA: ChurchCriteria = {
  query: '',
  district: null,
  town: null,
  groupingId: null,
  flag: null,
};

/** `allChurches` must keep its identity between renders, since its index is cached. */
export function useChurchFilter(
  allChurches: readonly StaffChurchSummary[],
): ChurchFilter {
  const language = useLanguage();
  const { places } = useServices();
  const { all: groupingOptions } = useGroupings();
  const [criteria, setCriteria] = useState(NO_CRITERIA);
  const { district, town, groupingId, flag } = criteria;
  const query = useDeferredValue(criteria.query).trim();

  const groupings = useMemo(
    () => groupingOptions.map(option => option.grouping),
    [groupingOptions],
  );
  const entries = useMemo(() => {
    const collator = new Intl.Collator(language);
    return allChurches
      .map(church => ({
        church,
        name: getName(church, language),
        town: getTownFacet(church, language),
        district: getDistrictFacet(church, places, language),
      }))
      .sort((first, second) => collator.compare(first.name, second.name));
  }, [allChurches, language, places]);
  const districtEntries = useMemo(
    () =>
      entries.filter(entry => !district || entry.district?.value === district),
    [district, entries],
  );

  const churches = useMemo(() => {
    const matches = query
      ? new Set(matchChurches(allChurches, groupings, query))
      : null;
    return districtEntries
      .filter(entry => !town || entry.town?.value === town)
      .map(entry => entry.church)
      .filter(church => !groupingId || church.groupingId === groupingId)
      .filter(church => !flag || listChurchFlags(church).includes(flag))
      .filter(church => !matches || matches.has(church));
  }, [allChurches, districtEntries, flag, groupingId, groupings, query, town]);

  return {
    churches,
    criteria,
    districts: useMemo(
      () => listDistinctFacets(entries.map(entry => entry.district)),
      [entries],
    ),
    towns: useMemo(
      () => listDistinctFacets(districtEntries.map(entry => entry.town)),
      [districtEntries],
    ),
    isActive: Object.values(criteria).some(Boolean),
    update: changes => setCriteria(current => ({ ...current, ...changes })),
    clear: () => setCriteria(NO_CRITERIA),
  };
}
