import { isGenericWord, splitWords, TextIndex } from '@naqous/domain';
import type { Church, Denomination, Grouping } from '../api/types';
import { indexById } from '../catalogue/catalogue';

type SearchableChurch = Pick<
  Church,
  'nameEn' | 'nameAr' | 'town' | 'townAr' | 'groupingId'
>;

export function createChurchIndex<Item extends SearchableChurch>(
  churches: readonly Item[],
  groupings: ReadonlyMap<string, Grouping>,
  denominations?: ReadonlyMap<string, Denomination>,
): TextIndex<Item> {
  const affiliationTexts = new Map<string, string>();
  groupings.forEach(grouping => {
    const denomination = denominations?.get(grouping.denominationId);
    const names = [denomination?.nameEn, denomination?.nameAr];
    if (!grouping.isUnassigned) {
      names.push(grouping.nameEn, grouping.nameAr);
    }
    affiliationTexts.set(grouping.id, names.join(' '));
  });
  return new TextIndex(churches, church => [
    church.nameEn,
    church.nameAr,
    church.town,
    church.townAr,
    affiliationTexts.get(church.groupingId),
  ]);
}

/**
 * Returns null for a query without words. "Church" and "saint" are optional
 * beside other words, because names include and omit them freely.
 */
export function findInChurchIndex<Item>(
  index: TextIndex<Item>,
  query: string,
): Item[] | null {
  const words = splitWords(query);
  if (words.length === 0) {
    return null;
  }
  const distinctiveWords = words.filter(word => !isGenericWord(word));
  return index
    .search(distinctiveWords.length > 0 ? distinctiveWords : words)
    .map(({ item }) => item);
}

const indexCache = new WeakMap<
  readonly SearchableChurch[],
  { groupings: readonly Grouping[]; index: TextIndex<SearchableChurch> }
>();

/**
 * Keeps the churches whose names, town or grouping match `query`, or all for a
 * blank query. Pass the same arrays on each call to reuse their index.
 */
export function matchChurches<Item extends SearchableChurch>(
  churches: readonly Item[],
  groupings: readonly Grouping[],
  query: string,
): Item[] {
  let cached = indexCache.get(churches);
  if (cached?.groupings !== groupings) {
    const index = createChurchIndex<SearchableChurch>(
      churches,
      indexById(groupings),
    );
    cached = { groupings, index };
    indexCache.set(churches, cached);
  }
  const matches = findInChurchIndex(cached.index, query);
  const matchSet = new Set(matches ?? churches);
  return churches.filter(church => matchSet.has(church));
}
