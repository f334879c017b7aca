import type { Connectivity, KeyValueStorage } from '@data/services';

export const browserStorage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

export const browserConnectivity: Connectivity = {
  subscribe(listener) {
    const reportState = () => listener(navigator.onLine);
    const controller = new AbortController();
    addEventListener('online', reportState, { signal: controller.signal });
    addEventListener('offline', reportState, { signal: controller.signal });
    reportState();
    return () => controller.abort();
  },
};
