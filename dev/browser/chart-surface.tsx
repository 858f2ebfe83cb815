import { SVGRenderer } from 'echarts/renderers';
import type { Ref } from 'react';

import type { ChartSurface } from '@/services/native-views';

export const chartSurface: ChartSurface = {
  renderer: SVGRenderer,
  Surface: ({ ref }) => <div ref={ref as Ref<HTMLDivElement>} />,
};
