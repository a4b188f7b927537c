import { QueryClient } from '@tanstack/react-query';

/**
 * Requests always run and fail visibly: a paused or automatically repeated
 * one would leave an editor waiting with no explanation.
 */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
