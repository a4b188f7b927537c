import Plus from 'lucide-react-native/icons/plus';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StaffChurchSummary } from '../../api/types';
import { syncCatalogue } from '../../catalogue/syncCatalogue';
import { ChurchFilterBar } from '../../components/staff/ChurchFilterBar';
import { QueryState } from '../../components/staff/QueryState';
import { WriteNotice } from '../../components/staff/WriteNotice';
import { Button, Screen } from '../../components/ui';
import type { RootScreenProps } from '../../navigation/routes';
import { useServices } from '../../platform/services';
import { useChurchFilter } from '../../staff/useChurchFilter';
import { useGroupings } from '../../staff/useGroupings';
import { useStaffChurches } from '../../staff/useStaffChurches';
import { DashboardList } from './DashboardList';

const NO_CHURCHES: StaffChurchSummary[] = [];

export function DashboardScreen({
  navigation,
}: RootScreenProps<'Dashboard'>): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const query = useStaffChurches();
  const churches = query.data ?? NO_CHURCHES;
  const filter = useChurchFilter(churches);
  const canAddChurch = useGroupings().inScope.length > 0;
  const hasChurches = churches.length > 0;
  // Above the keyboard of a small phone, the button would cover the results.
  const hasSearchResults =
    filter.criteria.query !== '' && filter.churches.length > 0;

  // Churches are listed under the catalogue's groupings, so one that is newer than the last sync would hide its churches.
  useEffect(() => {
    void syncCatalogue(services);
  }, [services]);

  return (
    <Screen
      title={t('staff.dashboard.title')}
      subtitle={
        hasChurches
          ? t('staff.churchCount', { count: filter.churches.length })
          : undefined
      }
      isScrollable={false}
      toolbar={hasChurches && <ChurchFilterBar filter={filter} />}
      footer={
        query.data &&
        !hasSearchResults && (
          <>
            <WriteNotice />
            {canAddChurch && (
              <Button
                icon={Plus}
                label={t('staff.dashboard.addChurch')}
                onPress={() => navigation.navigate('ChurchForm', {})}
              />
            )}
          </>
        )
      }
    >
      <QueryState query={query} isInset>
        {() => <DashboardList allChurches={churches} filter={filter} />}
      </QueryState>
    </Screen>
  );
}
