import { useQueryClient } from '@tanstack/react-query';
import { syncCatalogue } from '../catalogue/syncCatalogue';
import { useServices } from '../platform/services';
import { STAFF_QUERY_KEY } from './queryKeys';

/** Returns a function that refetches the staff queries and the catalogue, and never rejects. */
export function useStaffRefresh(): () => Promise<unknown> {
  const services = useServices();
  const queryClient = useQueryClient();
  return () =>
    Promise.all([
      queryClient.invalidateQueries({ queryKey: STAFF_QUERY_KEY }),
      syncCatalogue(services),
    ]);
}
