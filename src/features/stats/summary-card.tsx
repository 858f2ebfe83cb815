import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/card';
import { MetricStrip } from '@/components/metric-strip';
import { openBatch } from '@/components/navigation';
import { Row } from '@/components/row';
import type { Batch } from '@/domain/batch';
import { getBatchFigures } from '@/domain/batch-figures';
import { formatRating, formatInteger, MISSING_VALUE } from '@/domain/format-figures';
import type { Summary } from '@/domain/statistics/summary';
import { convertVolume, getSizeUnit } from '@/domain/units';
import { useSettings } from '@/store/hooks';
import { spacing } from '@/theme/theme';

import { useShowGroup } from './group-sheet';

function formatWholeNumber(value: number | null): string {
  return value === null ? MISSING_VALUE : formatInteger(value);
}

export function SummaryCard({ summary }: { summary: Summary }): ReactNode {
  const sizeUnit = getSizeUnit(useSettings().units);
  const volume = convertVolume(summary.volumeLiters, 'L', sizeUnit);
  return (
    <MetricStrip
      metrics={[
        { label: 'Batches brewed', value: formatWholeNumber(summary.batchCount) },
        {
          label: sizeUnit === 'L' ? 'Litres brewed' : 'Gallons brewed',
          value: formatWholeNumber(volume),
        },
        { label: 'Typical days to bottle', value: formatWholeNumber(summary.medianDaysToBottle) },
      ]}
    >
      <BestRatedRow batches={summary.bestRatedBatches} />
    </MetricStrip>
  );
}

function BestRatedRow({ batches }: { batches: Batch[] }): ReactNode {
  const showGroup = useShowGroup();
  const [batch] = batches;
  if (!batch) return null;
  const isTie = batches.length > 1;
  return (
    <View style={styles.bestRated}>
      <Divider />
      <Row
        icon={Trophy}
        title={isTie ? `${batch.name} and ${batches.length - 1} more` : batch.name}
        subtitle={isTie ? 'Best-rated batches' : 'Best-rated batch'}
        value={`${formatRating(getBatchFigures(batch).rating)} of 5`}
        onPress={() => (isTie ? showGroup({ name: 'Best rated', batches }) : openBatch(batch.id))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bestRated: { paddingHorizontal: 14, marginBottom: -spacing.sm },
});
