import type { UseQueryResult } from '@tanstack/react-query';
import type { ApiError } from '../api/ApiError';
import type { StaffChurchSummary } from '../api/types';
import { useServices } from '../platform/services';
import { useStaffQuery } from './useStaffQuery';

/** Every church in the user's groupings, drafts and hidden ones included. */
export function useStaffChurches(): UseQueryResult<
  StaffChurchSummary[],
  ApiError
> {
  const { api } = useServices();
  return useStaffQuery(['churches'], signal =>
    api.GET('/staff/churches', { signal }),
  );
}
