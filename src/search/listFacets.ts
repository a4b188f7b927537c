import { normalizeText, UNSPECIFIED_DENOMINATION_CODE } from '@naqous/domain';
import type { Denomination, Grouping } from '../api/types';
import type { LocalCatalogue } from '../catalogue/catalogue';
import { getName } from '../catalogue/names';
import type { Language } from '../i18n/language';

interface DenominationFacet {
  denomination: Denomination;
  churchCount: number;
}

export interface GroupingFacet {
  grouping: Grouping;
  denomination: Denomination;
  churchCount: number;
}

export interface Facets {
  /** Largest first. */
  denominations: DenominationFacet[];
  /** In the order of their denominations, then by name. */
  groupings: GroupingFacet[];
}

function countChurchesByGrouping(
  catalogue: LocalCatalogue,
): Map<string, number> {
  const counts = new Map<string, number>();
  catalogue.churches.forEach(({ groupingId }) =>
    counts.set(groupingId, (counts.get(groupingId) ?? 0) + 1),
  );
  return counts;
}

/**
 * Lists what a visitor can browse and filter by: whatever has a church, except
 * the unassigned groupings and unspecified denomination that hold imports.
 */
export function listFacets(
  catalogue: LocalCatalogue,
  language: Language,
): Facets {
  const counts = countChurchesByGrouping(catalogue);
  const getSortKey = (grouping: Grouping) =>
    normalizeText(getName(grouping, language));
  const sortedGroupings = Array.from(catalogue.groupings.values()).sort(
    (first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1),
  );

  function listGroupingFacets(denomination: Denomination): GroupingFacet[] {
    return sortedGroupings
      .filter(grouping => grouping.denominationId === denomination.id)
      .map(grouping => ({
        grouping,
        denomination,
        churchCount: counts.get(grouping.id) ?? 0,
      }))
      .filter(({ churchCount }) => churchCount > 0);
  }

  const denominations = Array.from(catalogue.denominations.values())
    .map(denomination => ({
      denomination,
      churchCount: listGroupingFacets(denomination).reduce(
        (sum, { churchCount }) => sum + churchCount,
        0,
      ),
    }))
    .filter(({ churchCount }) => churchCount > 0)
    .sort((first, second) => second.churchCount - first.churchCount);

  return {
    denominations: denominations.filter(
      ({ denomination }) => denomination.code !== UNSPECIFIED_DENOMINATION_CODE,
    ),
    groupings: denominations
      .flatMap(({ denomination }) => listGroupingFacets(denomination))
      .filter(({ grouping }) => !grouping.isUnassigned),
  };
}
