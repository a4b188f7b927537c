import { EVENT_TYPES } from '@naqous/domain';
import { useScheduleText } from '../../schedule/useScheduleText';
import { useSetting } from '../../settings/settingsStore';

/** "Mass, Rosary", or an empty string when no default type is set. */
export function useDefaultTypeNames(): string {
  const { t, formatEventType } = useScheduleText();
  const defaultTypes = useSetting('defaultTypes');
  return EVENT_TYPES.filter(type => defaultTypes.includes(type))
    .map(formatEventType)
    .join(t('common.listSeparator'));
}
