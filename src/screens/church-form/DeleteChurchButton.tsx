import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StaffChurch } from '../../api/types';
import { getName } from '../../catalogue/names';
import { DestructiveButton } from '../../components/staff/DestructiveButton';
import { useLanguage } from '../../i18n/useLanguage';
import { useServices } from '../../platform/services';
import { useStaffDelete } from '../../staff/useStaffDelete';

interface DeleteChurchButtonProps {
  church: StaffChurch;
  onDeleted(): void;
}

export function DeleteChurchButton({
  church,
  onDeleted,
}: DeleteChurchButtonProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { api } = useServices();
  const { id, version } = church;
  const write = useStaffDelete(
    signal =>
      api.DELETE('/churches/{id}', {
        params: { path: { id }, query: { version } },
        signal,
      }),
    onDeleted,
  );
  return (
    <DestructiveButton
      label={t('staff.form.delete')}
      title={t('staff.deleteTitle', { name: getName(church, language) })}
      message={t('staff.form.deleteMessage')}
      confirmLabel={t('common.delete')}
      write={write}
      onConfirm={() => write.mutate()}
    />
  );
}
