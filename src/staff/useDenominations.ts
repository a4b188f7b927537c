import { useMemo } from 'react';
import type { Denomination } from '../api/types';
import { useCatalogueStore } from '../catalogue/catalogueStore';
import { getName } from '../catalogue/names';
import { useLanguage } from '../i18n/useLanguage';

/** Every denomination with its localized name, sorted by that name. */
export function useDenominations(): (Denomination & { name: string })[] {
  const language = useLanguage();
  const denominations = useCatalogueStore(
    state => state.catalogue?.denominations,
  );
  return useMemo(
    () =>
      Array.from(denominations?.values() ?? [], denomination => ({
        ...denomination,
        name: getName(denomination, language),
      })).sort((first, second) => first.name.localeCompare(second.name)),
    [denominations, language],
  );
}
