import { useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import type { ApiError } from '../api/ApiError';
import type { ApiReply } from '../api/callApi';
import type { StaffChurch } from '../api/types';
import { getChurchQueryKey, STAFF_QUERY_KEY } from './queryKeys';
import { useStaffWrite } from './useStaffWrite';

/** A staff write whose reply is the whole church, which screens then show at once. */
export function useChurchWrite<Variables>(
  sendRequest: (
    variables: Variables,
    signal: AbortSignal,
  ) => Promise<ApiReply<StaffChurch>>,
): UseMutationResult<StaffChurch, ApiError, Variables> {
  const queryClient = useQueryClient();
  return useStaffWrite(sendRequest, {
    onSuccess: church =>
      queryClient.setQueryData(
        [...STAFF_QUERY_KEY, ...getChurchQueryKey(church.id)],
        (cached: StaffChurch | undefined) => cached && church,
      ),
  });
}
