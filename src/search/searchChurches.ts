import { getDistanceM, type Coordinates, type TextIndex } from '@naqous/domain';
import type { Church } from '../api/types';
import {
  getChurchEntry,
  type ChurchEntry,
  type LocalCatalogue,
} from '../catalogue/catalogue';
import type { Occurrence } from '../schedule/occurrence';
import { createServiceFinder } from './createServiceFinder';
import { createChurchIndex, findInChurchIndex } from './matchChurches';
import { hasServiceFilters, type SearchFilters } from './searchFilters';

export const RESULT_PAGE_SIZE = 100;

export interface SearchRequest {
  catalogue: LocalCatalogue;
  /** All of the catalogue's churches, in the order that results take. */
  orderedChurches: readonly Church[];
  query: string;
  filters: SearchFilters;
  now: Date;
  limit: number;
}

export interface SearchResult {
  entry: ChurchEntry;
  /** The next service that meets the filters. */
  occurrence: Occurrence | null;
}

export interface SearchPage {
  results: SearchResult[];
  hasMore: boolean;
  /** Null when only expanding the remaining churches' schedules could tell. */
  totalCount: number | null;
  /** Churches that match in all but their services; 0 until the last page. */
  excludedCount: number;
}

const indexCache = new WeakMap<LocalCatalogue, TextIndex<Church>>();

export function getCatalogueIndex(
  catalogue: LocalCatalogue,
): TextIndex<Church> {
  let index = indexCache.get(catalogue);
  if (!index) {
    const { churches, groupings, denominations } = catalogue;
    const churchList = Array.from(churches.values());
    index = createChurchIndex(churchList, groupings, denominations);
    indexCache.set(catalogue, index);
  }
  return index;
}

/**
 * Each key holds a distance in metres and an index, so that the engine can sort
 * numbers without calling a comparison function n log n times.
 */
export function sortChurchesByDistance(
  catalogue: LocalCatalogue,
  origin: Coordinates,
): Church[] {
  const churches = Array.from(catalogue.churches.values());
  const keys = churches.map(
    (church, index) =>
      Math.round(getDistanceM(origin, church)) * churches.length + index,
  );
  const sortedKeys = new Float64Array(keys).sort();
  return churches.map(
    (_, rank) => churches[sortedKeys[rank] % churches.length],
  );
}

function listCandidates(request: SearchRequest): Church[] {
  const { catalogue, orderedChurches, query, filters } = request;
  const { denominationId, groupingId } = filters;
  const matches = findInChurchIndex(getCatalogueIndex(catalogue), query);
  if (matches?.length === 0) {
    return [];
  }
  const matchSet = matches && new Set(matches);
  return orderedChurches.filter(
    church =>
      (!matchSet || matchSet.has(church)) &&
      (!groupingId || church.groupingId === groupingId) &&
      (!denominationId ||
        catalogue.groupings.get(church.groupingId)?.denominationId ===
          denominationId),
  );
}

/** Returns the first `limit` results, and expands no schedule beyond them. */
export function searchChurches(request: SearchRequest): SearchPage {
  const { catalogue, filters, now, limit } = request;
  const candidates = listCandidates(request);
  const requiresService = hasServiceFilters(filters);
  const { mayHaveService, findService } = createServiceFinder(filters, now);
  const results: SearchResult[] = [];

  for (const church of candidates) {
    if (requiresService && !mayHaveService(church)) {
      continue;
    }
    const entry = getChurchEntry(catalogue, church);
    const occurrence = findService(entry);
    if (requiresService && !occurrence) {
      continue;
    }
    if (results.length === limit) {
      const totalCount = requiresService ? null : candidates.length;
      return { results, hasMore: true, totalCount, excludedCount: 0 };
    }
    results.push({ entry, occurrence });
  }
  return {
    results,
    hasMore: false,
    totalCount: results.length,
    excludedCount: candidates.length - results.length,
  };
}
