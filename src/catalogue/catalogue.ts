import type { EasterCalendar } from '@naqous/domain';
import type { Church, Denomination, Grouping } from '../api/types';

/**
 * The published catalogue as the phone holds it. It is immutable, and records
 * keep their identity until they change, so derived data can be memoized on them.
 */
export interface LocalCatalogue {
  churches: ReadonlyMap<string, Church>;
  groupings: ReadonlyMap<string, Grouping>;
  denominations: ReadonlyMap<string, Denomination>;
}

export interface ChurchEntry {
  church: Church;
  grouping: Grouping;
  denomination: Denomination;
  easterCalendar: EasterCalendar;
}

export function indexById<Item extends { id: string }>(
  items: readonly Item[],
): Map<string, Item> {
  return new Map(items.map(item => [item.id, item]));
}

/** Sync and the cache reject a catalogue for which this is false. */
export function hasValidReferences(catalogue: LocalCatalogue): boolean {
  const { churches, groupings, denominations } = catalogue;
  return (
    Array.from(groupings.values()).every(grouping =>
      denominations.has(grouping.denominationId),
    ) &&
    Array.from(churches.values()).every(church =>
      groupings.has(church.groupingId),
    )
  );
}

export function getChurchEntry(
  catalogue: LocalCatalogue,
  church: Church,
): ChurchEntry {
  const grouping = catalogue.groupings.get(church.groupingId);
  const denomination =
    grouping && catalogue.denominations.get(grouping.denominationId);
  if (!grouping || !denomination) {
    throw new Error(`groupingId ${church.groupingId} is not in the catalogue`);
  }
  const { easterCalendar } = denomination;
  return { church, grouping, denomination, easterCalendar };
}

export function findChurchEntry(
  catalogue: LocalCatalogue,
  churchId: string,
): ChurchEntry | null {
  const church = catalogue.churches.get(churchId);
  return church ? getChurchEntry(catalogue, church) : null;
}
