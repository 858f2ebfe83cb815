import type { Batch, Photo } from '@/domain/batch';
import { createCheckpoint, type TaskOptions } from '@/domain/checkpoint';
import { type SerializedExport, serializeExport } from '@/formats/export-file/serialize-export';
import type { AppFile } from '@/services/file-storage';

import { runCleanup } from '../cleanup';
import type { Store } from '../store';
import { assertFreeSpace, estimateRecordBytes } from './free-space';
import { readExportHeader } from './read-export';

export interface ExportOptions extends TaskOptions {
  includesPhotos: boolean;
}

export interface ExportResult extends SerializedExport {
  exportedAt: string;
  /** Stored records that failed validation, which an export cannot contain. */
  unreadableRecordCount: number;
}

const BASE64_CHARACTERS_PER_BYTE = 4 / 3;

function getPhotoFile({ fileName }: Photo): AppFile {
  return { directory: 'photos', name: fileName };
}

/** The number of bytes that the photos of `batches` add to an export. */
export async function estimatePhotoBytes(
  { services }: Store,
  batches: readonly Batch[],
  signal?: AbortSignal,
): Promise<number> {
  const checkpoint = createCheckpoint(signal);
  let byteCount = 0;
  for (const photo of batches.flatMap(({ photos }) => photos)) {
    await checkpoint();
    byteCount += (await services.fileStorage.getSizeBytes(getPhotoFile(photo))) ?? 0;
  }
  return Math.ceil(byteCount * BASE64_CHARACTERS_PER_BYTE);
}

async function readPhotoBase64({ services }: Store, photo: Photo): Promise<string | null> {
  const file = getPhotoFile(photo);
  try {
    return await services.fileStorage.readBase64(file);
  } catch (error) {
    // Checked after the read, because the brewer can delete a photo while a backup runs.
    if ((await services.fileStorage.getSizeBytes(file)) === null) return null;
    throw error;
  }
}

/**
 * Writes the log, as it is at the time of the call, to `destination`, replacing any such file.
 * Edits may continue meanwhile. Rejects with `OutOfSpaceError` before writing, on an I/O error and
 * when `options.signal` is aborted; a partial file is then deleted.
 */
export async function writeExport(
  store: Store,
  destination: AppFile,
  { includesPhotos, ...options }: ExportOptions,
): Promise<ExportResult> {
  const { fileStorage, system } = store.services;
  const { batches, settings, unreadableRecords } = store.state;
  const exportedAt = system.getNow().toISOString();

  await fileStorage.deleteFile(destination);
  const photoBytes = includesPhotos ? await estimatePhotoBytes(store, batches, options.signal) : 0;
  await assertFreeSpace(store, estimateRecordBytes(batches) + photoBytes);
  try {
    const result = await serializeExport(
      { batches, settings, exportedAt, includesPhotos },
      {
        appendText: (text) => fileStorage.appendText(destination, text),
        readPhotoBase64: (photo) => readPhotoBase64(store, photo),
      },
      options,
    );
    // If the system purged the cache meanwhile, `appendText` recreated the file without its start.
    await readExportHeader(store, destination);
    return { ...result, exportedAt, unreadableRecordCount: unreadableRecords.length };
  } catch (error) {
    await runCleanup(() => fileStorage.deleteFile(destination));
    throw error;
  }
}
