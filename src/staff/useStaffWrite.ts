import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';
import type { ApiError, ApiErrorCode } from '../api/ApiError';
import { callApi, type ApiReply } from '../api/callApi';
import { useStaffRefresh } from './useStaffRefresh';

/** Refusals which prove that the phone's copy of a record or of the account is out of date. */
const STALE_DATA_CODES: ApiErrorCode[] = [
  'version_conflict',
  'not_found',
  'exception_exists',
  'grouping_forbidden',
  'admin_required',
];

interface StaffWriteOptions<Data> {
  timeoutMs?: number;
  onSuccess?(data: Data): void;
  onError?(error: ApiError): void;
}

/** What a save bar or dialog shows of a write. */
export interface WriteState {
  isPending: boolean;
  error: ApiError | null;
}

/**
 * Sends a staff write, then refreshes the staff queries and the catalogue.
 * While a request runs, another call shares it, so a double tap writes once.
 */
export function useStaffWrite<Variables, Data>(
  sendRequest: (
    variables: Variables,
    signal: AbortSignal,
  ) => Promise<ApiReply<Data>>,
  { timeoutMs, onSuccess, onError }: StaffWriteOptions<Data> = {},
): UseMutationResult<Data, ApiError, Variables> {
  const refreshData = useStaffRefresh();
  const runningWrite = useRef<Promise<Data> | null>(null);

  const mutation = useMutation<Data, ApiError, Variables>({
    mutationFn: variables =>
      callApi(signal => sendRequest(variables, signal), timeoutMs),
    onSuccess(data) {
      onSuccess?.(data);
      void refreshData();
    },
    async onError(error) {
      onError?.(error);
      if (STALE_DATA_CODES.includes(error.code)) {
        // Awaited, so that the newer record is loaded when the error appears.
        await refreshData();
      } else if (error.code === 'unreachable') {
        // The server may have stored the write and only its reply be lost.
        void refreshData();
      }
    },
  });

  const mutateAsync: typeof mutation.mutateAsync = (...parameters) => {
    runningWrite.current ??= mutation.mutateAsync(...parameters).finally(() => {
      runningWrite.current = null;
    });
    return runningWrite.current;
  };
  // The caller of `mutate` reads a failure from `error`.
  const mutate: typeof mutation.mutate = (...parameters) => {
    mutateAsync(...parameters).catch(() => {});
  };
  return { ...mutation, mutate, mutateAsync };
}
