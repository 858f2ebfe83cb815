import { getPhotoFileNames } from '@/domain/photo-files';
import type { AppDirectory } from '@/services/file-storage';

import type { Store } from './store';

/** Never rejects: the data is already consistent, and the next launch repeats the cleanup. */
export async function runCleanup(cleanup: () => Promise<unknown>): Promise<void> {
  try {
    await cleanup();
  } catch (error) {
    console.warn('Cleanup failed; the next launch retries it', error);
  }
}

export async function deleteFiles(
  { services }: Store,
  directory: AppDirectory,
  fileNames: Iterable<string>,
): Promise<void> {
  for (const name of fileNames) await services.fileStorage.deleteFile({ directory, name });
}

export async function emptyDirectory(store: Store, directory: AppDirectory): Promise<void> {
  await deleteFiles(store, directory, await store.services.fileStorage.listFileNames(directory));
}

/** Queues the removal behind the current write, so that the write's caller does not wait for it. */
export function scheduleGenerationCleanup(store: Store): void {
  void store.enqueueWrite(() => runCleanup(() => store.repository.removeUnreferencedGenerations()));
}

async function deleteOrphanedPhotos(store: Store): Promise<void> {
  const { batches, unreadableRecords, canUndoImport } = store.state;
  // In these states a file may belong to a record that is not in `batches`.
  if (batches.length === 0 || unreadableRecords.length > 0 || canUndoImport) return;
  const referencedNames = new Set(batches.flatMap(getPhotoFileNames));
  const fileNames = await store.services.fileStorage.listFileNames('photos');
  const orphanedNames = fileNames.filter((name) => !referencedNames.has(name));
  await deleteFiles(store, 'photos', orphanedNames);
}

/** Removes what interrupted operations left. Must finish before any other task creates a file. */
export function cleanUpAfterLaunch(store: Store): Promise<void> {
  return store.enqueueWrite(async () => {
    await runCleanup(() => emptyDirectory(store, 'temporary'));
    await runCleanup(() => deleteOrphanedPhotos(store));
    await runCleanup(() => store.repository.removeUnreferencedGenerations());
  });
}
