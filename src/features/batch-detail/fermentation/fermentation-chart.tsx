import { type ReactNode, useMemo } from 'react';

import { GravityChart } from '@/components/chart/gravity-chart';
import type { Batch } from '@/domain/batch';
import { calculateExpectedFg } from '@/domain/expected-gravity';
import { formatGravity } from '@/domain/format-figures';
import { getGravityCurve, getTemperatureCurve, type GravityPoint } from '@/domain/gravity-curve';
import { useSettings } from '@/store/hooks';
import { useTheme } from '@/theme/use-theme';

/** Renders nothing until there are two points to join. */
export function FermentationChart({ batch }: { batch: Batch }): ReactNode {
  const { gravityUnit } = useSettings();
  const color = useTheme().colors.accent;
  const points = getGravityCurve(batch);
  const series = useMemo(() => [{ name: 'Gravity', color, points }], [color, points]);
  const firstPoint = points[0];
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint || firstPoint === lastPoint) return null;

  const describePoint = ({ day, gravity }: GravityPoint): string =>
    `${formatGravity(gravity, gravityUnit)} on day ${Math.floor(day)}`;
  return (
    <GravityChart
      series={series}
      temperaturePoints={getTemperatureCurve(batch)}
      expectedFg={calculateExpectedFg(batch)}
      summary={`Gravity went from ${describePoint(firstPoint)} to ${describePoint(lastPoint)}.`}
    />
  );
}
