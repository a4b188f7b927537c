import type { UseQueryResult } from '@tanstack/react-query';
import type { ApiError } from '../api/ApiError';
import type { StaffUser } from '../api/types';
import { useServices } from '../platform/services';
import { useStaffQuery } from './useStaffQuery';

/** The signed-in user's current role and groupings. Staff screens use `useStaffUser`. */
export function useAccount(): UseQueryResult<StaffUser, ApiError> {
  const { api } = useServices();
  return useStaffQuery(['account'], signal => api.GET('/auth/me', { signal }));
}
