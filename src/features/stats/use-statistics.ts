import { useDeferredValue, useMemo } from 'react';

import { computeStatistics, type Statistics } from '@/domain/statistics/statistics';
import { useBatches, useToday } from '@/store/hooks';

export function useStatistics(): Statistics {
  const batches = useDeferredValue(useBatches());
  const today = useToday();
  return useMemo(() => computeStatistics(batches, today), [batches, today]);
}
