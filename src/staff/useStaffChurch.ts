import type { UseQueryResult } from '@tanstack/react-query';
import type { ApiError } from '../api/ApiError';
import type { StaffChurch } from '../api/types';
import { useServices } from '../platform/services';
import { getChurchQueryKey } from './queryKeys';
import { useStaffQuery } from './useStaffQuery';

/** Cached only while a screen shows it, so that no form opens on an old copy. */
export function useStaffChurch(
  churchId: string,
  { enabled = true }: { enabled?: boolean } = {},
): UseQueryResult<StaffChurch, ApiError> {
  const { api } = useServices();
  return useStaffQuery(
    getChurchQueryKey(churchId),
    signal =>
      api.GET('/staff/churches/{id}', {
        params: { path: { id: churchId } },
        signal,
      }),
    { enabled, gcTime: 0 },
  );
}
