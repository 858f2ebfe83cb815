import { type ReactNode, useMemo } from 'react';

import { Card } from '@/components/card';
import { GravityChart } from '@/components/chart/gravity-chart';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import type { Batch } from '@/domain/batch';
import { formatGravity } from '@/domain/format-figures';
import { getCorrectedReadings, getGravityCurve } from '@/domain/gravity-curve';
import { useSettings } from '@/store/hooks';
import { useTheme } from '@/theme/use-theme';

import { getMarkerColor, getMarkerLetter } from './batch-marker';

function hasGravityReadings(batch: Batch): boolean {
  return getCorrectedReadings(batch).some(({ gravity }) => gravity !== null);
}

export function CurvesCard({ batches }: { batches: readonly Batch[] }): ReactNode {
  const theme = useTheme();
  const { gravityUnit } = useSettings();
  const series = useMemo(
    () =>
      batches.map((batch, index) => ({
        name: batch.name,
        endLabel: getMarkerLetter(index),
        color: getMarkerColor(index, theme),
        points: hasGravityReadings(batch) ? getGravityCurve(batch) : [],
      })),
    [batches, theme],
  );

  if (series.every(({ points }) => points.length === 0)) {
    return (
      <Notice title="No gravity readings">
        Add readings to these batches to see their fermentations on one chart.
      </Notice>
    );
  }

  const sentences = series.map(({ endLabel, points }) => {
    const lastPoint = points.at(-1);
    if (!lastPoint) return `${endLabel} has no readings.`;
    const gravity = formatGravity(lastPoint.gravity, gravityUnit);
    return `${endLabel} was ${gravity} on day ${Math.floor(lastPoint.day)}.`;
  });
  return (
    <Card>
      <Text variant="secondary" color="textMuted">
        {sentences.join(' ')}
      </Text>
      <GravityChart series={series} summary="Gravity by day, with a curve for each batch" />
    </Card>
  );
}
