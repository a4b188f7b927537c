import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { ApiError } from '../../api/ApiError';
import { callApi } from '../../api/callApi';
import type { Schemas } from '../../api/types';
import { useIsSignedIn } from '../../auth/authStore';
import { useServices } from '../../platform/services';
import { STAFF_QUERY_KEY } from '../../staff/queryKeys';

const PAGE_SIZE = 50;

export type Change = Schemas['Change'];

/** The change log, newest first. */
export function useChanges(): UseInfiniteQueryResult<Change[], ApiError> {
  const { api } = useServices();
  return useInfiniteQuery({
    queryKey: [...STAFF_QUERY_KEY, 'changes'],
    queryFn: ({ pageParam: before }) =>
      callApi(signal =>
        api.GET('/admin/changes', {
          params: { query: { before, limit: PAGE_SIZE } },
          signal,
        }),
      ),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: page => page[PAGE_SIZE - 1]?.id,
    select: ({ pages }) => pages.flat(),
    enabled: useIsSignedIn(),
  });
}
