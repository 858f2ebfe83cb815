import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import type { Batch } from '@/domain/batch';
import { compareWithStyle } from '@/domain/style-comparison';
import { useSettings } from '@/store/hooks';
import { spacing } from '@/theme/theme';

import { RangeBar } from './range-bar';

export function StyleSection({ batch }: { batch: Batch }): ReactNode {
  const comparisons = compareWithStyle(batch, useSettings());
  if (comparisons.length === 0) return null;
  return (
    <Section title={comparisons.some(({ range }) => range) ? 'Against the style' : 'Measurements'}>
      <Card>
        {comparisons.map(({ label, value, valueText, range, rangeText }) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label}, ${valueText}${range ? `, style range ${rangeText}` : ''}`}
            style={styles.comparison}
          >
            <View style={styles.line}>
              <Text variant="secondary" color="textMuted" style={styles.label}>
                {label}
              </Text>
              <Text isBold>{valueText}</Text>
              {range ? (
                <Text variant="caption" color="textMuted">
                  {rangeText}
                </Text>
              ) : null}
            </View>
            {range ? <RangeBar value={value} range={range} /> : null}
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  comparison: { gap: spacing.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  label: { flexGrow: 1 },
});
