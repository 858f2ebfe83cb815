import { createCheckpoint, type TaskOptions } from '@/domain/checkpoint';
import { serializeBatchesCsv } from '@/formats/spreadsheet/serialize-batches-csv';
import type { AppFile } from '@/services/file-storage';
import { splitIntoChunks } from '@/storage/chunks';

import { runCleanup } from '../cleanup';
import type { Store } from '../store';
import { assertFreeSpace, estimateRecordBytes } from './free-space';

/** Small enough that serializing one chunk fits in a time slice. */
const BATCHES_PER_CHUNK = 25;

/** Writes the log to `destination` as CSV. It rejects in the same cases as `writeExport`. */
export async function writeSpreadsheet(
  store: Store,
  destination: AppFile,
  { signal, onProgress }: TaskOptions = {},
): Promise<void> {
  const { fileStorage } = store.services;
  const { batches, settings, today } = store.state;
  const checkpoint = createCheckpoint(signal);
  const headerLength = serializeBatchesCsv([], settings, today).length;
  const chunks = splitIntoChunks(batches, BATCHES_PER_CHUNK);

  await fileStorage.deleteFile(destination);
  await assertFreeSpace(store, estimateRecordBytes(batches));
  try {
    for (const [index, chunk] of chunks.entries()) {
      await checkpoint();
      const text = serializeBatchesCsv(chunk, settings, today);
      await fileStorage.appendText(destination, index === 0 ? text : text.slice(headerLength));
      onProgress?.((index + 1) / chunks.length);
    }
  } catch (error) {
    await runCleanup(() => fileStorage.deleteFile(destination));
    throw error;
  }
}
