import { onlineManager } from '@tanstack/react-query';
import type { Connectivity, Unsubscribe } from '@data/services';

export const HEALTH_CHECK_INTERVAL_MS = 5_000;

/**
 * Keeps `onlineManager` offline while the device has no network or the server is unreachable.
 * `checkHealth` sends a request whose outcome comes back through `setServerReachable`.
 */
export function createConnectionMonitor(connectivity: Connectivity, checkHealth: () => void) {
  let isNetworkConnected = true;
  let isServerReachable = true;

  const publishState = () => onlineManager.setOnline(isNetworkConnected && isServerReachable);

  function checkUnreachableServer() {
    if (isNetworkConnected && !isServerReachable) checkHealth();
  }

  return {
    setServerReachable(isReachable: boolean) {
      isServerReachable = isReachable;
      publishState();
    },

    start(): Unsubscribe {
      const timer = setInterval(checkUnreachableServer, HEALTH_CHECK_INTERVAL_MS);
      const unsubscribe = connectivity.subscribe(isConnected => {
        isNetworkConnected = isConnected;
        publishState();
        checkUnreachableServer();
      });
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
  };
}
