import type { Services } from '@data/services';
import { NOTIFICATION_PROMPT_KEY } from '@data/session/sessionStore';
import { createDefaultHandlers } from '../../../../dev/fakeApi/defaultHandlers';
import { createFakeApi, type Handler } from '../../../../dev/fakeApi/fakeApi';
import { createFakeBilling } from '../../../../dev/standIns/billing';
import { createFakeConnectivity } from '../../../../dev/standIns/connectivity';
import { createFakePush, PUSH_PERMISSION_KEY } from '../../../../dev/standIns/push';
import { createMemoryStorage, createPlainTokenStore, TOKEN_KEY } from '../../../../dev/standIns/storage';

export const TEST_TOKEN = 'test-token';

export interface TestServicesOptions {
  /** Take precedence over the default handlers. */
  handlers?: Handler[];
  services?: Partial<Services>;
  isSignedIn?: boolean;
  isConnected?: boolean;
}

export function createTestServices({
  handlers = [],
  services,
  isSignedIn = true,
  isConnected = true,
}: TestServicesOptions) {
  const fakeApi = createFakeApi([...createDefaultHandlers(), ...handlers]);
  const push = createFakePush(createMemoryStorage({ [PUSH_PERMISSION_KEY]: 'granted' }));
  const connectivity = createFakeConnectivity(isConnected);

  const defaultServices: Services = {
    apiUrl: 'https://api.pitchwire.test',
    linkOrigin: 'https://pitchwire.test',
    fetch: fakeApi.fetch,
    tokenStore: createPlainTokenStore(createMemoryStorage(isSignedIn ? { [TOKEN_KEY]: TEST_TOKEN } : {})),
    revocationStore: createPlainTokenStore(createMemoryStorage()),
    settings: createMemoryStorage({ [NOTIFICATION_PROMPT_KEY]: 'true' }),
    cache: createMemoryStorage(),
    billing: createFakeBilling(createMemoryStorage()),
    push,
    identity: { providers: [], signInWithApple: async () => null, signInWithGoogle: async () => null },
    crashReporter: { reportError: jest.fn() },
    connectivity,
  };

  return { fakeApi, push, connectivity, services: { ...defaultServices, ...services } };
}
