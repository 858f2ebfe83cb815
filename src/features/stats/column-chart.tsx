import { type ReactNode, useMemo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Chart } from '@/components/chart/chart';
import { formatBatchCount } from '@/domain/format-figures';
import { createThemedStyles, useTheme } from '@/theme/use-theme';

import { type Column, createColumnOption } from './bar-options';
import { useShowGroup } from './group-sheet';

interface ColumnChartProps {
  /** Memoize it: a new array redraws the chart. */
  rows: readonly (readonly Column[])[];
  rowHeight: number;
  summary: string;
}

/** Batch counts as bars. A button covers the full height of each column that has batches. */
export function ColumnChart({ rows, rowHeight, summary }: ColumnChartProps): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  const option = useMemo(
    () => createColumnOption(rows, rowHeight, theme),
    [rows, rowHeight, theme],
  );

  return (
    <View>
      <Chart option={option} height={rows.length * rowHeight} summary={summary} />
      <View style={StyleSheet.absoluteFill}>
        {rows.map((columns, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {columns.map((column) => (
              <ColumnButton key={column.name} column={column} />
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

function ColumnButton({ column }: { column: Column }): ReactNode {
  const styles = useStyles();
  const showGroup = useShowGroup();
  if (column.batches.length === 0) return <View style={styles.column} />;
  return (
    // Not a Touchable: dimming a transparent button would show nothing.
    <Pressable
      role="button"
      aria-label={`${column.name}, ${formatBatchCount(column.batches.length)}`}
      onPress={() => showGroup(column)}
      style={({ pressed }) => [styles.column, pressed && styles.pressed]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flex: 1, flexDirection: 'row' },
  column: { flex: 1, borderRadius: 6 },
  pressed: { backgroundColor: colors.accent, opacity: 0.15 },
}));
