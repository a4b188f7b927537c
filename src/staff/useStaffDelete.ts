import type { UseMutationResult } from '@tanstack/react-query';
import type { ApiError } from '../api/ApiError';
import type { ApiReply } from '../api/callApi';
import { useStaffWrite } from './useStaffWrite';

/** A record that is already deleted, as after a lost reply, also calls `onDeleted`. */
export function useStaffDelete(
  sendRequest: (signal: AbortSignal) => Promise<ApiReply<unknown>>,
  onDeleted: () => void,
): UseMutationResult<unknown, ApiError, void> {
  return useStaffWrite<void, unknown>(
    (_variables, signal) => sendRequest(signal),
    {
      onSuccess: onDeleted,
      onError(error) {
        if (error.code === 'not_found') {
          onDeleted();
        }
      },
    },
  );
}
