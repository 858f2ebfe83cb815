import { useEffect, useState } from 'react';

import type { ChartSurface, NativeViews } from '@/services/native-views';
import { useServices } from '@/services/services-context';

type ChartRuntime = typeof import('./echarts-runtime');
type ChartLibrary = ChartSurface & ChartRuntime;

async function loadChartLibrary(views: NativeViews): Promise<ChartLibrary> {
  const surface = await views.loadChartSurface();
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro evaluates it on first use.
  const { createChart } = require('./echarts-runtime') as ChartRuntime;
  return { ...surface, createChart };
}

/** Loads ECharts and its surface after the first render. Returns null while they load. */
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
