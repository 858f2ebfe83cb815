import { finishClear, pendingClearRecord, runCleanup } from './cleanup';
import { getDefaultSettings, publishLog, type Store } from './store';
import { renewBackupSeriesId } from './transfer/backup-series';

/**
 * Removes everything on the phone, all or nothing; cloud backups remain. If the deletion of files
 * is interrupted after the commit, the next launch finishes it.
 */
export function clearAllData(store: Store): Promise<void> {
  return store.enqueueWrite(async () => {
    const log = { batches: [], settings: getDefaultSettings(store), unreadableRecords: [] };
    await renewBackupSeriesId(store);
    await pendingClearRecord.write(store.services.keyValueStorage, {});
    await store.repository.replaceLog(log, { isUndoable: false });
    publishLog(store, log);
    await runCleanup(() => finishClear(store));
  });
}
