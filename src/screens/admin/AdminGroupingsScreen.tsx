import Network from 'lucide-react-native/icons/network';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupedList } from '../../components/staff/GroupedList';
import { Button, EmptyState, Row, Screen } from '../../components/ui';
import { joinDetails } from '../../i18n/localizedText';
import type { RootScreenProps } from '../../navigation/routes';
import { groupItems } from '../../staff/groupItems';
import { useDenominations } from '../../staff/useDenominations';
import { useGroupings, type GroupingOption } from '../../staff/useGroupings';
import { useStaffChurches } from '../../staff/useStaffChurches';
import { useStaffRefresh } from '../../staff/useStaffRefresh';
import { GroupingFormSheet } from './GroupingFormSheet';

export function AdminGroupingsScreen({
  navigation,
}: RootScreenProps<'AdminGroupings'>): ReactNode {
  const { t } = useTranslation();
  const { all, byId } = useGroupings();
  const denominations = useDenominations();
  const refreshData = useStaffRefresh();
  const { data: churches } = useStaffChurches();
  const churchesByGrouping =
    churches && groupItems(churches, church => church.groupingId);
  const [isAdding, setIsAdding] = useState(false);
  const [editedId, setEditedId] = useState('');
  const edited = byId.get(editedId);
  const hasDenominations = denominations.length > 0;

  function renderGrouping({ grouping, name }: GroupingOption): ReactNode {
    const churchCount = churchesByGrouping?.get(grouping.id)?.length ?? 0;
    return (
      <Row
        title={name}
        subtitle={joinDetails([
          grouping.isUnassigned
            ? t('admin.groupings.imported')
            : t(`admin.groupings.kinds.${grouping.kind}`),
          churches && t('staff.churchCount', { count: churchCount }),
        ])}
        onPress={() => setEditedId(grouping.id)}
      />
    );
  }

  return (
    <Screen
      title={t('admin.groupings.title')}
      isScrollable={false}
      footer={
        hasDenominations && (
          <Button
            icon={Plus}
            label={t('admin.groupings.add')}
            onPress={() => setIsAdding(true)}
          />
        )
      }
    >
      <GroupedList
        sections={denominations.map(({ id, name }) => ({
          key: id,
          title: name,
          data: all.filter(option => option.denomination.id === id),
        }))}
        getKey={option => option.grouping.id}
        renderRow={renderGrouping}
        emptyState={
          <EmptyState
            icon={Network}
            title={t('admin.groupings.emptyTitle')}
            message={t('admin.groupings.emptyMessage')}
            action={
              hasDenominations
                ? undefined
                : {
                    label: t('admin.denominations.add'),
                    onPress: () => navigation.navigate('AdminDenominations'),
                  }
            }
          />
        }
        onRefresh={refreshData}
      />
      {isAdding && <GroupingFormSheet onClose={() => setIsAdding(false)} />}
      {edited && (
        <GroupingFormSheet option={edited} onClose={() => setEditedId('')} />
      )}
    </Screen>
  );
}
