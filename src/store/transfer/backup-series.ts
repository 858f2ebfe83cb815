import pLimit from 'p-limit';

import { deleteFiles } from '../cleanup';
import { defineStoreSlice, type Store } from '../store';

// The id is part of a file's name, not its content, because a file write is not atomic.
const FILE_NAME_PREFIX = 'backup-series-';

/** Separate from the write queue, so that a queued write can renew the id. */
const getSeriesQueue = defineStoreSlice(() => pLimit(1));

async function listSeriesFileNames({ services }: Store): Promise<string[]> {
  const fileNames = await services.fileStorage.listFileNames('installation');
  return fileNames.filter((name) => name.startsWith(FILE_NAME_PREFIX));
}

/**
 * Resolves to the UUID of the current series of backups, creating it on demand. Only backups of the
 * current series may be pruned. A device backup does not restore the id.
 */
export function getBackupSeriesId(store: Store): Promise<string> {
  return getSeriesQueue(store)(async () => {
    const [fileName] = await listSeriesFileNames(store);
    if (fileName) return fileName.slice(FILE_NAME_PREFIX.length);
    const { fileStorage, system } = store.services;
    const id = system.createId();
    await fileStorage.appendText({ directory: 'installation', name: FILE_NAME_PREFIX + id }, id);
    return id;
  });
}

/** Ends the current series. Call it before committing a change that discards batches. */
export function renewBackupSeriesId(store: Store): Promise<void> {
  return getSeriesQueue(store)(async () =>
    deleteFiles(store, 'installation', await listSeriesFileNames(store)),
  );
}
