import Globe from 'lucide-react-native/icons/globe';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { switchToDeviceLocation } from '../../nearby/locationActions';
import {
  getLocationProblem,
  useLocationStore,
} from '../../nearby/locationStore';
import { useServices } from '../../platform/services';
import { Banner, showToast } from '../ui';

/** Explains why there is no device position, with the action that can fix it. */
export function LocationNotice(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const problem = useLocationStore(state => getLocationProblem(state.status));
  if (!problem) {
    return null;
  }
  const settingsAction = {
    label: t('church.location.openSettings'),
    onPress: () =>
      services.links
        .openAppSettings()
        .catch(() => showToast(t('church.location.openSettingsFailed'))),
  };
  const requestAction = {
    label: t(problem === 'denied' ? 'church.location.allow' : 'common.retry'),
    onPress: () => switchToDeviceLocation(services),
  };
  return (
    <Banner
      tone="accent"
      icon={problem === 'abroad' ? Globe : LocateOff}
      message={t(`church.location.${problem}`)}
      action={problem === 'blocked' ? settingsAction : requestAction}
    />
  );
}
