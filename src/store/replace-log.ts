import type { Log, WriteOptions } from '@/storage/generation';

import { assertBatchCountAllowed } from './batch-actions';
import { scheduleGenerationCleanup } from './cleanup';
import { getDefaultSettings, publishLog, type Store } from './store';

/**
 * Replaces the whole log, all or nothing, with the result of `buildLog` for the latest log. With
 * `isUndoable`, `undoImport` restores the replaced log until the next edit of a batch.
 */
export function replaceLog(
  store: Store,
  buildLog: (currentLog: Log) => Log,
  options: WriteOptions & { isUndoable: boolean },
): Promise<void> {
  return store.enqueueWrite(async () => {
    const { batches, settings, unreadableRecords } = store.state;
    const log = buildLog({ batches, settings, unreadableRecords });
    assertBatchCountAllowed(log.batches.length);
    try {
      await store.repository.replaceLog(log, options);
      publishLog(store, log);
    } finally {
      scheduleGenerationCleanup(store);
    }
  });
}

export function undoImport(store: Store): Promise<void> {
  return store.enqueueWrite(async () => {
    publishLog(store, await store.repository.restorePreviousGeneration(getDefaultSettings(store)));
    scheduleGenerationCleanup(store);
  });
}
