import type { TaskOptions } from '@/domain/checkpoint';
import { formatCount } from '@/domain/format-figures';
import { MAX_READINGS_PER_BATCH } from '@/domain/limits';
import { type ImportMode, type ImportPlan, planImport } from '@/domain/merge';
import { getPhotoFileNames, getThumbnailFileName } from '@/domain/photo-files';
import { UserError } from '@/domain/user-error';
import type { Log } from '@/storage/generation';

import { assertBatchCountAllowed } from '../batch-actions';
import { deleteFiles, runCleanup } from '../cleanup';
import { replaceLog } from '../replace-log';
import type { Store } from '../store';
import { renewBackupSeriesId } from './backup-series';
import { extractPhotos } from './extract-photos';
import { assertFreeSpace, estimateRecordBytes } from './free-space';
import type { ValidatedExport } from './read-export';

const THUMBNAIL_BYTES = 60_000;
/** The part of the progress that writing photos takes, when there are any. */
const PHOTO_PROGRESS_FRACTION = 0.9;

function assertLimits({ batches }: ImportPlan): void {
  assertBatchCountAllowed(batches.length);
  const batch = batches.find(({ readings }) => readings.length > MAX_READINGS_PER_BATCH);
  if (!batch) return;
  const limit = formatCount(MAX_READINGS_PER_BATCH, 'reading');
  throw new UserError(`“${batch.name}” would have more than ${limit}, the limit for a batch.`);
}

function buildLog(mode: ImportMode, plan: ImportPlan, backup: ValidatedExport, log: Log): Log {
  const { batches } = plan;
  if (mode === 'replace') {
    return { batches, settings: { ...log.settings, ...backup.settings }, unreadableRecords: [] };
  }
  // A batch from the file repairs the unreadable record of the same id.
  const batchIds = new Set(batches.map(({ id }) => id));
  const unreadableRecords = log.unreadableRecords.filter(({ batchId }) => !batchIds.has(batchId));
  return { batches, settings: log.settings, unreadableRecords };
}

/**
 * Applies `backup`, all or nothing, so that `undoImport` can revert it. Photos are written under
 * new names first, and nothing refers to them until the commit. A `backup` can be committed once.
 */
export async function importBackup(
  store: Store,
  backup: ValidatedExport,
  mode: ImportMode,
  { signal, onProgress }: TaskOptions = {},
): Promise<ImportPlan> {
  let plan = planImport(mode, store.state.batches, backup);
  assertLimits(plan);
  const referencedNames = new Set(plan.batches.flatMap(getPhotoFileNames));
  const photos = backup.embeddedPhotos.filter(({ fileName }) => referencedNames.has(fileName));
  const photoBytes = photos.reduce((sum, { byteCount }) => sum + byteCount + THUMBNAIL_BYTES, 0);
  await assertFreeSpace(store, photoBytes + estimateRecordBytes(plan.batches));

  const photoFraction = photos.length > 0 ? PHOTO_PROGRESS_FRACTION : 0;
  try {
    await extractPhotos(store, backup.file, photos, {
      signal,
      onProgress: (fraction) => onProgress?.(fraction * photoFraction),
    });
    if (mode === 'replace') await renewBackupSeriesId(store);

    const availableFileNames = new Set(photos.map(({ fileName }) => fileName));
    await replaceLog(
      store,
      (log) => {
        // Planned again, because an edit may have been committed while the photos were written.
        plan = planImport(mode, log.batches, { ...backup, availableFileNames });
        return buildLog(mode, plan, backup, log);
      },
      {
        isUndoable: true,
        signal,
        onProgress: (fraction) => onProgress?.(photoFraction + fraction * (1 - photoFraction)),
      },
    );
    return plan;
  } catch (error) {
    const fileNames = photos.flatMap((photo) => [photo.fileName, getThumbnailFileName(photo)]);
    await runCleanup(() => deleteFiles(store, 'photos', fileNames));
    throw error;
  }
}
