import type { Log } from '@/storage/generation';

import { getDefaultSettings, type LoadStatus, publishWholeLog, type Store } from './store';
import { renewBackupSeriesId } from './transfer/backup-series';

async function createEmptyLog(store: Store): Promise<Log> {
  const log = { batches: [], settings: getDefaultSettings(store), unreadableRecords: [] };
  await store.repository.replaceLog(log, { isUndoable: false });
  return log;
}

async function openLog(store: Store): Promise<LoadStatus> {
  const result = await store.repository.open(getDefaultSettings(store));
  if (result.kind === 'opened') {
    publishWholeLog(store, result.log);
    return 'ready';
  }
  if (result.kind !== 'empty') return result.kind;

  // Both platforms reset a damaged database silently; surviving photos show that a log existed.
  const photoFileNames = await store.services.fileStorage.listFileNames('photos');
  if (photoFileNames.length > 0) return 'rootUnreadable';
  // The series id outlives a database reset, and the new log must not prune the lost log's backups.
  await renewBackupSeriesId(store);
  publishWholeLog(store, await createEmptyLog(store));
  return 'ready';
}

/** Never rejects: the outcome is `state.loadStatus`. Only a first launch writes. */
export function loadLog(store: Store): Promise<void> {
  return store.enqueueWrite(async () => {
    try {
      store.state.loadStatus = await openLog(store);
    } catch (error) {
      console.warn('loadLog failed', error);
      store.state.loadStatus = 'readFailed';
    }
  });
}

/** Leaves 'rootUnreadable', at the brewer's request, with whatever batches are still stored. */
export async function recoverLog(store: Store): Promise<void> {
  await store.enqueueWrite(async () => {
    // The backups written so far may hold batches that the recovered log lacks.
    await renewBackupSeriesId(store);
    if (!(await store.repository.rebuildRoot())) await createEmptyLog(store);
  });
  await loadLog(store);
}
