import { type ReactNode, useMemo } from 'react';

import { type AbvBin, formatAbvBin } from '@/domain/statistics/abv-histogram';
import { describeStrength } from '@/domain/statistics/findings';
import { findLargestGroups } from '@/domain/statistics/leaders';

import { ChartCard } from './chart-card';
import { ColumnChart } from './column-chart';

export function StrengthCard({ bins }: { bins: readonly AbvBin[] }): ReactNode {
  const rows = useMemo(() => {
    const largestBins = findLargestGroups(bins);
    const columns = bins.map((bin) => ({
      name: `${formatAbvBin(bin)} ABV`,
      axisLabel: `${bin.minAbv}%`,
      batches: bin.batches,
      isHighlighted: largestBins.includes(bin),
    }));
    return [columns];
  }, [bins]);
  return (
    <ChartCard title="Strength" finding={describeStrength(bins)}>
      <ColumnChart rows={rows} rowHeight={124} summary="Bar chart of batches by strength" />
    </ChartCard>
  );
}
