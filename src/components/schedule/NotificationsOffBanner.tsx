import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../platform/services';
import { Banner, showToast } from '../ui';

export function NotificationsOffBanner(): ReactNode {
  const { t } = useTranslation();
  const { links } = useServices();
  return (
    <Banner
      icon={BellOff}
      title={t('reminders.permission.title')}
      message={t('reminders.permission.message')}
      action={{
        label: t('reminders.permission.action'),
        onPress: () =>
          links
            .openAppSettings()
            .catch(() => showToast(t('reminders.permission.openFailed'))),
      }}
    />
  );
}
