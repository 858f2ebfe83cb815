import type { Batch } from '@/domain/batch';
import type { Settings } from '@/domain/settings';
import type { Services } from '@/services/services';
import { loadLog } from '@/store/load-log';
import { replaceLog } from '@/store/replace-log';
import { createStore, type Store } from '@/store/store';

export interface Seed {
  batches?: readonly Batch[];
  settings?: Partial<Settings>;
}

/** Starts a store on `services`, as a launch does. Calling it again simulates a restart. */
export async function openStore(services: Services, seed?: Seed): Promise<Store> {
  const store = createStore(services);
  await loadLog(store);
  if (seed) {
    await replaceLog(
      store,
      (log) => ({
        ...log,
        batches: seed.batches ?? log.batches,
        settings: { ...log.settings, ...seed.settings },
      }),
      { isUndoable: false },
    );
    await waitForWrites(store);
  }
  return store;
}

/** Resolves when every queued storage task, cleanup included, has finished. */
export function waitForWrites(store: Store): Promise<void> {
  return store.enqueueWrite(() => Promise.resolve());
}
