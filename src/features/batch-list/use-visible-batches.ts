import { useDeferredValue, useEffect, useMemo } from 'react';

import type { Batch } from '@/domain/batch';
import { precomputeKeys } from '@/domain/batch-keys';
import { type BatchCriteria, filterBatches, sortBatches } from '@/domain/batch-query';
import { useBatches, useStoreState, useToday } from '@/store/hooks';

const INDEXING_START_DELAY_MS = 500;
const INDEXING_INTERVAL_MS = 20;
const BATCHES_PER_INDEXING_STEP = 150;

/** Precomputes search and sort keys in short steps, once the list is on screen. */
function useBackgroundIndexing(batches: readonly Batch[]): void {
  useEffect(() => {
    function indexFrom(startIndex: number): void {
      const endIndex = startIndex + BATCHES_PER_INDEXING_STEP;
      for (const batch of batches.slice(startIndex, endIndex)) precomputeKeys(batch);
      if (endIndex < batches.length) {
        timer = setTimeout(() => indexFrom(endIndex), INDEXING_INTERVAL_MS);
      }
    }
    let timer = setTimeout(() => indexFrom(0), INDEXING_START_DELAY_MS);
    return () => clearTimeout(timer);
  }, [batches]);
}

/** Sorts only when the log or the order changes, not on every keystroke. */
export function useVisibleBatches(criteria: BatchCriteria): readonly Batch[] {
  // Deferred, so that the screen which saved an edit responds before this list is rebuilt.
  const batches = useDeferredValue(useBatches());
  const today = useToday();
  const sortField = useStoreState((state) => state.settings.sortField);
  const sortDirection = useStoreState((state) => state.settings.sortDirection);
  useBackgroundIndexing(batches);

  const sortedBatches = useMemo(
    () => sortBatches(batches, sortField, sortDirection),
    [batches, sortField, sortDirection],
  );
  return useMemo(
    () => filterBatches(sortedBatches, criteria, today),
    [sortedBatches, criteria, today],
  );
}
