import { useEffect, useState } from 'react';

import type { ChartSurface, NativeViews } from '@/services/native-views';
import { useServices } from '@/services/services-context';

export type ChartLibrary = ChartSurface & typeof import('./echarts-runtime');

async function loadChartLibrary(views: NativeViews): Promise<ChartLibrary> {
  const [surface, { createChart }] = await Promise.all([
    views.loadChartSurface(),
    import('./echarts-runtime'),
  ]);
  return { ...surface, createChart };
}

/** Loads ECharts and its surface after the first render. Returns null until they are ready. */
export function useChartLibrary(): ChartLibrary | Error | null {
  const { views } = useServices();
  const [result, setResult] = useState<ChartLibrary | Error | null>(null);

  useEffect(() => {
    loadChartLibrary(views).then(setResult, (cause: unknown) =>
      setResult(new Error('Failed to load the chart library', { cause })),
    );
  }, [views]);

  return result;
}
