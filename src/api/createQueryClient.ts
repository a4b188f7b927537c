import { notifyManager, QueryClient } from '@tanstack/react-query';

// With the default timer, a conflict notice would render before the record that it refetched.
notifyManager.setScheduler(callback => Promise.resolve().then(callback));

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
