import { useNavigation } from '@react-navigation/native';
import Church from 'lucide-react-native/icons/church';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useChurchEntry } from '../../catalogue/catalogueStore';
import { CatalogueGate } from '../../components/church/CatalogueGate';
import { EmptyState, Screen } from '../../components/ui';
import type { RootScreenProps } from '../../navigation/routes';
import { ChurchPage } from './ChurchPage';

export function ChurchDetailScreen({
  route,
}: RootScreenProps<'ChurchDetail'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entry = useChurchEntry(route.params.churchId);
  if (entry) {
    return <ChurchPage key={entry.church.id} entry={entry} />;
  }
  return (
    <Screen title={t('common.appName')}>
      <CatalogueGate>
        {() => (
          <EmptyState
            icon={Church}
            title={t('church.removed.title')}
            message={t('church.removed.message')}
            action={{
              label: t('church.removed.action'),
              onPress: () =>
                navigation.navigate('Tabs', { screen: 'Home' }, { pop: true }),
            }}
          />
        )}
      </CatalogueGate>
    </Screen>
  );
}
