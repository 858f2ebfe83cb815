import { type EChartsType, init, use as registerExtensions } from 'echarts/core';
import { install as barChart } from 'echarts/lib/chart/bar/install.js';
import { install as lineChart } from 'echarts/lib/chart/line/install.js';
import { install as pieChart } from 'echarts/lib/chart/pie/install.js';
import { install as grid } from 'echarts/lib/component/grid/installSimple.js';

import type { ChartSurface } from '@/services/native-views';

/** Importing this module evaluates ECharts. Reach it through `useChartLibrary`. */
export function createChart(
  renderer: ChartSurface['renderer'],
  element: HTMLElement,
  size: { width: number; height: number },
): EChartsType {
  registerExtensions([renderer, barChart, lineChart, pieChart, grid]);
  return init(element, null, { renderer: 'svg', ...size });
}
