import { router } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Chart } from '@/components/chart/chart';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { formatCount, formatRating } from '@/domain/format-figures';
import { describeStyleRatings } from '@/domain/statistics/findings';
import type { StyleRating } from '@/domain/statistics/group-figures';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/theme';
import { useTheme } from '@/theme/use-theme';

import { createRatingOption } from './bar-options';
import { ChartCard } from './chart-card';
import { useShowGroup } from './group-sheet';

const MAX_ROW_COUNT = 5;

export function formatSampleCount({ batches }: StyleRating): string {
  return formatCount(batches.length, 'rated batch', 'rated batches');
}

export function RatingsCard({ styleRatings }: { styleRatings: readonly StyleRating[] }): ReactNode {
  const bestRatings = useMemo(() => styleRatings.slice(0, MAX_ROW_COUNT), [styleRatings]);
  return (
    <ChartCard title="Rating by style" finding={describeStyleRatings(styleRatings)}>
      {bestRatings.length > 0 ? <RatingChart styleRatings={bestRatings} /> : null}
      {styleRatings.length > MAX_ROW_COUNT ? (
        <Button
          variant="link"
          label={`Show all ${styleRatings.length} styles`}
          onPress={() => router.navigate('/statistics/styles')}
        />
      ) : null}
    </ChartCard>
  );
}

/** Names are native text, which wraps and scales. The bars follow the measured rows. */
function RatingChart({ styleRatings }: { styleRatings: readonly StyleRating[] }): ReactNode {
  const theme = useTheme();
  const showGroup = useShowGroup();
  const [rowHeights, setRowHeights] = useState<Record<number, number>>({});
  const { option, height } = useMemo(() => {
    const rows = [];
    let top = 0;
    for (const [index, { rating }] of styleRatings.entries()) {
      const rowHeight = rowHeights[index] ?? MIN_TOUCH_SIZE;
      rows.push({ rating, centerY: top + rowHeight / 2 });
      top += rowHeight;
    }
    return { option: createRatingOption(rows, theme), height: top };
  }, [styleRatings, rowHeights, theme]);

  function updateRowHeight(index: number, rowHeight: number): void {
    setRowHeights((heights) => ({ ...heights, [index]: rowHeight }));
  }

  return (
    <View>
      <View style={styles.bars}>
        <Chart option={option} height={height} summary="Bar chart of average rating by style" />
      </View>
      {styleRatings.map((style, index) => (
        <Touchable
          key={index}
          aria-label={`${style.name}, ${formatSampleCount(style)}, ${formatRating(style.rating)} out of 5`}
          onPress={() => showGroup(style)}
          onLayout={({ nativeEvent }) => updateRowHeight(index, nativeEvent.layout.height)}
          style={styles.row}
        >
          <View style={styles.label}>
            <Text variant="secondary" numberOfLines={5}>
              {style.name}
            </Text>
            <Text variant="caption" color="textMuted">
              {formatSampleCount(style)}
            </Text>
          </View>
          <Text variant="cardTitle" maxFontSizeMultiplier={1.3}>
            {formatRating(style.rating)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { position: 'absolute', top: 0, left: '54%', right: 44 },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  label: { width: '52%', paddingVertical: spacing.xs },
});
