import type { Place } from '@naqous/domain';
import { useRef } from 'react';
import type { ChurchFieldsProps } from './churchValues';

type Town = Pick<Place, 'name' | 'nameAr'>;

/** Returns a function that fills both town fields, unless the editor or the stored record has named the town. */
export function useTownSuggestion(
  form: ChurchFieldsProps['form'],
): (town: Town | null) => void {
  const lastSuggestion = useRef<Town | null>(null);
  return suggestion => {
    const { town, townAr } = form.getValues();
    const isReplaceable =
      ['', lastSuggestion.current?.name].includes(town) &&
      ['', lastSuggestion.current?.nameAr].includes(townAr);
    if (suggestion && isReplaceable) {
      lastSuggestion.current = suggestion;
      form.setValue('town', suggestion.name, { shouldDirty: true });
      form.setValue('townAr', suggestion.nameAr, { shouldDirty: true });
    }
  };
}
