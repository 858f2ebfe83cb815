import type { LineSeriesOption } from 'echarts/charts';

import { formatDecimal } from '@/domain/decimal';
import { formatGravity } from '@/domain/format-figures';
import { convertGravityToPlato } from '@/domain/gravity';
import type { Settings } from '@/domain/settings';
import { convertCelsiusToFahrenheit } from '@/domain/units';
import type { Theme } from '@/theme/theme';

import type { ChartOption } from './chart';

interface GravitySeries {
  name: string;
  /** One letter, drawn after the last point, so that colour is not the only identifier. */
  endLabel?: string;
  color: string;
  /** In ascending order of `day`. */
  points: readonly { day: number; gravity: number }[];
}

export interface GravityChartData {
  series: readonly GravitySeries[];
  temperaturePoints?: readonly { day: number; temperatureCelsius: number }[];
  expectedFg?: number | null;
}

type DisplayUnits = Pick<Settings, 'gravityUnit' | 'units'>;

const MAX_MARKER_COUNT = 24;
const MIN_DAY_SPAN = 4;
const MAX_DAY_INTERVAL_COUNT = 4;
const PLOT_LEFT = 42;
const FONT_SIZE = 11;

/** Whole-day ticks that cover day 0 and every point. */
function getDayRange(days: readonly number[]): { min: number; max: number; interval: number } {
  const min = Math.floor(days.reduce((lowest, day) => Math.min(lowest, day), 0));
  const lastDay = days.reduce((highest, day) => Math.max(highest, day), min + MIN_DAY_SPAN);
  const interval = Math.ceil((lastDay - min) / MAX_DAY_INTERVAL_COUNT);
  return { min, max: min + Math.ceil((lastDay - min) / interval) * interval, interval };
}

export function createGravityOption(
  { series, temperaturePoints = [], expectedFg = null }: GravityChartData,
  { gravityUnit, units }: DisplayUnits,
  { colors }: Theme,
): ChartOption {
  const isPlato = gravityUnit === 'plato';
  const hasTemperature = temperaturePoints.length > 0;
  const toDisplayGravity = (gravity: number): number =>
    isPlato ? convertGravityToPlato(gravity) : gravity;
  const toDisplayTemperature = (celsius: number): number =>
    units === 'us' ? convertCelsiusToFahrenheit(celsius) : celsius;
  const dayRange = getDayRange(
    [...series.flatMap(({ points }) => points), ...temperaturePoints].map(({ day }) => day),
  );
  const labelStyle = { color: colors.textMuted, fontSize: FONT_SIZE };

  const gravityLines = series.map(({ color, points, endLabel }): LineSeriesOption => ({
    data: points.map(({ day, gravity }) => [day, toDisplayGravity(gravity)]),
    showSymbol: points.length <= MAX_MARKER_COUNT,
    symbol: 'circle',
    symbolSize: 7,
    itemStyle: { color: colors.surface, borderColor: color, borderWidth: 2 },
    lineStyle: { color, width: 2.5, join: 'round' },
    areaStyle: series.length === 1 ? { color, opacity: 0.12, origin: 'start' } : undefined,
    endLabel: {
      show: endLabel !== undefined,
      formatter: () => endLabel ?? '',
      color: colors.text,
      fontSize: FONT_SIZE,
      fontWeight: 600,
      distance: 7,
    },
    z: 4,
  }));

  const temperatureLine: LineSeriesOption = {
    data: temperaturePoints.map(({ day, temperatureCelsius }) => [
      day,
      toDisplayTemperature(temperatureCelsius),
    ]),
    yAxisIndex: 1,
    showSymbol: temperaturePoints.length <= MAX_MARKER_COUNT,
    symbol: 'circle',
    symbolSize: 4,
    itemStyle: { color: colors.event.milestone },
    lineStyle: { color: colors.event.milestone, width: 1.25, opacity: 0.7 },
  };

  // A series, unlike a markLine, extends the axis to include its value. Its label is a key
  // above the plot, where no curve can cross it.
  const createExpectedFgLine = (gravity: number): LineSeriesOption => ({
    data: [
      {
        value: [dayRange.min, toDisplayGravity(gravity)],
        label: {
          show: true,
          color: colors.success,
          fontSize: FONT_SIZE,
          formatter: () => `- - -  Expect ${formatGravity(gravity, gravityUnit)}`,
        },
      },
      [dayRange.max, toDisplayGravity(gravity)],
    ],
    symbol: 'circle',
    symbolSize: 0,
    labelLayout: { x: PLOT_LEFT, y: 0, align: 'left', verticalAlign: 'top' },
    lineStyle: { color: colors.success, width: 1.25, type: [4, 4] },
  });

  const lines = [
    ...gravityLines,
    ...(hasTemperature ? [temperatureLine] : []),
    ...(expectedFg === null ? [] : [createExpectedFgLine(expectedFg)]),
  ];

  return {
    grid: {
      left: PLOT_LEFT,
      right: hasTemperature ? 38 : 22,
      top: expectedFg === null ? 10 : 22,
      bottom: 26,
      outerBoundsMode: 'none',
    },
    xAxis: {
      type: 'value',
      ...dayRange,
      axisLine: { show: false },
      axisTick: { show: false },
      splitLine: { show: false },
      axisLabel: { ...labelStyle, margin: 12, formatter: (day: number) => `Day ${day}` },
    },
    yAxis: [
      {
        type: 'value',
        scale: true,
        splitNumber: 4,
        minInterval: isPlato ? 1 : 0.002,
        axisLine: { show: false },
        axisTick: { show: false },
        splitLine: { lineStyle: { color: colors.border } },
        axisLabel: {
          ...labelStyle,
          formatter: (value: number) =>
            isPlato ? `${formatDecimal(value, 0)} °P` : formatDecimal(value, 3),
        },
      },
      {
        type: 'value',
        show: hasTemperature,
        scale: true,
        splitNumber: 3,
        minInterval: 1,
        boundaryGap: ['50%', '50%'],
        axisLine: { show: false },
        axisTick: { show: false },
        splitLine: { show: false },
        axisLabel: {
          ...labelStyle,
          color: colors.event.milestone,
          margin: 6,
          formatter: (value: number) => `${value} °${units === 'us' ? 'F' : 'C'}`,
        },
      },
    ],
    // LTTB sampling keeps about one point per pixel and preserves the curve's shape.
    series: lines.map((line) => ({
      ...line,
      type: 'line',
      sampling: 'lttb',
      clip: false,
      silent: true,
    })),
  };
}
