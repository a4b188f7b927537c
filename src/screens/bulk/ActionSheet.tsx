import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Network from 'lucide-react-native/icons/network';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SessionSheet } from '../../components/staff/SessionSheet';
import { Group, Row } from '../../components/ui';
import { AssignGroupingForm } from './AssignGroupingForm';
import type { ActionProps, BulkAction } from './bulkAction';
import { CopyTimetableForm } from './CopyTimetableForm';
import { PublicationForm } from './PublicationForm';

const ACTIONS = [
  { name: 'assign', icon: Network },
  { name: 'copy', icon: CalendarPlus },
  { name: 'publish', icon: Eye },
  { name: 'unpublish', icon: EyeOff },
] as const;

/** Lists the actions, and then shows the form of the chosen one. */
export function ActionSheet({
  onClose,
  ...actionProps
}: ActionProps & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const [action, setAction] = useState<BulkAction | null>(null);
  return (
    <SessionSheet
      title={t(action ? `bulk.actions.${action}.title` : 'bulk.actions.choose')}
      subtitle={t('bulk.actions.selected', {
        count: actionProps.churchIds.length,
      })}
      onClose={onClose}
    >
      {action === null && (
        <Group>
          {ACTIONS.map(({ name, icon }) => (
            <Row
              key={name}
              icon={icon}
              title={t(`bulk.actions.${name}.title`)}
              onPress={() => setAction(name)}
            />
          ))}
        </Group>
      )}
      {action === 'assign' && <AssignGroupingForm {...actionProps} />}
      {action === 'copy' && <CopyTimetableForm {...actionProps} />}
      {(action === 'publish' || action === 'unpublish') && (
        <PublicationForm action={action} {...actionProps} />
      )}
    </SessionSheet>
  );
}
