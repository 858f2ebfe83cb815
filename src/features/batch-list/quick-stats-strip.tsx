import { memo, type ReactNode, useDeferredValue, useMemo } from 'react';

import { MetricStrip } from '@/components/metric-strip';
import { formatAbv, formatRating } from '@/domain/format-figures';
import { computeQuickStats } from '@/domain/quick-stats';
import { useBatches, useToday } from '@/store/hooks';

export const QuickStatsStrip = memo(function QuickStatsStrip(): ReactNode {
  const batches = useDeferredValue(useBatches());
  const today = useToday();
  const stats = useMemo(() => computeQuickStats(batches, today), [batches, today]);
  return (
    <MetricStrip
      metrics={[
        { label: 'Batches', value: String(stats.batchCount) },
        { label: 'Avg ABV', value: formatAbv(stats.averageAbv) },
        { label: 'Avg rating', value: formatRating(stats.averageRating) },
        { label: 'This year', value: String(stats.thisYearCount) },
      ]}
    />
  );
});
