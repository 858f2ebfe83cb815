import { type } from 'arktype';

import { getPhotoFileNames } from '@/domain/photo-files';
import type { AppDirectory } from '@/services/file-storage';
import { clearDeviceRecords, defineDeviceRecord } from '@/storage/device-records';

import type { Store } from './store';

/** Exists from just before Clear all data commits until its files are deleted. */
export const pendingClearRecord = defineDeviceRecord('pendingClear', type('object'));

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

async function emptyDirectory(store: Store, directory: AppDirectory): Promise<void> {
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

/** Deletes what remains after an empty log was committed. The last step removes `pendingClearRecord`. */
export async function finishClear(store: Store): Promise<void> {
  await store.repository.removeUnreferencedGenerations();
  await emptyDirectory(store, 'photos');
  await emptyDirectory(store, 'temporary');
  await clearDeviceRecords(store.services.keyValueStorage);
}

async function resumeInterruptedClear(store: Store): Promise<void> {
  const { keyValueStorage } = store.services;
  if (!(await pendingClearRecord.read(keyValueStorage))) return;
  const { batches, unreadableRecords, canUndoImport } = store.state;
  const isLogEmpty = batches.length === 0 && unreadableRecords.length === 0 && !canUndoImport;
  await (isLogEmpty ? finishClear(store) : pendingClearRecord.remove(keyValueStorage));
}

/** Removes what interrupted operations left. Must finish before any other task creates a file. */
export function cleanUpAfterLaunch(store: Store): Promise<void> {
  return store.enqueueWrite(async () => {
    await runCleanup(() => emptyDirectory(store, 'temporary'));
    await runCleanup(() => resumeInterruptedClear(store));
    await runCleanup(() => deleteOrphanedPhotos(store));
    await runCleanup(() => store.repository.removeUnreferencedGenerations());
  });
}
