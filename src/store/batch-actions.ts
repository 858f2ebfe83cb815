import type { Batch, BatchDraft } from '@/domain/batch';
import { formatBatchCount } from '@/domain/format-figures';
import { MAX_BATCH_COUNT } from '@/domain/limits';
import { getPhotoFileNames } from '@/domain/photo-files';
import { removeRecord, upsertRecord } from '@/domain/records';
import { UserError } from '@/domain/user-error';

import { deleteFiles, runCleanup, scheduleGenerationCleanup } from './cleanup';
import { publishLog, type Store } from './store';

export function findBatch({ state }: Store, batchId: string): Batch | undefined {
  return state.batches.find(({ id }) => id === batchId);
}

export function assertBatchCountAllowed(batchCount: number): void {
  if (batchCount > MAX_BATCH_COUNT) {
    throw new UserError(`A log can hold up to ${formatBatchCount(MAX_BATCH_COUNT)}.`);
  }
}

/** Assigns a new id and the current time to `draft`. */
export function createBatchRecord({ services }: Store, draft: BatchDraft): Batch {
  const timestamp = services.system.getNow().toISOString();
  return { ...draft, id: services.system.createId(), createdAt: timestamp, updatedAt: timestamp };
}

/** Later than the batch's own, so that an edit wins a merge even after the clock was set back. */
export function getNextUpdatedAt({ services }: Store, { updatedAt }: Batch): string {
  const updatedAtMs = Math.max(services.system.getNow().getTime(), Date.parse(updatedAt) + 1);
  return new Date(updatedAtMs).toISOString();
}

async function commitEdit(
  store: Store,
  write: () => Promise<void>,
  batches: readonly Batch[],
): Promise<void> {
  const couldUndoImport = store.state.canUndoImport;
  try {
    await write();
    publishLog(store, { batches });
  } finally {
    // The previous generation is discarded first, so it can be gone although `write` failed.
    store.state.canUndoImport = store.repository.hasPreviousGeneration();
  }
  if (couldUndoImport) scheduleGenerationCleanup(store);
}

function writeBatch(store: Store, batch: Batch): Promise<void> {
  const batches = upsertRecord(store.state.batches, batch);
  return commitEdit(store, () => store.repository.saveBatch(batch), batches);
}

export function createBatch(store: Store, draft: BatchDraft): Promise<Batch> {
  return store.enqueueWrite(async () => {
    assertBatchCountAllowed(store.state.batches.length + 1);
    const batch = createBatchRecord(store, draft);
    await writeBatch(store, batch);
    return batch;
  });
}

/**
 * Applies `update` to the latest version of the batch, stores the result with a new `updatedAt`,
 * and deletes the files of removed photos. Writes nothing when `update` returns its argument.
 */
export function updateBatch(
  store: Store,
  batchId: string,
  update: (batch: Batch) => Batch,
): Promise<Batch> {
  return store.enqueueWrite(async () => {
    const currentBatch = findBatch(store, batchId);
    if (!currentBatch) throw new UserError('This batch no longer exists.');
    const updatedBatch = update(currentBatch);
    if (updatedBatch === currentBatch) return currentBatch;

    const batch = { ...updatedBatch, updatedAt: getNextUpdatedAt(store, currentBatch) };
    await writeBatch(store, batch);

    const retainedNames = getPhotoFileNames(batch);
    const removedNames = getPhotoFileNames(currentBatch).filter(
      (name) => !retainedNames.includes(name),
    );
    await runCleanup(() => deleteFiles(store, 'photos', removedNames));
    return batch;
  });
}

export function deleteBatch(store: Store, batchId: string): Promise<void> {
  return store.enqueueWrite(async () => {
    const batch = findBatch(store, batchId);
    if (!batch) return;
    const batches = removeRecord(store.state.batches, batchId);
    await commitEdit(store, () => store.repository.deleteBatch(batchId), batches);
    await runCleanup(() => deleteFiles(store, 'photos', getPhotoFileNames(batch)));
  });
}
