import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Denomination, Grouping } from '../api/types';
import { useCatalogueStore } from '../catalogue/catalogueStore';
import { getGroupingName, getName } from '../catalogue/names';
import { useLanguage } from '../i18n/useLanguage';
import { useStaffUser } from './staffUserContext';

export interface GroupingOption {
  grouping: Grouping;
  denomination: Denomination;
  name: string;
  denominationName: string;
}

interface Groupings {
  all: GroupingOption[];
  /** Those in which the user may write. */
  inScope: GroupingOption[];
  byId: ReadonlyMap<string, GroupingOption>;
}

/** Sorts by name, with the holding groups of imports last. */
function compareOptions(first: GroupingOption, second: GroupingOption): number {
  return (
    Number(first.grouping.isUnassigned) -
      Number(second.grouping.isUnassigned) ||
    first.name.localeCompare(second.name) ||
    first.denominationName.localeCompare(second.denominationName)
  );
}

export function useGroupings(): Groupings {
  const { t } = useTranslation();
  const language = useLanguage();
  const { role, groupingIds } = useStaffUser();
  const groupings = useCatalogueStore(state => state.catalogue?.groupings);
  const denominations = useCatalogueStore(
    state => state.catalogue?.denominations,
  );

  return useMemo(() => {
    const all: GroupingOption[] = [];
    groupings?.forEach(grouping => {
      const denomination = denominations?.get(grouping.denominationId);
      if (denomination) {
        all.push({
          grouping,
          denomination,
          name: getGroupingName(grouping, language, t) ?? t('staff.unassigned'),
          denominationName: getName(denomination, language),
        });
      }
    });
    all.sort(compareOptions);
    return {
      all,
      inScope: all.filter(
        ({ grouping }) => role === 'admin' || groupingIds.includes(grouping.id),
      ),
      byId: new Map(all.map(option => [option.grouping.id, option])),
    };
  }, [denominations, groupingIds, groupings, language, role, t]);
}
