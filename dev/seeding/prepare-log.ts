import { generateLog } from '@test/support/generate-log';

import type { Services } from '@/services/services';
import { loadLog } from '@/store/load-log';
import { replaceLog } from '@/store/replace-log';
import { updateSettings } from '@/store/settings-actions';
import { createStore, type Store } from '@/store/store';

import type { QueryOptions } from '../browser/query-options';
import type { Seed } from './seed';

const DAMAGED_RECORD = {
  batchId: 'damaged',
  text: '{"id":"damaged","name":"Harvest Ale","og":1.0',
};

const seedModules = require.context('../seeds', false, /\.ts$/);

function getSeed(name: string): Seed {
  const path = `./${name}.ts`;
  if (!seedModules.keys().includes(path)) throw new Error(`dev/seeds/${name}.ts does not exist`);
  return (seedModules(path) as { seed: Seed }).seed;
}

async function writeSeed(store: Store, options: QueryOptions): Promise<void> {
  const { services, state } = store;
  const { today } = state;
  const seedLog = options.seed ? await getSeed(options.seed)({ today, services }) : { batches: [] };
  const generatedBatches = generateLog({ batchCount: options.batchCount ?? 0, seed: 1, today });
  await replaceLog(
    store,
    ({ settings }) => ({
      batches: [...seedLog.batches, ...generatedBatches],
      settings: { ...settings, ...seedLog.settings },
      unreadableRecords: options.storage === 'damagedRecord' ? [DAMAGED_RECORD] : [],
    }),
    { isUndoable: false },
  );
}

/** Writes what `options` ask for through a store of its own, before the app opens the log. */
export async function prepareLog(services: Services, options: QueryOptions): Promise<void> {
  const { seed, batchCount, storage, theme } = options;
  if (!seed && !batchCount && !storage && !theme) return;

  const store = createStore(services);
  await loadLog(store);
  if (store.state.loadStatus !== 'ready') return;
  if (store.state.batches.length === 0) await writeSeed(store, options);
  if (theme) await updateSettings(store, { theme });
  // The queue may still hold a cleanup, which must not overlap the app's own writes.
  await store.enqueueWrite(() => Promise.resolve());
}
