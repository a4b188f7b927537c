import Church from 'lucide-react-native/icons/church';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StaffChurchSummary } from '../../api/types';
import { GroupedList } from '../../components/staff/GroupedList';
import { EmptyState, Stack, useJoinDetails } from '../../components/ui';
import { groupItems } from '../../staff/groupItems';
import { useStaffUser } from '../../staff/staffUserContext';
import type { ChurchFilter } from '../../staff/useChurchFilter';
import { useGroupings } from '../../staff/useGroupings';
import { useStaffRefresh } from '../../staff/useStaffRefresh';
import { DashboardChurchRow } from './DashboardChurchRow';
import { DashboardTools } from './DashboardTools';
import { FeastGapNotice } from './FeastGapNotice';
import { getFeastGapKey, useFeastGaps } from './useFeastGaps';

interface DashboardListProps {
  allChurches: StaffChurchSummary[];
  filter: ChurchFilter;
}

export function DashboardList({
  allChurches,
  filter,
}: DashboardListProps): ReactNode {
  const { t } = useTranslation();
  const { role } = useStaffUser();
  const groupings = useGroupings();
  const joinDetails = useJoinDetails();
  const refreshData = useStaffRefresh();
  const feastGaps = useFeastGaps();
  const [feastGapKey, setFeastGapKey] = useState<string | null>(null);
  const feastGap = feastGaps.find(gap => getFeastGapKey(gap) === feastGapKey);

  const churchesByGrouping = useMemo(() => {
    const gapChurchIds = feastGap && new Set(feastGap.churchIds);
    return groupItems(
      filter.churches.filter(church => gapChurchIds?.has(church.id) ?? true),
      church => church.groupingId,
    );
  }, [feastGap, filter.churches]);
  const sections = groupings.all.map(
    ({ grouping, name, denominationName }) => ({
      key: grouping.id,
      title: joinDetails([name, denominationName]),
      data: churchesByGrouping.get(grouping.id) ?? [],
    }),
  );

  const emptyState =
    allChurches.length > 0 ? (
      <EmptyState
        icon={SearchX}
        title={t('staff.dashboard.noMatches')}
        action={{
          label: t('staff.dashboard.clearFilters'),
          onPress: filter.clear,
        }}
      />
    ) : (
      <EmptyState
        icon={Church}
        title={t('staff.dashboard.empty')}
        message={
          groupings.inScope.length === 0
            ? t(`staff.dashboard.noGroupings.${role}`)
            : undefined
        }
      />
    );

  return (
    <GroupedList
      sections={sections}
      getKey={church => church.id}
      renderRow={church => <DashboardChurchRow church={church} />}
      header={
        <Stack gap="md">
          {!filter.isActive && <DashboardTools churches={allChurches} />}
          {(!filter.isActive || feastGap) && (
            <FeastGapNotice
              gaps={feastGaps}
              selectedGap={feastGap}
              onSelect={setFeastGapKey}
            />
          )}
        </Stack>
      }
      emptyState={emptyState}
      onRefresh={refreshData}
    />
  );
}
