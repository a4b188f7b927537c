import { findNearestTown, normalizeText, type Place } from '@naqous/domain';
import type { Grouping, StaffChurchSummary } from '../api/types';
import { indexById } from '../catalogue/catalogue';
import { getTownName } from '../catalogue/names';
import { sortChurchesByName } from '../catalogue/sortChurchesByName';
import type { Language } from '../i18n/language';
import { pickLocalized } from '../i18n/localizedText';
import { matchChurches } from '../search/matchChurches';
import { listChurchFlags, type ChurchFlag } from './churchFlags';

interface Facet {
  value: string;
  label: string;
}

export interface ChurchCriteria {
  query: string;
  district: string | null;
  town: string | null;
  groupingId: string | null;
  flag: ChurchFlag | null;
}

export const NO_CRITERIA: ChurchCriteria = {
  query: '',
  district: null,
  town: null,
  groupingId: null,
  flag: null,
};

/** A staff member's churches, with what filtering them needs computed on first use. */
export interface ChurchListing {
  /** Sorted by name. */
  filterChurches(criteria: ChurchCriteria): StaffChurchSummary[];
  listDistricts(): Facet[];
  /** The towns of `district`, or all for null. */
  listTowns(district: string | null): Facet[];
}

interface ListingOptions {
  churches: readonly StaffChurchSummary[];
  groupings: readonly Grouping[];
  places: readonly Place[];
  language: Language;
}

function memoize<Key, Value>(
  compute: (key: Key) => Value,
): (key: Key) => Value {
  const values = new Map<Key, Value>();
  return key => {
    if (!values.has(key)) {
      values.set(key, compute(key));
    }
    return values.get(key) as Value;
  };
}

export function createChurchListing({
  churches,
  groupings,
  places,
  language,
}: ListingOptions): ChurchListing {
  const sortedChurches = sortChurchesByName(
    { churches: indexById(churches) },
    language,
  );
  const normalizeName = memoize(normalizeText);
  // A church stores no district, so it takes that of the nearest town.
  const getNearestTown = memoize((church: StaffChurchSummary) =>
    findNearestTown(places, church),
  );

  function getTownKey(church: StaffChurchSummary): string {
    return normalizeName(getTownName(church, 'en'));
  }

  function filterChurches({
    query,
    district,
    town,
    groupingId,
    flag,
  }: ChurchCriteria): StaffChurchSummary[] {
    const matches = query
      ? matchChurches(sortedChurches, groupings, query)
      : sortedChurches;
    return matches.filter(
      church =>
        (!groupingId || church.groupingId === groupingId) &&
        (!flag || listChurchFlags(church).includes(flag)) &&
        (!town || getTownKey(church) === town) &&
        (!district || getNearestTown(church)?.district === district),
    );
  }

  function sortFacets(labelsByValue: Map<string, string>): Facet[] {
    return Array.from(labelsByValue, ([value, label]) => ({
      value,
      label,
    })).sort((first, second) =>
      normalizeName(first.label) < normalizeName(second.label) ? -1 : 1,
    );
  }

  function listDistricts(): Facet[] {
    const labels = new Map<string, string>();
    for (const town of sortedChurches.map(getNearestTown)) {
      if (town) {
        const { district, districtAr } = town;
        labels.set(district, pickLocalized(language, district, districtAr));
      }
    }
    return sortFacets(labels);
  }

  function listTowns(district: string | null): Facet[] {
    const labels = new Map<string, string>();
    for (const church of filterChurches({ ...NO_CRITERIA, district })) {
      labels.set(getTownKey(church), getTownName(church, language));
    }
    labels.delete('');
    return sortFacets(labels);
  }

  return {
    filterChurches,
    listDistricts: memoize<void, Facet[]>(listDistricts),
    listTowns: memoize(listTowns),
  };
}
