import type { KeyValueStorage } from '@/services/key-value-storage';
import { FORMAT_VERSION, ROOT_KEY } from '@/storage/keys';

import type { QueryOptions } from './query-options';

/** Wraps `storage` so that it shows `fault` without changing the stored data. */
export function injectStorageFault(
  storage: KeyValueStorage,
  fault: QueryOptions['storage'],
): KeyValueStorage {
  const reject = (): Promise<never> =>
    Promise.reject(new Error(`Simulated failure: storage=${fault}`));

  switch (fault) {
    case 'unreadable':
      return { ...storage, getAllKeys: reject, getItem: reject, multiGet: reject };
    case 'writeFails':
      return { ...storage, setItem: reject, multiSet: reject, multiRemove: reject };
    case 'newer': {
      const newerKey = `homebrew:v${FORMAT_VERSION + 1}:root`;
      return { ...storage, getAllKeys: async () => [...(await storage.getAllKeys()), newerKey] };
    }
    case 'rootMissing': {
      let isRootMissing = true;
      return {
        ...storage,
        getItem: async (key) => (isRootMissing && key === ROOT_KEY ? null : storage.getItem(key)),
        setItem(key, value) {
          if (key === ROOT_KEY) isRootMissing = false;
          return storage.setItem(key, value);
        },
      };
    }
    default:
      return storage;
  }
}
