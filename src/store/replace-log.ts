import type { TaskOptions } from '@/domain/checkpoint';
import { getPhotoFileNames } from '@/domain/photo-files';
import type { Log } from '@/storage/generation';

import { assertBatchCountAllowed } from './batch-actions';
import { deleteFiles, runCleanup, scheduleGenerationCleanup } from './cleanup';
import { getDefaultSettings, publishWholeLog, type Store } from './store';

/**
 * Replaces the whole log, all or nothing, with the result of `buildLog` for the latest log. With
 * `isUndoable`, `undoImport` restores the replaced log until the next edit of a batch.
 */
export function replaceLog(
  store: Store,
  buildLog: (currentLog: Log) => Log,
  options: TaskOptions & { isUndoable: boolean },
): Promise<void> {
  return store.enqueueWrite(async () => {
    const { batches, settings, unreadableRecords } = store.state;
    const log = buildLog({ batches, settings, unreadableRecords });
    assertBatchCountAllowed(log.batches.length);
    try {
      await store.repository.replaceLog(log, options);
      publishWholeLog(store, log);
    } finally {
      scheduleGenerationCleanup(store);
    }
  });
}

/** Restores the log that the last import replaced, and deletes the imported photos. */
export function undoImport(store: Store): Promise<void> {
  return store.enqueueWrite(async () => {
    const undoneNames = store.state.batches.flatMap(getPhotoFileNames);
    publishWholeLog(
      store,
      await store.repository.restorePreviousGeneration(getDefaultSettings(store)),
    );
    scheduleGenerationCleanup(store);

    const { batches, unreadableRecords } = store.state;
    // An unreadable record may refer to any of the files.
    if (unreadableRecords.length > 0) return;
    const retainedNames = new Set(batches.flatMap(getPhotoFileNames));
    const importedNames = undoneNames.filter((name) => !retainedNames.has(name));
    await runCleanup(() => deleteFiles(store, 'photos', importedNames));
  });
}
