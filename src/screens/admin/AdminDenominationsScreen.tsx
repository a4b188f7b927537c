import Landmark from 'lucide-react-native/icons/landmark';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupedList } from '../../components/staff/GroupedList';
import {
  Button,
  EmptyState,
  Row,
  Screen,
  useJoinDetails,
} from '../../components/ui';
import { useScheduleText } from '../../schedule/useScheduleText';
import { useDenominations } from '../../staff/useDenominations';
import { useStaffRefresh } from '../../staff/useStaffRefresh';
import { DenominationFormSheet } from './DenominationFormSheet';

export function AdminDenominationsScreen(): ReactNode {
  const { t } = useTranslation();
  const text = useScheduleText();
  const joinDetails = useJoinDetails();
  const denominations = useDenominations();
  const refreshData = useStaffRefresh();
  const [isAdding, setIsAdding] = useState(false);
  const [editedId, setEditedId] = useState<string | null>(null);
  const edited = denominations.find(({ id }) => id === editedId);

  return (
    <Screen
      title={t('admin.denominations.title')}
      isScrollable={false}
      footer={
        <Button
          icon={Plus}
          label={t('admin.denominations.add')}
          onPress={() => setIsAdding(true)}
        />
      }
    >
      <GroupedList
        sections={[{ key: 'all', data: denominations }]}
        getKey={denomination => denomination.id}
        renderRow={({ id, name, easterCalendar, christmas }) => (
          <Row
            title={name}
            subtitle={joinDetails([
              t(`admin.denominations.easterOn.${easterCalendar}`),
              t('admin.denominations.christmasOn', {
                date: `${christmas.day} ${text.formatShortMonth(christmas.month)}`,
              }),
            ])}
            onPress={() => setEditedId(id)}
          />
        )}
        emptyState={
          <EmptyState
            icon={Landmark}
            title={t('admin.denominations.emptyTitle')}
            message={t('admin.denominations.emptyMessage')}
          />
        }
        onRefresh={refreshData}
      />
      {isAdding && <DenominationFormSheet onClose={() => setIsAdding(false)} />}
      {edited && (
        <DenominationFormSheet
          denomination={edited}
          onClose={() => setEditedId(null)}
        />
      )}
    </Screen>
  );
}
