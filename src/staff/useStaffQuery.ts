import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { ApiError } from '../api/ApiError';
import { callApi, type ApiReply } from '../api/callApi';
import { useIsSignedIn } from '../auth/authStore';
import { STAFF_QUERY_KEY } from './queryKeys';

/**
 * A mounted screen keeps its previous data when the key changes or the cache is
 * cleared, so a form and its input survive signing in again.
 */
export function useStaffQuery<Data>(
  key: readonly unknown[],
  sendRequest: (signal: AbortSignal) => Promise<ApiReply<Data>>,
  { enabled = true, ...options }: { enabled?: boolean; gcTime?: number } = {},
): UseQueryResult<Data, ApiError> {
  const isSignedIn = useIsSignedIn();
  return useQuery<Data, ApiError>({
    queryKey: [...STAFF_QUERY_KEY, ...key],
    queryFn: () => callApi(sendRequest),
    enabled: enabled && isSignedIn,
    placeholderData: keepPreviousData,
    ...options,
  });
}
