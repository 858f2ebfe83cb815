import type { BarSeriesOption } from 'echarts/charts';

import type { ChartOption } from '@/components/chart/chart';
import type { BatchGroup } from '@/domain/batch-groups';
import { mixColors } from '@/theme/color';
import type { Theme } from '@/theme/theme';

const COUNT_LABEL_HEIGHT = 20;
const AXIS_LABEL_HEIGHT = 20;
const RATING_BAR_HEIGHT = 12;
const MAX_RATING = 5;

export interface Column extends BatchGroup {
  axisLabel: string;
  /** True for a column that the chart's finding refers to. */
  isHighlighted: boolean;
}

function getBarColor({ colors }: Theme, isHighlighted: boolean): string {
  return isHighlighted ? colors.accent : mixColors(colors.surface, colors.accent, 0.5);
}

/** Draws each of `rows` as a column chart `rowHeight` high. All rows share one scale. */
export function createColumnOption(
  rows: readonly (readonly Column[])[],
  rowHeight: number,
  theme: Theme,
): ChartOption {
  const maxCount = Math.max(1, ...rows.flat().map(({ batches }) => batches.length));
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
      data: columns.map(({ batches: { length: count }, isHighlighted }) => ({
        value: count,
        label: { show: count > 0 },
        itemStyle: {
          color: count === 0 ? theme.colors.border : getBarColor(theme, isHighlighted),
        },
      })),
    })),
  };
}

/** Draws one horizontal bar per item of `rows`, vertically centred on its `centerY`. */
export function createRatingOption(
  rows: readonly { rating: number; centerY: number }[],
  theme: Theme,
): ChartOption {
  const highestRating = Math.max(...rows.map(({ rating }) => rating));
  const borderRadius = RATING_BAR_HEIGHT / 2;
  return {
    grid: rows.map(({ centerY }) => ({
      left: 0,
      right: 0,
      top: centerY - RATING_BAR_HEIGHT / 2,
      height: RATING_BAR_HEIGHT,
      outerBoundsMode: 'none',
    })),
    xAxis: rows.map((_, gridIndex) => ({
      gridIndex,
      type: 'value',
      show: false,
      min: 0,
      max: MAX_RATING,
    })),
    yAxis: rows.map((_, gridIndex) => ({ gridIndex, type: 'category', show: false })),
    series: rows.map(({ rating }, rowIndex) => ({
      type: 'bar',
      xAxisIndex: rowIndex,
      yAxisIndex: rowIndex,
      data: [rating],
      barWidth: RATING_BAR_HEIGHT,
      itemStyle: { color: getBarColor(theme, rating === highestRating), borderRadius },
      showBackground: true,
      backgroundStyle: { color: theme.colors.surfaceMuted, borderRadius },
    })),
  };
}
