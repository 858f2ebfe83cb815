import { router, useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

import { parseBatchIds, serializeBatchIds } from '@/components/open-comparison';
import type { Batch } from '@/domain/batch';
import { type Comparison, resolveComparison } from '@/domain/comparison';
import { useBatches } from '@/store/hooks';

interface EditableComparison extends Comparison {
  addBatch(batch: Batch): void;
  removeBatch(batch: Batch): void;
}

function setComparedBatches(batches: readonly Batch[]): void {
  router.setParams({ ids: serializeBatchIds(batches.map(({ id }) => id)) });
}

/** The route's `ids` parameter is the only record of which batches are compared. */
export function useComparison(): EditableComparison {
  // A link that repeats the parameter yields an array, which String joins with commas.
  const parameter = String(useLocalSearchParams().ids ?? '');
  const allBatches = useBatches();
  const comparison = useMemo(
    () => resolveComparison(allBatches, parseBatchIds(parameter)),
    [allBatches, parameter],
  );
  return {
    ...comparison,
    addBatch: (batch) => setComparedBatches([...comparison.batches, batch]),
    removeBatch: (batch) =>
      setComparedBatches(comparison.batches.filter(({ id }) => id !== batch.id)),
  };
}
