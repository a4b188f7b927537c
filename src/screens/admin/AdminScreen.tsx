import FileClock from 'lucide-react-native/icons/file-clock';
import Landmark from 'lucide-react-native/icons/landmark';
import Network from 'lucide-react-native/icons/network';
import Search from 'lucide-react-native/icons/search';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group, Row, Screen } from '../../components/ui';
import type { RootScreenProps } from '../../navigation/routes';
import { InviteButton } from './InviteButton';

export function AdminScreen({
  navigation,
}: RootScreenProps<'Admin'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('admin.title')} footer={<InviteButton />}>
      <Group title={t('admin.sections.people')}>
        <Row
          icon={Users}
          title={t('admin.staff.title')}
          subtitle={t('admin.staff.hint')}
          onPress={() => navigation.navigate('AdminStaff')}
        />
      </Group>
      <Group title={t('admin.sections.catalogue')}>
        <Row
          icon={Network}
          title={t('admin.groupings.title')}
          subtitle={t('admin.groupings.hint')}
          onPress={() => navigation.navigate('AdminGroupings')}
        />
        <Row
          icon={Landmark}
          title={t('admin.denominations.title')}
          subtitle={t('admin.denominations.hint')}
          onPress={() => navigation.navigate('AdminDenominations')}
        />
      </Group>
      <Group title={t('admin.sections.moderation')}>
        <Row
          icon={Search}
          title={t('admin.records.title')}
          subtitle={t('admin.records.hint')}
          onPress={() => navigation.navigate('AdminRecords')}
        />
        <Row
          icon={FileClock}
          title={t('admin.changes.title')}
          subtitle={t('admin.changes.hint')}
          onPress={() => navigation.navigate('AdminChanges')}
        />
      </Group>
    </Screen>
  );
}
