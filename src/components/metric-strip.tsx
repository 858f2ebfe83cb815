import type { ReactNode } from 'react';
import { View } from 'react-native';

import { spacing } from '@/theme/theme';
import { createThemedStyles } from '@/theme/use-theme';

import { Card } from './card';
import { Text } from './text';

interface MetricStripProps {
  metrics: readonly { label: string; value: string }[];
  /** Displayed below the figures. */
  children?: ReactNode;
}

/** Three or four headline figures. A screen reader reads each as "label, value". */
export function MetricStrip({ metrics, children }: MetricStripProps): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        {metrics.map(({ label, value }, index) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label}, ${value}`}
            style={[styles.metric, index > 0 && styles.divided]}
          >
            <Text variant="metric" isCentered numberOfLines={1} adjustsFontSizeToFit>
              {value}
            </Text>
            <Text variant="caption" color="textMuted" isCentered maxFontSizeMultiplier={1.3}>
              {label}
            </Text>
          </View>
        ))}
      </View>
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { paddingHorizontal: 0, paddingVertical: 10, gap: spacing.sm },
  row: { flexDirection: 'row' },
  metric: { flex: 1, paddingHorizontal: 2 },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
}));
