import { Storage } from '@op-engineering/op-sqlite';
import type { KeyValueStorage } from '@data/services';

export function createSqliteCache(): KeyValueStorage {
  const storage = new Storage({ name: 'cache.sqlite' });
  return {
    getItem: async key => (await storage.getItem(key)) ?? null,
    setItem: (key, value) => storage.setItem(key, value),
    removeItem: key => storage.removeItem(key),
  };
}
