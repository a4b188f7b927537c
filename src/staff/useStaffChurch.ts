import type { UseQueryResult } from '@tanstack/react-query';
import type { ApiError } from '../api/ApiError';
import type { StaffChurch } from '../api/types';
import { useServices } from '../platform/services';
import { getChurchQueryKey } from './queryKeys';
import { useStaffQuery } from './useStaffQuery';

export function useStaffChurch(
  churchId: string,
): UseQueryResult<StaffChurch, ApiError> {
  const { api } = useServices();
  return useStaffQuery(getChurchQueryKey(churchId), signal =>
    api.GET('/staff/churches/{id}', {
      params: { path: { id: churchId } },
      signal,
    }),
  );
}
