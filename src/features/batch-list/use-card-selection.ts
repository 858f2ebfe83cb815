import { useCallback, useState } from 'react';

import { useServices } from '@/services/services-context';

const MAX_SELECTED_COUNT = 3;

export interface CardSelection {
  /** Null outside selection mode. */
  selectedIds: readonly string[] | null;
  startSelecting: () => void;
  stopSelecting: () => void;
  toggleBatch: (batchId: string) => void;
}

/** Selects cards to compare. Selecting one too many drops the earliest. */
export function useCardSelection(): CardSelection {
  const { haptics } = useServices();
  const [selectedIds, setSelectedIds] = useState<readonly string[] | null>(null);

  const toggleBatch = useCallback(
    (batchId: string) => {
      haptics.play('selection');
      setSelectedIds((ids) =>
        ids?.includes(batchId)
          ? ids.filter((id) => id !== batchId)
          : [...(ids ?? []), batchId].slice(-MAX_SELECTED_COUNT),
      );
    },
    [haptics],
  );

  return {
    selectedIds,
    toggleBatch,
    startSelecting: () => setSelectedIds([]),
    stopSelecting: () => setSelectedIds(null),
  };
}
