import { type ReactNode, useMemo } from 'react';

import { useSettings } from '@/store/hooks';
import { useTheme } from '@/theme/use-theme';

import { Chart } from './chart';
import { createGravityOption, type GravityChartData } from './gravity-option';

const CHART_HEIGHT = 170;

/** Gravity by day, in the brewer's units. Memoize the arrays: a new one redraws the chart. */
export function GravityChart({
  series,
  temperaturePoints,
  expectedFg,
  summary,
}: GravityChartData & { summary: string }): ReactNode {
  const { gravityUnit, units } = useSettings();
  const theme = useTheme();
  const option = useMemo(
    () =>
      createGravityOption({ series, temperaturePoints, expectedFg }, { gravityUnit, units }, theme),
    [series, temperaturePoints, expectedFg, gravityUnit, units, theme],
  );
  return <Chart option={option} height={CHART_HEIGHT} summary={summary} />;
}
