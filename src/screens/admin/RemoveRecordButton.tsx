import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { DestructiveButton } from '../../components/staff/DestructiveButton';
import { showToast } from '../../components/ui';
import { useServices } from '../../platform/services';
import { useStaffDelete } from '../../staff/useStaffDelete';

const DELETE_PATHS = {
  church: '/churches/{id}',
  rule: '/rules/{id}',
  event: '/events/{id}',
  exception: '/exceptions/{id}',
  closure: '/closures/{id}',
  grouping: '/admin/groupings/{id}',
  denomination: '/admin/denominations/{id}',
  staff: '/admin/staff/{id}',
} as const;

interface RemoveRecordButtonProps {
  recordType: Schemas['FoundRecord']['recordType'];
  id: string;
  name: string;
  onRemoved(): void;
}

/** Deletes a record after confirmation. A staff member is revoked instead. */
export function RemoveRecordButton({
  recordType,
  id,
  name,
  onRemoved,
}: RemoveRecordButtonProps): ReactNode {
  const { t } = useTranslation();
  const { api } = useServices();
  const isStaff = recordType === 'staff';
  const write = useStaffDelete(
    signal =>
      api.DELETE(DELETE_PATHS[recordType], {
        params: { path: { id } },
        signal,
      }),
    () => {
      showToast(t(isStaff ? 'admin.staff.revoked' : 'staff.deleted'));
      onRemoved();
    },
  );
  return (
    <DestructiveButton
      label={t(`admin.remove.labels.${recordType}`)}
      title={t(isStaff ? 'admin.staff.revokeTitle' : 'staff.deleteTitle', {
        name,
      })}
      message={t(`admin.remove.messages.${recordType}`)}
      confirmLabel={t(isStaff ? 'admin.staff.revoke' : 'common.delete')}
      write={write}
      onConfirm={() => write.mutate()}
    />
  );
}
