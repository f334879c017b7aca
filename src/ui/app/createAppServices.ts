import { createNavigationContainerRef } from '@react-navigation/native';
import { createApiClient } from '@data/api/client';
import { createConnectionMonitor } from '@data/query/connectionMonitor';
import { createOfflineCacheOptions } from '@data/query/offlineCache';
import { createQueryClient } from '@data/query/queryClient';
import type { Services } from '@data/services';
import { createSessionRevoker } from '@data/session/sessionRevoker';
import { createSessionStore } from '@data/session/sessionStore';
import type { RootStackParamList } from './navigation/routes';

export type AppServices = ReturnType<typeof createAppServices>;

/** Adds the objects that the app builds on the entry point's services, and connects them. */
export function createAppServices(services: Services) {
  const navigationRef = createNavigationContainerRef<RootStackParamList>();
  const queryClient = createQueryClient();
  const offlineCacheOptions = createOfflineCacheOptions(services.cache);

  const sessionStore = createSessionStore(services, async () => {
    queryClient.clear();
    await offlineCacheOptions.persister.removeClient();
  });

  const connectionMonitor = createConnectionMonitor(services.connectivity, () => {
    // The client reports the outcome through onReachabilityChange.
    api.request({ path: '/health' }).catch(() => undefined);
  });

  const api = createApiClient({
    apiUrl: services.apiUrl,
    fetch: services.fetch,
    getToken: () => sessionStore.getState().token,
    onUnauthorized: () => sessionStore.getState().end().catch(services.crashReporter.reportError),
    onQuotaExceeded: ({ limit, resetsAt }) => navigationRef.navigate('Plans', { limit, resetsAt }),
    onReachabilityChange: connectionMonitor.setServerReachable,
  });

  return {
    ...services,
    api,
    queryClient,
    offlineCacheOptions,
    sessionStore,
    sessionRevoker: createSessionRevoker(api, services),
    connectionMonitor,
    navigationRef,
  };
}
