import { containsArabic, normalizeText } from '@naqous/domain';
import type { Church } from '../api/types';
import type { Language } from '../i18n/language';
import { getName, getTownName } from './names';

type NamedChurch = Pick<Church, 'nameEn' | 'nameAr' | 'town' | 'townAr'>;

function getNameKey(name: string, language: Language): string {
  const scriptRank = containsArabic(name) === (language === 'ar') ? 0 : 1;
  return `${scriptRank}${normalizeText(name)}`;
}

/**
 * Sorts by name, then town; names in the other script come last. It sorts plain
 * keys, since `localeCompare` and comparison callbacks are slow on Hermes.
 */
export function sortChurchesByName<Item extends NamedChurch>(
  { churches }: { churches: ReadonlyMap<string, Item> },
  language: Language,
): Item[] {
  // Many churches share a name, and normalizing it is the slowest step.
  const nameKeys = new Map<string, string>();
  const churchesByKey = new Map<string, Item[]>();
  churches.forEach(church => {
    const name = getName(church, language);
    const nameKey = nameKeys.get(name) ?? getNameKey(name, language);
    nameKeys.set(name, nameKey);
    const key = `${nameKey}\t${getTownName(church, language)}`;
    churchesByKey.set(key, [...(churchesByKey.get(key) ?? []), church]);
  });
  return Array.from(churchesByKey.keys())
    .sort()
    .flatMap(key => churchesByKey.get(key) ?? []);
}
