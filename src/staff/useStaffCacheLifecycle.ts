import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAuthStore } from '../auth/authStore';
import { useIsOnline } from '../connectivity/connectivityStore';
import { useServices } from '../platform/services';
import { STAFF_QUERY_KEY } from './queryKeys';

const STAFF_QUERIES = { queryKey: STAFF_QUERY_KEY };

/** Clears staff data on sign-out, and refreshes it on reconnection and in the foreground. */
export function useStaffCacheLifecycle(): void {
  const queryClient = useQueryClient();
  const { lifecycle } = useServices();
  const isOnline = useIsOnline();

  useEffect(
    () =>
      useAuthStore.subscribe(({ token }) => {
        if (token === null) {
          queryClient.removeQueries(STAFF_QUERIES);
        }
      }),
    [queryClient],
  );

  useEffect(() => {
    if (!isOnline) {
      return;
    }
    const refresh = () => queryClient.invalidateQueries(STAFF_QUERIES);
    refresh();
    return lifecycle.subscribeToForeground(refresh);
  }, [isOnline, lifecycle, queryClient]);
}
