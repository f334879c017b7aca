import { QueryClient } from '@tanstack/react-query';
import { OFFLINE_QUERY_LIMITS } from './offlineCache';
import { STALE_TIME_MS } from './staleTimes';

export function createQueryClient(): QueryClient {
  // With networkMode 'always', a request made offline fails at once and shows its error. The default
  // would pause it, and send a paused write later, when the user no longer expects it.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        staleTime: STALE_TIME_MS.list,
      },
      mutations: { networkMode: 'always', retry: false },
    },
  });
  // Garbage collection would also drop these queries from the offline cache.
  for (const rootKey of Object.keys(OFFLINE_QUERY_LIMITS)) {
    queryClient.setQueryDefaults([rootKey], { gcTime: 24 * 60 * 60 * 1000 });
  }
  return queryClient;
}
