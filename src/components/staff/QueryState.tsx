import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import type { ApiError } from '../../api/ApiError';
import { describeError } from '../../api/describeError';
import { EmptyState, LIST_CONTENT_STYLE, Skeleton } from '../ui';

interface QueryStateProps<Data> {
  query: { data: Data | undefined; error: ApiError | null; refetch(): unknown };
  /** Gives the skeleton and errors the page's gutters, where the screen has none. */
  isInset?: boolean;
  children(data: Data): ReactNode;
}

/** Renders `children` whenever there is data, also after a failed refetch. */
export function QueryState<Data>({
  query,
  isInset = false,
  children,
}: QueryStateProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  const placeholder = query.error ? (
    <QueryError error={query.error} onRetry={() => query.refetch()} />
  ) : (
    <Skeleton />
  );
  return isInset ? (
    <ScrollView contentContainerStyle={LIST_CONTENT_STYLE}>
      {placeholder}
    </ScrollView>
  ) : (
    placeholder
  );
}

function QueryError({
  error,
  onRetry,
}: {
  error: ApiError;
  onRetry(): void;
}): ReactNode {
  const { t } = useTranslation();
  const retryAction = { label: t('common.retry'), onPress: onRetry };
  switch (error.code) {
    case 'not_found':
      return <EmptyState icon={SearchX} title={describeError(error, t)} />;
    case 'grouping_forbidden':
    case 'admin_required':
      return (
        <EmptyState
          icon={Lock}
          title={describeError(error, t)}
          message={t('staff.state.askAdmin')}
        />
      );
    case 'unreachable':
      return (
        <EmptyState
          icon={CloudOff}
          title={t('staff.state.offlineTitle')}
          message={t('staff.state.offlineMessage')}
          action={retryAction}
        />
      );
    default:
      return (
        <EmptyState
          icon={TriangleAlert}
          title={t('staff.state.errorTitle')}
          message={describeError(error, t)}
          action={retryAction}
        />
      );
  }
}
