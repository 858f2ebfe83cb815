import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { MetricStrip } from '@/components/metric-strip';
import { Text } from '@/components/text';
import type { Batch } from '@/domain/batch';
import { type BatchFigures, getBatchFigures } from '@/domain/batch-figures';
import { formatAbv, formatPercent } from '@/domain/format-figures';
import { spacing } from '@/theme/theme';

import { openBatchEditor } from './detail-actions';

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

/** Labels a link to the gravity that ABV lacks, once the brewer can have measured it. */
function getMissingGravityLabel({ og, fg, status }: Batch): string | null {
  if (status === 'planned' || status === 'dumped') return null;
  if (og === null) return 'Add original gravity';
  return fg === null && status === 'complete' ? 'Add final gravity' : null;
}

export function KeyFigures({ batch }: { batch: Batch }): ReactNode {
  const figures = getBatchFigures(batch);
  const explanation = getExplanation(batch, figures);
  const isUnmeasured = figures.abv === null && batch.readings.length === 0;
  const linkLabel = isUnmeasured ? getMissingGravityLabel(batch) : null;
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
      {linkLabel ? (
        <Button
          variant="link"
          isCompact
          label={linkLabel}
          onPress={() => openBatchEditor(batch.id)}
          style={styles.link}
        />
      ) : null}
    </MetricStrip>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: spacing.lg },
  link: { marginTop: -spacing.sm, marginBottom: -spacing.sm },
});
