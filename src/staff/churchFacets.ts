import { findNearestTown, normalizeText, type Place } from '@naqous/domain';
import type { StaffChurchSummary } from '../api/types';
import { getTownName } from '../catalogue/names';
import type { Language } from '../i18n/language';
import { pickLocalized } from '../i18n/localizedText';

export interface Facet {
  value: string;
  label: string;
}

export function getTownFacet(
  church: StaffChurchSummary,
  language: Language,
): Facet | null {
  const value = normalizeText(getTownName(church, 'en'));
  return value ? { value, label: getTownName(church, language) } : null;
}

/** A church stores no district, so it takes that of the nearest town. */
export function getDistrictFacet(
  church: StaffChurchSummary,
  places: readonly Place[],
  language: Language,
): Facet | null {
  const town = findNearestTown(places, church);
  return (
    town && {
      value: town.district,
      label: pickLocalized(language, town.district, town.districtAr),
    }
  );
}

/** Returns one facet per value, sorted by label. */
export function listDistinctFacets(facets: (Facet | null)[]): Facet[] {
  const facetsByValue = new Map<string, Facet>();
  facets.forEach(facet => facet && facetsByValue.set(facet.value, facet));
  const collator = new Intl.Collator();
  return Array.from(facetsByValue.values()).sort((first, second) =>
    collator.compare(first.label, second.label),
  );
}
