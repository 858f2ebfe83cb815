import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RowCard } from '@/components/card';
import { Text } from '@/components/text';
import type { Batch } from '@/domain/batch';
import { compareFigures, type FigureRow } from '@/domain/comparison-figures';
import { MISSING_VALUE } from '@/domain/format-figures';
import { useSettings } from '@/store/hooks';
import { spacing } from '@/theme/theme';

import { BatchMarker, getMarkerLetter } from './batch-marker';

/** Window width per column, at normal text size, below which labels move above their values. */
const MIN_WIDTH_PER_COLUMN = 105;

function describeRow({ label, values, isDifferent }: FigureRow): string {
  if (!isDifferent) return `${label} is the same: ${values[0]}`;
  const spokenValues = values.map(
    (value, index) => `${getMarkerLetter(index)} ${value === MISSING_VALUE ? 'none' : value}`,
  );
  return `${label} differs: ${spokenValues.join(', ')}`;
}

export function FiguresTable({ batches }: { batches: readonly Batch[] }): ReactNode {
  const rows = compareFigures(batches, useSettings());
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / (batches.length + 1) < MIN_WIDTH_PER_COLUMN * fontScale;
  return (
    <RowCard>
      <View aria-hidden style={styles.row}>
        {isStacked ? null : <View style={styles.cell} />}
        {batches.map(({ id }, index) => (
          <View key={id} style={[styles.cell, styles.header]}>
            <BatchMarker batchIndex={index} />
          </View>
        ))}
      </View>
      {rows.map((row) => (
        <View
          key={row.label}
          accessible
          role="group"
          aria-label={describeRow(row)}
          style={styles.row}
        >
          <Text
            variant={isStacked ? 'caption' : 'secondary'}
            color="textMuted"
            style={isStacked ? styles.stackedLabel : styles.cell}
          >
            {row.label}
          </Text>
          {row.values.map((value, index) => (
            <Text
              key={index}
              variant="secondary"
              color={row.isDifferent ? 'text' : 'textMuted'}
              isBold={row.isDifferent}
              numberOfLines={6}
              maxFontSizeMultiplier={row.values.length > 2 ? 1.4 : 2}
              style={styles.cell}
            >
              {value}
            </Text>
          ))}
        </View>
      ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  cell: { flex: 1 },
  header: { alignItems: 'flex-start' },
  stackedLabel: { width: '100%' },
});
