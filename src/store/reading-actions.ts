import type { Batch, Reading } from '@/domain/batch';
import { addGravityCheck, applyReading, applyReadingAsFg } from '@/domain/fermentation';

import { updateBatch } from './batch-actions';
import type { Store } from './store';

/** With `isFinalGravity`, the reading and FG are written together or not at all. */
export function saveReading(
  store: Store,
  batchId: string,
  reading: Reading,
  { isFinalGravity = false } = {},
): Promise<Batch> {
  return updateBatch(store, batchId, (batch) => {
    const nextBatch = applyReading(batch, reading);
    if (!isFinalGravity) return nextBatch;
    return applyReadingAsFg(nextBatch, reading, store.state.settings.gravityUnit);
  });
}

export function setFgFromReading(store: Store, batchId: string, reading: Reading): Promise<Batch> {
  return updateBatch(store, batchId, (batch) =>
    applyReadingAsFg(batch, reading, store.state.settings.gravityUnit),
  );
}

export function scheduleGravityCheck(store: Store, batchId: string): Promise<Batch> {
  return updateBatch(store, batchId, (batch) =>
    addGravityCheck(batch, store.services.system.createId(), store.state.today),
  );
}
