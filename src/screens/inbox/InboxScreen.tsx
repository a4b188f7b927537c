import CheckCheck from 'lucide-react-native/icons/check-check';
import Inbox from 'lucide-react-native/icons/inbox';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupedList } from '../../components/staff/GroupedList';
import { QueryState } from '../../components/staff/QueryState';
import { WriteNotice } from '../../components/staff/WriteNotice';
import { EmptyState, Screen, SegmentedControl } from '../../components/ui';
import { useIsOnline } from '../../connectivity/connectivityStore';
import { useServices } from '../../platform/services';
import { useStaffQuery } from '../../staff/useStaffQuery';
import { useStaffRefresh } from '../../staff/useStaffRefresh';
import { ReportRow } from './ReportRow';

const STATUSES = ['open', 'resolved'] as const;
type ReportStatus = (typeof STATUSES)[number];

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [status, setStatus] = useState<ReportStatus>('open');
  return (
    <Screen
      title={t('staff.inbox.title')}
      subtitle={t('staff.inbox.subtitle')}
      isScrollable={false}
      toolbar={
        <SegmentedControl<ReportStatus>
          accessibilityLabel={t('staff.filter.status')}
          options={STATUSES.map(value => ({
            value,
            label: t(`staff.inbox.${value}.tab`),
          }))}
          value={status}
          onChange={setStatus}
        />
      }
      footer={!isOnline && <WriteNotice />}
    >
      <ReportList key={status} status={status} />
    </Screen>
  );
}

function ReportList({ status }: { status: ReportStatus }): ReactNode {
  const { t } = useTranslation();
  const { api } = useServices();
  const refreshData = useStaffRefresh();
  const query = useStaffQuery(['reports', status], signal =>
    api.GET('/staff/reports', { params: { query: { status } }, signal }),
  );
  return (
    <QueryState query={query} isInset>
      {reports => (
        <GroupedList
          sections={[{ key: status, data: reports }]}
          getKey={report => report.id}
          renderRow={report => <ReportRow report={report} />}
          emptyState={
            <EmptyState
              icon={status === 'open' ? Inbox : CheckCheck}
              title={t(`staff.inbox.${status}.emptyTitle`)}
              message={t(`staff.inbox.${status}.emptyMessage`)}
            />
          }
          onRefresh={refreshData}
        />
      )}
    </QueryState>
  );
}
