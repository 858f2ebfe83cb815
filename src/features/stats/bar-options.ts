import type { BarSeriesOption } from 'echarts/charts';

import type { ChartOption } from '@/components/chart/chart';
import { formatRating } from '@/domain/format-figures';
import { mixColors } from '@/theme/color';
import type { Theme } from '@/theme/theme';

const COUNT_LABEL_HEIGHT = 20;
const AXIS_LABEL_HEIGHT = 20;
const MAX_RATING = 5;

function getBarColor({ colors }: Theme, isHighest: boolean): string {
  return isHighest ? colors.accent : mixColors(colors.surface, colors.accent, 0.5);
}

/** Draws each of `rows` as a column chart `rowHeight` high. All rows share one scale. */
export function createColumnOption(
  rows: readonly (readonly { axisLabel: string; count: number }[])[],
  rowHeight: number,
  theme: Theme,
): ChartOption {
  const maxCount = Math.max(1, ...rows.flat().map(({ count }) => count));
  const labelStyle = { color: theme.colors.textMuted, fontSize: rows.length > 1 ? 11 : 12 };
  const cornerRadius = rows.length > 1 ? 3 : 6;
  return {
    grid: rows.map((_, rowIndex) => ({
      left: 0,
      right: 0,
      top: rowIndex * rowHeight + COUNT_LABEL_HEIGHT,
      height: rowHeight - COUNT_LABEL_HEIGHT - AXIS_LABEL_HEIGHT,
      outerBoundsMode: 'none',
    })),
    xAxis: rows.map((columns, gridIndex) => ({
      gridIndex,
      type: 'category',
      data: columns.map(({ axisLabel }) => axisLabel),
      axisLine: { show: false },
      axisTick: { show: false },
      axisLabel: {
        ...labelStyle,
        margin: 6,
        interval: columns.length > 12 ? 'auto' : 0,
        hideOverlap: true,
      },
    })),
    yAxis: rows.map((_, gridIndex) => ({ gridIndex, show: false, min: 0, max: maxCount })),
    series: rows.map((columns, rowIndex): BarSeriesOption => ({
      type: 'bar',
      xAxisIndex: rowIndex,
      yAxisIndex: rowIndex,
      barCategoryGap: '18%',
      barMaxWidth: 56,
      barMinHeight: 2,
      label: { ...labelStyle, position: 'top', distance: 3 },
      labelLayout: { hideOverlap: true },
      itemStyle: { borderRadius: [cornerRadius, cornerRadius, 1, 1] },
      data: columns.map(({ count }) => ({
        value: count,
        label: { show: count > 0 },
        itemStyle: {
          color: count === 0 ? theme.colors.border : getBarColor(theme, count === maxCount),
        },
      })),
    })),
  };
}

/** Draws `ratings` as horizontal bars, top to bottom, in rows of equal height. */
export function createRatingOption(ratings: readonly number[], theme: Theme): ChartOption {
  const highestRating = Math.max(...ratings);
  return {
    grid: { left: 0, right: 0, top: 0, bottom: 0, outerBoundsMode: 'none' },
    xAxis: { show: false, min: 0, max: MAX_RATING },
    yAxis: { show: false, type: 'category', inverse: true, data: ratings.map(formatRating) },
    series: {
      type: 'bar',
      barWidth: 12,
      showBackground: true,
      backgroundStyle: { color: theme.colors.surfaceMuted, borderRadius: 6 },
      data: ratings.map((rating) => ({
        value: rating,
        itemStyle: { color: getBarColor(theme, rating === highestRating), borderRadius: 6 },
      })),
    },
  };
}
