import { type ReactNode, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Chart, type ChartOption } from '@/components/chart/chart';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { formatBatchCount } from '@/domain/format-figures';
import type { Accent } from '@/domain/settings';
import { describeStyles } from '@/domain/statistics/findings';
import type { StyleSlice } from '@/domain/statistics/group-figures';
import type { Statistics } from '@/domain/statistics/statistics';
import { useStoreState } from '@/store/hooks';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/theme';
import { useTheme } from '@/theme/use-theme';

import { ChartCard } from './chart-card';
import { useShowGroup } from './group-sheet';

const DONUT_SIZE = 144;
/** At normal text size. With less room, the legend moves below the donut. */
const MIN_LEGEND_WIDTH = 150;

/** The chart palette has five hues and then a grey. The donut starts at the accent's hue. */
const HUE_COUNT = 5;
const FIRST_HUE_INDEXES: Record<Accent, number> = {
  amber: 0,
  copper: 1,
  green: 2,
  teal: 3,
  blue: 3,
  plum: 4,
};

type ColoredSlice = StyleSlice & { color: string | undefined };

function useColoredSlices(slices: readonly StyleSlice[]): ColoredSlice[] {
  const palette = useTheme().colors.chart;
  const firstHueIndex = useStoreState((state) => FIRST_HUE_INDEXES[state.settings.accent]);
  return useMemo(
    () =>
      slices.map((slice, index) => ({
        ...slice,
        color: palette[slice.isRemainder ? HUE_COUNT : (firstHueIndex + index) % HUE_COUNT],
      })),
    [slices, palette, firstHueIndex],
  );
}

function createDonutOption(slices: readonly ColoredSlice[]): ChartOption {
  return {
    series: {
      type: 'pie',
      radius: ['62%', '100%'],
      padAngle: slices.length > 1 ? 2 : 0,
      minAngle: 5,
      label: { show: false },
      emphasis: { disabled: true },
      data: slices.map(({ batches, color }) => ({
        value: batches.length,
        itemStyle: { color, borderRadius: 3 },
      })),
    },
  };
}

export function StylesCard({ statistics }: { statistics: Statistics }): ReactNode {
  const showGroup = useShowGroup();
  const { fontScale } = useWindowDimensions();
  const slices = useColoredSlices(statistics.styleSlices);
  const option = useMemo(() => createDonutOption(slices), [slices]);

  function showSlice(index: number): void {
    if (slices[index]) showGroup(slices[index]);
  }

  return (
    <ChartCard title="Styles" finding={describeStyles(statistics.styleGroups)}>
      <View style={styles.content}>
        <View style={styles.donut}>
          <Chart
            option={option}
            height={DONUT_SIZE}
            summary="Donut chart of batches by style"
            onSelect={showSlice}
          />
          <View style={[StyleSheet.absoluteFill, styles.total]}>
            <Text variant="metric" maxFontSizeMultiplier={1.2}>
              {statistics.summary.batchCount}
            </Text>
            <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.2}>
              batches
            </Text>
          </View>
        </View>
        <View style={[styles.legend, { flexBasis: MIN_LEGEND_WIDTH * fontScale }]}>
          {slices.map(({ name, batches, color }, index) => (
            <Touchable
              key={index}
              aria-label={`${name}, ${formatBatchCount(batches.length)}`}
              onPress={() => showSlice(index)}
              style={styles.legendRow}
            >
              <View style={[styles.swatch, { backgroundColor: color }]} />
              <Text variant="secondary" numberOfLines={5} style={styles.name}>
                {name}
              </Text>
              <Text variant="secondary" isBold>
                {batches.length}
              </Text>
            </Touchable>
          ))}
        </View>
      </View>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.lg,
  },
  donut: { width: DONUT_SIZE, marginVertical: spacing.xs },
  total: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  legend: { flexGrow: 1, flexShrink: 1 },
  legendRow: {
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  swatch: { width: 10, height: 10, borderRadius: 5 },
  name: { flex: 1 },
});
