import type { KeyValueStorage } from '@/services/key-value-storage';

export interface MemoryKeyValueStorage extends KeyValueStorage {
  values: Map<string, string>;
}

export function createMemoryKeyValueStorage(): MemoryKeyValueStorage {
  const values = new Map<string, string>();
  return {
    values,
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    setItem: async (key, value) => void values.set(key, value),
    multiSet: async (entries) => entries.forEach(([key, value]) => values.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}
