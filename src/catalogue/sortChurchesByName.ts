import { containsArabic, normalizeText } from '@naqous/domain';
import type { Church } from '../api/types';
import type { Language } from '../i18n/language';
import type { LocalCatalogue } from './catalogue';
import { getName, getTownName } from './names';

/**
 * Sorts by name, then town; names in the other script come last. Keys are
 * compared directly, since `localeCompare` crosses into native code on Hermes.
 */
export function sortChurchesByName(
  catalogue: LocalCatalogue,
  language: Language,
): Church[] {
  return Array.from(catalogue.churches.values(), church => {
    const name = getName(church, language);
    const scriptRank = containsArabic(name) === (language === 'ar') ? 0 : 1;
    const town = getTownName(church, language);
    return { church, key: `${scriptRank}${normalizeText(name)}\t${town}` };
  })
    .sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)))
    .map(({ church }) => church);
}
