import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MetricStrip } from '@/components/metric-strip';
import { Text } from '@/components/text';
import type { Batch } from '@/domain/batch';
import { type BatchFigures, getBatchFigures } from '@/domain/batch-figures';
import { formatAbv, formatPercent } from '@/domain/format-figures';
import { spacing } from '@/theme/theme';

function getAbvLabel(batch: Batch, { isAbvProvisional }: BatchFigures): string {
  if (batch.abvManual !== null) return 'ABV (manual)';
  return isAbvProvisional ? 'ABV so far' : 'ABV';
}

function getExplanation(
  batch: Batch,
  { abv, attenuation, efficiency }: BatchFigures,
): string | null {
  if (efficiency !== null) {
    const expected = formatPercent(batch.expectedAttenuation);
    return `Efficiency compares attenuation with the yeast’s expected ${expected}. It can exceed 100%.`;
  }
  if (attenuation !== null) return 'Efficiency needs your yeast’s expected attenuation.';
  return abv === null ? 'These appear once you have original and final gravity.' : null;
}

export function KeyFigures({ batch }: { batch: Batch }): ReactNode {
  const figures = getBatchFigures(batch);
  const explanation = getExplanation(batch, figures);
  return (
    <MetricStrip
      metrics={[
        {
          label: getAbvLabel(batch, figures),
          value: formatAbv(figures.abv, figures.isAbvProvisional),
        },
        { label: 'Attenuation', value: formatPercent(figures.attenuation) },
        { label: 'Efficiency', value: formatPercent(figures.efficiency) },
      ]}
    >
      {explanation ? (
        <Text variant="caption" color="textMuted" isCentered style={styles.explanation}>
          {explanation}
        </Text>
      ) : null}
    </MetricStrip>
  );
}

const styles = StyleSheet.create({ explanation: { paddingHorizontal: spacing.lg } });
