import { createStore, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

import type { KeyValueStorage } from '@/services/key-value-storage';

export function createKeyValueStorage(): KeyValueStorage {
  const database = createStore('homebrew-key-values', 'values');
  return {
    getAllKeys: () => keys<string>(database),
    getItem: async (key) => (await get<string>(key, database)) ?? null,
    async multiGet(requestedKeys) {
      const values = await getMany<string>([...requestedKeys], database);
      return requestedKeys.map((key, index) => [key, values[index] ?? null]);
    },
    setItem: (key, value) => set(key, value, database),
    multiSet: (entries) =>
      setMany(
        entries.map(([key, value]) => [key, value]),
        database,
      ),
    multiRemove: (removedKeys) => delMany([...removedKeys], database),
  };
}
