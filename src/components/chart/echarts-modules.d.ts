// ECharts publishes no declarations beside its per-module entry points.

declare module 'echarts/lib/chart/bar/install.js' {
  export { BarChart as install } from 'echarts/charts';
}

declare module 'echarts/lib/chart/line/install.js' {
  export { LineChart as install } from 'echarts/charts';
}

declare module 'echarts/lib/chart/pie/install.js' {
  export { PieChart as install } from 'echarts/charts';
}

declare module 'echarts/lib/component/grid/installSimple.js' {
  export { GridSimpleComponent as install } from 'echarts/components';
}
