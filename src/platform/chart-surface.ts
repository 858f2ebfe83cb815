import type { ChartSurface } from '@/services/native-views';

export async function loadChartSurface(): Promise<ChartSurface> {
  // The package's root entry also imports Skia, which the app does not link.
  const { default: SvgChart, SVGRenderer } = await import('@wuba/react-native-echarts/svgChart');
  return { renderer: SVGRenderer, Surface: SvgChart };
}
