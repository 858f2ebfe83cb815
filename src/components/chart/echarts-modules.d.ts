// ECharts publishes no declarations beside its per-module entry points.

declare module 'echarts/lib/chart/bar/install.js' {
  export const install: typeof import('echarts/charts').BarChart;
}

declare module 'echarts/lib/chart/line/install.js' {
  export const install: typeof import('echarts/charts').LineChart;
}

declare module 'echarts/lib/chart/pie/install.js' {
  export const install: typeof import('echarts/charts').PieChart;
}

declare module 'echarts/lib/component/grid/installSimple.js' {
  export const install: typeof import('echarts/components').GridSimpleComponent;
}
