import type { BackupFile } from '@/domain/backup-files';
import type { TaskOptions } from '@/domain/checkpoint';
import { InvalidBackupError } from '@/formats/export-file/errors';
import type { AppFile } from '@/services/file-storage';

import { runCleanup } from '../cleanup';
import type { Store } from '../store';
import { validateExport } from '../transfer/read-export';
import { invalidateLastBackup } from './backup-state';

export interface DownloadedBackup {
  /** In the temporary directory. The caller deletes it. */
  file: AppFile;
  batchCount: number;
  tastingNoteCount: number;
  photoCount: number;
}

/**
 * Copies `backup` to the phone and validates all of it; `options.onProgress` covers the validation.
 * A rejection leaves no file, and is an `InvalidBackupError` only when the backup is damaged.
 */
export async function downloadBackup(
  store: Store,
  backup: BackupFile,
  options?: TaskOptions,
): Promise<DownloadedBackup> {
  const { backupStorage, fileStorage, system } = store.services;
  const file: AppFile = { directory: 'temporary', name: `restore-${system.createId()}.json` };
  try {
    await backupStorage.readBackup(backup.name, file);
    const { counts, embeddedPhotos } = await validateExport(store, file, options);
    return {
      file,
      batchCount: counts.batches,
      tastingNoteCount: counts.tastingNotes,
      photoCount: embeddedPhotos.length,
    };
  } catch (error) {
    await runCleanup(() => fileStorage.deleteFile(file));
    if (error instanceof InvalidBackupError) await invalidateLastBackup(store, backup.name);
    throw error;
  }
}
