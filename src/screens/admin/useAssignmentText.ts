import { useTranslation } from 'react-i18next';
import { useGroupings } from '../../staff/useGroupings';

const MAX_NAMED_COUNT = 2;

/** Returns a function that names a few groupings or counts many; null for none. */
export function useAssignmentText(): (groupingIds: string[]) => string | null {
  const { t } = useTranslation();
  const { byId } = useGroupings();
  return groupingIds => {
    const names = groupingIds.flatMap(id => byId.get(id)?.name ?? []);
    return names.length > MAX_NAMED_COUNT
      ? t('admin.groupingCount', { count: names.length })
      : names.join(t('common.listSeparator')) || null;
  };
}
