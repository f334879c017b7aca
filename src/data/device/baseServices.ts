import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import type { Connectivity, Services } from '@data/services';
import { getRequiredSetting } from './config';
import { createSqliteCache } from './sqliteCache';
import { createKeychainTokenStore } from './tokenStore';

function createConnectivity(): Connectivity {
  // The default reachability check polls a Google URL; the API client checks our own server instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // isConnected is null while unknown, which must not show the offline banner.
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}

/** The phone's services that need no store account or credentials. */
export function createBaseServices() {
  const settings = createAsyncStorage('settings');
  return {
    linkOrigin: `https://${getRequiredSetting('LINK_HOST')}`,
    fetch: (url, init) => fetch(url, init),
    settings,
    tokenStore: createKeychainTokenStore('com.pitchwire.app.session', settings),
    revocationStore: createKeychainTokenStore('com.pitchwire.app.revocation', settings),
    cache: createSqliteCache(),
    connectivity: createConnectivity(),
  } satisfies Partial<Services>;
}
