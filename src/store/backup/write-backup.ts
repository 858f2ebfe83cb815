import { createBackupFile, parseBackupNames, selectExpiredBackups } from '@/domain/backup-files';
import { type CompletedBackup, isBackupComplete } from '@/domain/backup-status';
import type { TaskOptions } from '@/domain/checkpoint';
import type { AppFile } from '@/services/file-storage';

import { runCleanup } from '../cleanup';
import type { Store } from '../store';
import { getBackupSeriesId } from '../transfer/backup-series';
import { writeExport } from '../transfer/write-export';
import { getLogFingerprint } from './log-fingerprint';

/** The rest of the progress is the copy to the destination, which reports none. */
const EXPORT_PROGRESS_FRACTION = 0.9;

/**
 * Exports the log and copies it to the destination under a new name. Resolves to null, without
 * copying, when the log is empty or a Clear or a Replace ended the series during the export.
 */
export async function writeBackup(
  store: Store,
  { signal, onProgress }: TaskOptions,
): Promise<CompletedBackup | null> {
  const { backupStorage, fileStorage, system } = store.services;
  const backupFile = createBackupFile(system.getNow(), await getBackupSeriesId(store));
  // A Replace renews the id before it commits; its old log must not be exported into the new series.
  await store.enqueueWrite(() => Promise.resolve());
  // Taken before the export, so that a concurrent edit counts as not backed up.
  const logFingerprint = await getLogFingerprint(store);
  const exportFile: AppFile = { directory: 'temporary', name: backupFile.name };
  try {
    const { counts, missingPhotoCount, unreadableRecordCount } = await writeExport(
      store,
      exportFile,
      {
        includesPhotos: true,
        signal,
        onProgress: (fraction) => onProgress?.(fraction * EXPORT_PROGRESS_FRACTION),
      },
    );
    const hasSeriesEnded = (await getBackupSeriesId(store)) !== backupFile.seriesId;
    if (counts.batches === 0 || hasSeriesEnded) return null;

    await backupStorage.writeBackup(exportFile, backupFile.name);
    return {
      ...backupFile,
      logFingerprint,
      batchCount: counts.batches,
      photoCount: counts.photos - missingPhotoCount,
      missingPhotoCount,
      unreadableRecordCount,
    };
  } finally {
    await runCleanup(() => fileStorage.deleteFile(exportFile));
  }
}

/** Deletes the backups that `newBackup` supersedes. An incomplete backup supersedes none. */
export async function pruneBackups(store: Store, newBackup: CompletedBackup): Promise<void> {
  if (!isBackupComplete(newBackup)) return;
  const { backupStorage } = store.services;
  const backups = parseBackupNames(await backupStorage.listBackupNames());
  // A provider that does not list the new backup may not have stored it.
  if (!backups.some(({ name }) => name === newBackup.name)) return;
  if ((await getBackupSeriesId(store)) !== newBackup.seriesId) return;
  for (const { name } of selectExpiredBackups(backups, newBackup)) {
    await backupStorage.deleteBackup(name);
  }
}
