import type { Batch } from '@/domain/batch';
import type { TaskOptions } from '@/domain/checkpoint';
import { upsertRecord } from '@/domain/records';
import { UserError } from '@/domain/user-error';
import { assertFileSizeAllowed } from '@/formats/external/import-limits';
import type {
  ImportedBatch,
  ImportedReading,
  PreviewBuilder,
} from '@/formats/external/import-types';
import { selectReadings } from '@/formats/readings/select-readings';
import type { AppFile } from '@/services/file-storage';
import type { Log } from '@/storage/generation';

import { createBatchRecord, getNextUpdatedAt } from './batch-actions';
import { replaceLog } from './replace-log';
import type { Store } from './store';
import { openByteSource } from './transfer/read-export';

type Parsers = typeof import('@/formats/external/parse-external-file');

/** Keeps the parsers and their libraries out of the launch. */
function loadParsers(): Parsers {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro evaluates it on first use.
  return require('@/formats/external/parse-external-file') as Parsers;
}

/** Reads and tokenizes a file from another app, and writes nothing. Rejects with `ImportError`. */
export async function readExternalFile(
  store: Store,
  file: AppFile,
  signal?: AbortSignal,
): Promise<PreviewBuilder> {
  const { sizeBytes, readBytes } = await openByteSource(store, file);
  assertFileSizeAllowed(sizeBytes);
  const bytes = await readBytes(0, sizeBytes);
  // Tokenizing blocks the thread, so the caller's progress state gets a turn to render first.
  await new Promise((resolve) => setTimeout(resolve, 0));
  return loadParsers().parseExternalFile(bytes, signal);
}

/** Returns the batches that the log lacks. The key of a row of this app's CSV is the batch's id. */
export function selectNewBatches(
  importedBatches: readonly ImportedBatch[],
  existingBatches: readonly Batch[],
): ImportedBatch[] {
  const existingKeys = new Set(existingBatches.flatMap(({ id, importKey }) => [id, importKey]));
  return importedBatches.filter(({ importKey }) => !existingKeys.has(importKey));
}

function assignIds<Item extends { id: string }>(
  { services }: Store,
  items: readonly Item[],
): Item[] {
  return items.map((item) => ({ ...item, id: services.system.createId() }));
}

/** Applies `addRecords` to the latest batches, all or nothing and undoably. */
async function writeImport(
  store: Store,
  options: TaskOptions | undefined,
  addRecords: (batches: readonly Batch[]) => { batches: readonly Batch[]; addedCount: number },
): Promise<number> {
  let addedCount = 0;
  const buildLog = (log: Log): Log => {
    const result = addRecords(log.batches);
    addedCount = result.addedCount;
    return { ...log, batches: result.batches };
  };
  await replaceLog(store, buildLog, { ...options, isUndoable: true });
  return addedCount;
}

/** Adds the batches that the log lacks. Resolves to their count. */
export function importBatches(
  store: Store,
  importedBatches: readonly ImportedBatch[],
  options?: TaskOptions,
): Promise<number> {
  return writeImport(store, options, (batches) => {
    const newBatches = selectNewBatches(importedBatches, batches).map((batch) =>
      createBatchRecord(store, {
        ...batch,
        milestones: assignIds(store, batch.milestones),
        tastingNotes: assignIds(store, batch.tastingNotes),
      }),
    );
    return { batches: [...batches, ...newBatches], addedCount: newBatches.length };
  });
}

/** Adds the readings that the batch lacks and has room for. Resolves to their count. */
export function importReadings(
  store: Store,
  batchId: string,
  importedReadings: readonly ImportedReading[],
  options?: TaskOptions,
): Promise<number> {
  return writeImport(store, options, (batches) => {
    const batch = batches.find(({ id }) => id === batchId);
    if (!batch) throw new UserError('This batch no longer exists.');
    const { readings } = selectReadings(importedReadings, batch.readings);
    const updatedBatch = {
      ...batch,
      readings: [...batch.readings, ...assignIds(store, readings)],
      updatedAt: getNextUpdatedAt(store, batch),
    };
    return { batches: upsertRecord(batches, updatedBatch), addedCount: readings.length };
  });
}
