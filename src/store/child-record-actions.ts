import type { Batch } from '@/domain/batch';
import { removeRecord } from '@/domain/records';

import { updateBatch } from './batch-actions';
import type { Store } from './store';

export function deleteChildRecord(
  store: Store,
  batchId: string,
  listName: 'milestones' | 'tastingNotes' | 'readings' | 'competitionEntries',
  recordId: string,
): Promise<Batch> {
  return updateBatch(store, batchId, (batch) => ({
    ...batch,
    [listName]: removeRecord<{ id: string }>(batch[listName], recordId),
  }));
}
