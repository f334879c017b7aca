import type { Connectivity } from '@data/services';

export interface FakeConnectivity extends Connectivity {
  setConnected(isConnected: boolean): void;
}

export function createFakeConnectivity(isInitiallyConnected: boolean): FakeConnectivity {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isConnected = isInitiallyConnected;

  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isConnected);
      return () => listeners.delete(listener);
    },
    setConnected(nextIsConnected) {
      isConnected = nextIsConnected;
      listeners.forEach(listener => listener(isConnected));
    },
  };
}
