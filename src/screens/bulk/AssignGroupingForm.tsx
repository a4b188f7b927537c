import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupingField } from '../../components/staff/GroupingField';
import { SaveBar } from '../../components/staff/SaveBar';
import { Text } from '../../components/ui';
import { useServices } from '../../platform/services';
import { useGroupings } from '../../staff/useGroupings';
import { useStaffWrite } from '../../staff/useStaffWrite';
import { BULK_TIMEOUT_MS, type ActionProps } from './bulkAction';

export function AssignGroupingForm({
  churchIds,
  onDone,
}: ActionProps): ReactNode {
  const { t } = useTranslation();
  const { api } = useServices();
  const { inScope } = useGroupings();
  const [groupingId, setGroupingId] = useState<string | null>(null);
  const write = useStaffWrite(
    (targetId: string, signal) =>
      api.POST('/staff/bulk/assign-grouping', {
        body: { churchIds, groupingId: targetId },
        signal,
      }),
    { timeoutMs: BULK_TIMEOUT_MS, onSuccess: onDone },
  );
  return (
    <>
      <Text color="textSecondary">{t('bulk.actions.assign.message')}</Text>
      <GroupingField
        options={inScope}
        value={groupingId}
        onChange={setGroupingId}
      />
      <SaveBar
        write={write}
        label={t('bulk.actions.assign.confirm')}
        isDisabled={groupingId === null}
        onSave={() => groupingId && write.mutate(groupingId)}
      />
    </>
  );
}
