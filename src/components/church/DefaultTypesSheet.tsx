import { EVENT_TYPES } from '@naqous/domain';
import type { ReactNode } from 'react';
import { useScheduleText } from '../../schedule/useScheduleText';
import { updateSettings, useSetting } from '../../settings/settingsStore';
import { MultiChoiceSheet } from '../ui';

interface DefaultTypesSheetProps {
  isVisible: boolean;
  onClose(): void;
}

export function DefaultTypesSheet(props: DefaultTypesSheetProps): ReactNode {
  const { t, formatEventType } = useScheduleText();
  const defaultTypes = useSetting('defaultTypes');
  return (
    <MultiChoiceSheet
      title={t('settings.defaultTypes')}
      subtitle={t('settings.defaultTypesHint')}
      options={EVENT_TYPES.map(value => ({
        value,
        label: formatEventType(value),
      }))}
      values={defaultTypes}
      onChange={values => updateSettings({ defaultTypes: values })}
      {...props}
    />
  );
}
