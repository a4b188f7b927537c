import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group, Row, Screen } from '../../components/ui';
import { useLocationStore } from '../../nearby/locationStore';
import { DisplaySettings } from './DisplaySettings';
import { PrayerSettings } from './PrayerSettings';
import { StaffSettings } from './StaffSettings';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLocationOff = useLocationStore(state =>
    ['unprompted', 'denied', 'blocked', 'unavailable'].includes(state.status),
  );
  return (
    <Screen title={t('settings.title')} isTabRoot>
      <DisplaySettings />
      <PrayerSettings />
      <Group title={t('settings.general')}>
        <Row
          icon={MapPin}
          title={t('settings.location')}
          subtitle={
            isLocationOff ? t('settings.locationHelp.heading') : undefined
          }
          value={t(`settings.locationStatus.${isLocationOff ? 'off' : 'on'}`)}
          onPress={() => navigation.navigate('LocationHelp')}
        />
        <Row
          icon={Info}
          title={t('settings.about')}
          onPress={() => navigation.navigate('About')}
        />
      </Group>
      <StaffSettings />
    </Screen>
  );
}
