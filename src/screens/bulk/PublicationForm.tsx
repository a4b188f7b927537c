import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SaveBar } from '../../components/staff/SaveBar';
import { Text } from '../../components/ui';
import { useServices } from '../../platform/services';
import { useStaffWrite } from '../../staff/useStaffWrite';
import { BULK_TIMEOUT_MS, type ActionProps } from './bulkAction';

export function PublicationForm({
  action,
  churchIds,
  onDone,
}: ActionProps & { action: 'publish' | 'unpublish' }): ReactNode {
  const { t } = useTranslation();
  const { api } = useServices();
  const write = useStaffWrite(
    (published: boolean, signal) =>
      api.POST('/staff/bulk/set-published', {
        body: { churchIds, published },
        signal,
      }),
    { timeoutMs: BULK_TIMEOUT_MS, onSuccess: onDone },
  );
  return (
    <>
      <Text color="textSecondary">{t(`bulk.actions.${action}.message`)}</Text>
      <SaveBar
        write={write}
        label={t(`bulk.actions.${action}.confirm`)}
        variant={action === 'publish' ? 'primary' : 'danger'}
        onSave={() => write.mutate(action === 'publish')}
      />
    </>
  );
}
