import type { KeyValueStorage, TokenStore } from '@data/services';

export const TOKEN_KEY = 'dev.sessionToken';

export function createMemoryStorage(entries: Record<string, string> = {}): KeyValueStorage {
  const values = new Map(Object.entries(entries));
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async key => void values.delete(key),
  };
}

/** Keeps the token unencrypted, in place of the keychain. */
export function createPlainTokenStore(storage: KeyValueStorage): TokenStore {
  return {
    read: () => storage.getItem(TOKEN_KEY),
    write: token => storage.setItem(TOKEN_KEY, token),
    clear: () => storage.removeItem(TOKEN_KEY),
  };
}
