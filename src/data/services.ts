import type { Billing } from '@domain/billing';

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface TokenStore {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface PushTap {
  matchId: string;
  triggerId: string;
}

export interface Push {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** Opaque to the app. Null when the build has no push credentials. */
  getDeviceId(): Promise<string | null>;
  /** Stops pushes to this phone without the server's help, until the next `getDeviceId`. */
  unregister(): void;
  onDeviceIdChange(listener: (deviceId: string) => void): Unsubscribe;
  /** Taps that happened before the subscription, such as the one that launched the app, are delivered too. */
  onOpen(listener: (tap: PushTap) => void): Unsubscribe;
  openSettings(): Promise<void>;
}

export type IdentityProvider = 'apple' | 'google';

/** Each sign-in method resolves to null when the user cancels. */
export interface IdentitySignIn {
  /** The providers that this device and build support. */
  readonly providers: readonly IdentityProvider[];
  signInWithApple(nonce: string): Promise<{ identityToken: string; authorizationCode: string } | null>;
  signInWithGoogle(): Promise<{ identityToken: string } | null>;
}

export interface CrashReporter {
  reportError(error: Error): void;
}

export interface Connectivity {
  /** Reports the current state, then every change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export type Fetch = (url: string, init: RequestInit) => Promise<Response>;

/** Everything outside the app. The entry point creates these and passes them to `<App>`. */
export interface Services {
  /** Without a trailing slash. */
  apiUrl: string;
  /** The origin of the universal links and app links that open the app, such as `https://example.com`. */
  linkOrigin: string;
  fetch: Fetch;
  tokenStore: TokenStore;
  /** The token of a signed-out session that the server has not revoked yet. */
  revocationStore: TokenStore;
  /** Small preferences, which outlive a sign-out. */
  settings: KeyValueStorage;
  /** The offline copy of server data. */
  cache: KeyValueStorage;
  billing: Billing;
  push: Push;
  identity: IdentitySignIn;
  crashReporter: CrashReporter;
  connectivity: Connectivity;
}
