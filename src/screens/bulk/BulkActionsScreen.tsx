import { useNavigation } from '@react-navigation/native';
import ChurchIcon from 'lucide-react-native/icons/church';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '../../components/staff/QueryState';
import { EmptyState, Screen } from '../../components/ui';
import { useStaffChurches } from '../../staff/useStaffChurches';
import { SelectionScreen } from './SelectionScreen';

export function BulkActionsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useStaffChurches();
  if (query.data?.length) {
    return <SelectionScreen allChurches={query.data} />;
  }
  return (
    <Screen title={t('bulk.actions.title')}>
      <QueryState query={query}>
        {() => (
          <EmptyState
            icon={ChurchIcon}
            title={t('bulk.actions.noChurches')}
            action={{
              label: t('bulk.actions.importFile'),
              onPress: () => navigation.navigate('Spreadsheet'),
            }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
