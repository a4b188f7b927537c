import type { Catalogue } from '../api/types';
import { indexById, type LocalCatalogue } from './catalogue';

/** The server's catalogue as of `cursor`. */
export interface Replica {
  catalogue: LocalCatalogue;
  cursor: string;
  timeZoneRules: string | null;
}

const EMPTY_REPLICA: Replica = {
  catalogue: {
    churches: new Map(),
    groupings: new Map(),
    denominations: new Map(),
  },
  cursor: '',
  timeZoneRules: null,
};

function changesCatalogue(page: Catalogue): boolean {
  return Boolean(
    page.churches.length > 0 ||
    page.removedChurchIds.length > 0 ||
    page.groupings ||
    page.denominations ||
    page.timeZoneRules,
  );
}

function applyChanges(
  catalogue: LocalCatalogue,
  pages: readonly Catalogue[],
): LocalCatalogue {
  const churches = new Map(catalogue.churches);
  let { groupings, denominations } = catalogue;
  for (const page of pages) {
    page.churches.forEach(church => churches.set(church.id, church));
    page.removedChurchIds.forEach(churchId => churches.delete(churchId));
    if (page.groupings) {
      groupings = indexById(page.groupings);
    }
    if (page.denominations) {
      denominations = indexById(page.denominations);
    }
  }
  return { churches, groupings, denominations };
}

/**
 * Applies consecutive `pages` to `replica`. A snapshot page discards everything
 * before it. The catalogue keeps its identity when no page changes it.
 */
export function applyPages(
  replica: Replica | null,
  pages: readonly Catalogue[],
): Replica {
  const snapshotIndex = pages.map(page => page.isSnapshot).lastIndexOf(true);
  const base = replica && snapshotIndex < 0 ? replica : EMPTY_REPLICA;
  const newPages = pages.slice(Math.max(snapshotIndex, 0));
  let { cursor, timeZoneRules } = base;
  for (const page of newPages) {
    cursor = page.cursor;
    timeZoneRules = page.timeZoneRules ?? timeZoneRules;
  }
  const catalogue = newPages.some(changesCatalogue)
    ? applyChanges(base.catalogue, newPages)
    : base.catalogue;
  return { catalogue, cursor, timeZoneRules };
}
