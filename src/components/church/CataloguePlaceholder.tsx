import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogueStore } from '../../catalogue/catalogueStore';
import { syncCatalogue } from '../../catalogue/syncCatalogue';
import { useConnectivityStore } from '../../connectivity/connectivityStore';
import { useServices } from '../../platform/services';
import { EmptyState, Skeleton } from '../ui';

/** The loading, offline and error states of the first download. */
export function CataloguePlaceholder(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const syncFailure = useCatalogueStore(state => state.syncFailure);
  const isSyncing = useCatalogueStore(state => state.isSyncing);
  const isConnected = useConnectivityStore(state => state.isConnected);
  if (!syncFailure || (isSyncing && isConnected)) {
    return <Skeleton />;
  }
  const reason = syncFailure === 'server' ? 'error' : 'offline';
  return (
    <EmptyState
      icon={reason === 'error' ? CircleAlert : CloudOff}
      title={t(`church.catalogue.${reason}Title`)}
      message={t(`church.catalogue.${reason}Message`)}
      action={{
        label: t('common.retry'),
        onPress: () => syncCatalogue(services),
      }}
    />
  );
}
