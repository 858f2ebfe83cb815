import type { ChartSurface } from '@/services/native-views';

// The package's root entry also imports Skia, which the app does not link.
type SvgChartModule = typeof import('@wuba/react-native-echarts/svgChart');

export function loadChartSurface(): Promise<ChartSurface> {
  return new Promise((resolve) => {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro evaluates it on first use.
    const svgChart = require('@wuba/react-native-echarts/svgChart') as SvgChartModule;
    resolve({ renderer: svgChart.SVGRenderer, Surface: svgChart.default });
  });
}
