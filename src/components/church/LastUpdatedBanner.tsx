import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useCatalogueStore } from '../../catalogue/catalogueStore';
import { syncCatalogue } from '../../catalogue/syncCatalogue';
import { useIsOnline } from '../../connectivity/connectivityStore';
import { useServices } from '../../platform/services';
import { useScheduleText } from '../../schedule/useScheduleText';
import { useNow } from '../../time/nowStore';
import { Banner } from '../ui';

/** Renders only while the cached catalogue cannot be refreshed. */
export function LastUpdatedBanner({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const services = useServices();
  const { t, formatPastInstant } = useScheduleText();
  const now = useNow();
  const isOnline = useIsOnline();
  const syncedAt = useCatalogueStore(state => state.syncedAt);
  const isSyncing = useCatalogueStore(state => state.isSyncing);
  if (isOnline || syncedAt === null) {
    return null;
  }
  const time = formatPastInstant(new Date(syncedAt), now);
  return (
    <Banner
      icon={CloudOff}
      message={t('church.catalogue.lastUpdated', { time })}
      action={{
        label: t(isSyncing ? 'church.catalogue.updating' : 'common.retry'),
        onPress: () => syncCatalogue(services),
      }}
      style={style}
    />
  );
}
