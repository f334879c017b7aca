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
export function createPlainTokenStore(storage: KeyValueStorage, key = TOKEN_KEY): TokenStore {
  return {
    read: () => storage.getItem(key),
    write: token => storage.setItem(key, token),
    clear: () => storage.removeItem(key),
  };
}
