import { useCallback, useMemo, useState } from 'react';

import { type BatchCriteria, EMPTY_CRITERIA } from '@/domain/batch-query';

export type Filters = Omit<BatchCriteria, 'query'>;

interface BatchCriteriaState {
  criteria: BatchCriteria;
  /** Keeps its identity while only the query changes. */
  filters: Filters;
  /** Changes when the criteria are cleared. Use it as the key of the search box. */
  clearCount: number;
  setQuery: (query: string) => void;
  changeFilters: (changes: Partial<Filters>) => void;
  clearCriteria: () => void;
}

export function useBatchCriteria(): BatchCriteriaState {
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState<Filters>(EMPTY_CRITERIA);
  const [clearCount, setClearCount] = useState(0);
  return {
    criteria: useMemo(() => ({ ...filters, query }), [filters, query]),
    filters,
    clearCount,
    setQuery,
    changeFilters: useCallback(
      (changes) => setFilters((current) => ({ ...current, ...changes })),
      [],
    ),
    clearCriteria: () => {
      setQuery('');
      setFilters(EMPTY_CRITERIA);
      setClearCount(clearCount + 1);
    },
  };
}
