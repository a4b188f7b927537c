import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../api/ApiError';
import { describeError } from '../../api/describeError';
import { useIsSignedIn } from '../../auth/authStore';
import { syncCatalogue } from '../../catalogue/syncCatalogue';
import { useIsOnline } from '../../connectivity/connectivityStore';
import { useServices } from '../../platform/services';
import { Banner } from '../ui';

interface WriteNoticeProps {
  error?: unknown;
  /** Replaces the form's input with the newer record after a version conflict. */
  onLoadLatest?(): void;
}

/** Says why a write is impossible or has failed. */
export function WriteNotice({
  error,
  onLoadLatest,
}: WriteNoticeProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const isOnline = useIsOnline();
  const isSignedIn = useIsSignedIn();

  if (!isOnline) {
    return (
      <Banner
        icon={CloudOff}
        message={t('common.connectToSave')}
        action={{
          label: t('common.retry'),
          onPress: () => syncCatalogue(services),
        }}
      />
    );
  }
  if (hasErrorCode(error, 'version_conflict')) {
    return (
      <Banner
        tone="danger"
        title={describeError(error, t)}
        message={t('staff.conflict.message')}
        action={
          onLoadLatest && {
            label: t('staff.conflict.loadLatest'),
            onPress: onLoadLatest,
          }
        }
      />
    );
  }
  if (isSignedIn && hasErrorCode(error, 'unauthenticated')) {
    return <Banner message={t('staff.notSavedYet')} />;
  }
  return error ? (
    <Banner tone="danger" message={describeError(error, t)} />
  ) : null;
}
