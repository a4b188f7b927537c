import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StaffUser } from '../../api/types';
import { GroupedList } from '../../components/staff/GroupedList';
import { QueryState } from '../../components/staff/QueryState';
import { Badge, Row, Screen } from '../../components/ui';
import { isolateLeftToRight, joinDetails } from '../../i18n/localizedText';
import { useServices } from '../../platform/services';
import { useStaffUser } from '../../staff/staffUserContext';
import { useStaffQuery } from '../../staff/useStaffQuery';
import { useStaffRefresh } from '../../staff/useStaffRefresh';
import { InviteButton } from './InviteButton';
import { StaffSheet } from './StaffSheet';
import { useAssignmentText } from './useAssignmentText';

const STATUSES = ['active', 'invited', 'revoked'] as const;

export function AdminStaffScreen(): ReactNode {
  const { t } = useTranslation();
  const { api } = useServices();
  const currentUser = useStaffUser();
  const refreshData = useStaffRefresh();
  const formatAssignment = useAssignmentText();
  const query = useStaffQuery(['members'], signal =>
    api.GET('/admin/staff', { signal }),
  );
  const [editedId, setEditedId] = useState<string | null>(null);
  const editedMember = query.data?.find(member => member.id === editedId);

  function renderMember(member: StaffUser): ReactNode {
    const scope =
      member.role === 'admin'
        ? t('admin.staff.allGroupings')
        : (formatAssignment(member.groupingIds) ??
          t('admin.staff.noGroupings'));
    return (
      <Row
        title={isolateLeftToRight(member.email)}
        subtitle={joinDetails([t(`staff.roles.${member.role}`), scope])}
        trailing={
          member.id === currentUser.id ? (
            <Badge tone="accent" label={t('admin.staff.you')} />
          ) : undefined
        }
        onPress={() => setEditedId(member.id)}
      />
    );
  }

  return (
    <Screen
      title={t('admin.staff.title')}
      isScrollable={false}
      footer={<InviteButton />}
    >
      <QueryState query={query} isInset>
        {members => (
          <GroupedList
            sections={STATUSES.map(status => ({
              key: status,
              title: t(`admin.staff.statuses.${status}`),
              data: members.filter(member => member.status === status),
            }))}
            getKey={member => member.id}
            renderRow={renderMember}
            onRefresh={refreshData}
          />
        )}
      </QueryState>
      {editedMember && (
        <StaffSheet member={editedMember} onClose={() => setEditedId(null)} />
      )}
    </Screen>
  );
}
