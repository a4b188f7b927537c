import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import type { StaffChurch } from '../../../api/types';
import { WriteNotice } from '../../../components/staff/WriteNotice';
import { Group, Row, showToast, Stack } from '../../../components/ui';
import { useIsOnline } from '../../../connectivity/connectivityStore';
import { useServices } from '../../../platform/services';
import { getBeirutDate } from '../../../schedule/beirutTime';
import { useScheduleText } from '../../../schedule/useScheduleText';
import { useChurchWrite } from '../../../staff/useChurchWrite';

/** Renews the confirmation date that visitors see, without editing a time. */
export function ConfirmationGroup({
  church: { id, timesConfirmedAt },
}: {
  church: StaffChurch;
}): ReactNode {
  const { t, formatFullDate } = useScheduleText();
  const { api } = useServices();
  const isOnline = useIsOnline();
  const write = useChurchWrite<void>((_variables, signal) =>
    api.POST('/churches/{id}/confirm-times', {
      params: { path: { id } },
      signal,
    }),
  );
  return (
    <Stack gap="sm">
      <Group title={t('scheduleEditor.confirmation.title')}>
        <Row
          tone="accent"
          icon={BadgeCheck}
          title={t('scheduleEditor.confirmation.action')}
          subtitle={
            timesConfirmedAt
              ? t('scheduleEditor.confirmation.last', {
                  date: formatFullDate(
                    getBeirutDate(new Date(timesConfirmedAt)),
                  ),
                })
              : t('scheduleEditor.confirmation.never')
          }
          isDisabled={!isOnline || write.isPending}
          onPress={() =>
            write.mutate(undefined, {
              onSuccess: () => showToast(t('scheduleEditor.confirmation.done')),
            })
          }
        />
      </Group>
      {write.error && <WriteNotice error={write.error} />}
    </Stack>
  );
}
