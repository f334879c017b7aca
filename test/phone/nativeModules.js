// Mocks the native side only, so that each library's own JavaScript runs.
const { NativeModules, Platform } = require('react-native');

const isAndroid = Platform.OS === 'android';
const createEmitterMethods = () => ({ addListener: jest.fn(), removeListeners: jest.fn() });

/** Shaped like a TurboModule event, with `emit` for the test. */
function createEvent() {
  const listeners = new Set();
  function subscribe(listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  }
  subscribe.emit = value => listeners.forEach(listener => listener(value));
  return subscribe;
}

/** The state of the phone, which a test can change. It is reset before each test. */
const phone = {
  config: {},
  settings: new Map(),
  keychain: new Map(),
  authorizationStatus: 1,
  queuedTaps: [],
};

function createNativeModules() {
  return {
    NativeBilling: {
      getProducts: jest.fn(async () => []),
      purchase: jest.fn(),
      restore: jest.fn(async () => []),
      getUnfinishedTransactions: jest.fn(async () => []),
      finishTransaction: jest.fn(async () => {}),
      startEvents: jest.fn(),
      onTransaction: createEvent(),
    },
    NativePush: {
      getDeviceId: jest.fn(async () => null),
      unregister: jest.fn(),
      takeQueuedTaps: jest.fn(async () => phone.queuedTaps.splice(0)),
      startEvents: jest.fn(),
      onDeviceIdChange: createEvent(),
      onTapQueued: createEvent(),
      onForegroundMessage: createEvent(),
    },
    BugsnagReactNative: {
      configure: jest.fn(() => ({
        apiKey: phone.config.BUGSNAG_API_KEY,
        autoDetectErrors: false,
        autoTrackSessions: false,
        enabledBreadcrumbTypes: [],
      })),
      addMetadata: jest.fn(),
      getPayloadInfo: jest.fn(() => ({})),
      dispatch: jest.fn(),
      ...createEmitterMethods(),
    },
    BugsnagReactNativeEmitter: createEmitterMethods(),
    NotifeeApiModule: {
      createChannel: jest.fn(async () => {}),
      displayNotification: jest.fn(async () => {}),
      getInitialNotification: jest.fn(async () => null),
      getNotificationSettings: jest.fn(async () => ({ authorizationStatus: phone.authorizationStatus })),
      requestPermission: jest.fn(async () => ({ authorizationStatus: phone.authorizationStatus })),
      isChannelBlocked: jest.fn(async () => false),
      ...createEmitterMethods(),
    },
    OPSQLite: {},
    RNAppleAuthModule: isAndroid
      ? undefined
      : { isSupported: true, performRequest: jest.fn(), ...createEmitterMethods() },
    RNAsyncStorage: {
      getValues: async (_database, keys) => keys.map(key => ({ key, value: phone.settings.get(key) })),
      setValues: async (_database, entries) =>
        entries.forEach(({ key, value }) => phone.settings.set(key, value)),
      removeValues: async (_database, keys) => keys.forEach(key => phone.settings.delete(key)),
    },
    RNCConfigModule: { getConfig: () => ({ config: phone.config }) },
    RNCNetInfo: {
      configure: jest.fn(),
      getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
      ...createEmitterMethods(),
    },
    RNDeviceInfo: { appVersion: '1.2.3', buildNumber: '45', ...createEmitterMethods() },
    RNGoogleSignin: {
      getConstants: () => ({ SIGN_IN_CANCELLED: 'cancelled' }),
      configure: jest.fn(async () => {}),
      playServicesAvailable: jest.fn(async () => true),
      signIn: jest.fn(),
      signOut: jest.fn(async () => null),
    },
    RNKeychainManager: {
      getGenericPasswordForOptions: async ({ service }) =>
        phone.keychain.has(service) && { password: phone.keychain.get(service) },
      setGenericPasswordForOptions: async ({ service }, _username, password) => {
        phone.keychain.set(service, password);
        return { service };
      },
      resetGenericPasswordForOptions: async ({ service }) => phone.keychain.delete(service),
    },
  };
}

Object.assign(NativeModules, createNativeModules());

global.__OPSQLiteProxy = {
  isTurso: () => false,
  open: () => ({ executeSync: () => ({ rows: [] }), execute: async () => ({ rows: [] }) }),
};

if (isAndroid) jest.spyOn(Platform, 'Version', 'get').mockReturnValue(36);

beforeEach(() => {
  // Libraries keep a reference to their module and to the config object, so both are changed in place.
  for (const [name, methods] of Object.entries(createNativeModules())) {
    if (methods) Object.assign(NativeModules[name], methods);
  }
  Object.assign(phone.config, {
    API_URL: 'https://api.pitchwire.example',
    LINK_HOST: 'pitchwire.example',
    BUGSNAG_API_KEY: '',
    GOOGLE_WEB_CLIENT_ID: '',
    GOOGLE_IOS_CLIENT_ID: '',
  });
  Object.assign(phone, {
    settings: new Map(),
    keychain: new Map(),
    authorizationStatus: 1,
    queuedTaps: [],
  });
});

module.exports = { phone, isAndroid };
