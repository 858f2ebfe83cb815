import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/card';
import { GravityChart } from '@/components/chart/gravity-chart';
import { Text } from '@/components/text';
import { createBatchDraft } from '@/domain/batch-draft';
import { getCalendarDateOf } from '@/domain/calendar-date';
import { formatGravity } from '@/domain/format-figures';
import { getGravityCurve, getTemperatureCurve } from '@/domain/gravity-curve';
import { type ImportedReading, PLACEHOLDER_ID } from '@/formats/external/import-types';
import { useDateFormatter, useSettings } from '@/store/hooks';
import { useTheme } from '@/theme/use-theme';

/** The curve of a hydrometer log, so that the brewer can tell which batch it belongs to. */
export function ReadingsSummary({ readings }: { readings: ImportedReading[] }): ReactNode {
  const { colors } = useTheme();
  const { gravityUnit } = useSettings();
  const { formatDate } = useDateFormatter();
  const curves = useMemo(() => {
    const batch = {
      ...createBatchDraft({ name: '', readings }),
      id: PLACEHOLDER_ID,
      createdAt: '',
      updatedAt: '',
    };
    return {
      series: [{ name: 'Gravity', color: colors.accent, points: getGravityCurve(batch) }],
      temperaturePoints: getTemperatureCurve(batch),
    };
  }, [readings, colors.accent]);

  const [first, last] = [readings[0], readings.at(-1)];
  if (!first || !last) return null;
  const formatSpan = (format: (reading: ImportedReading) => string): string =>
    format(first) === format(last) ? format(first) : `${format(first)} to ${format(last)}`;
  const summary = formatSpan(({ gravity }) => formatGravity(gravity, gravityUnit));
  return (
    <Card>
      <View>
        <Text variant="cardTitle">{summary}</Text>
        <Text variant="secondary" color="textMuted">
          {formatSpan(({ takenAt }) => formatDate(getCalendarDateOf(takenAt), 'shortWithYear'))}
        </Text>
      </View>
      <GravityChart {...curves} summary={`Gravity chart: ${summary}`} />
    </Card>
  );
}
