import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { Text } from '@/components/text';
import { spacing } from '@/theme/theme';

interface ChartCardProps {
  title: string;
  finding: string;
  /** Displayed beside the title. */
  control?: ReactNode;
  children?: ReactNode;
}

export function ChartCard({ title, finding, control, children }: ChartCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View>
        <View style={[styles.header, control !== undefined && styles.headerWithControl]}>
          <Text variant="title" role="heading">
            {title}
          </Text>
          {control}
        </View>
        <Text variant="secondary" color="textMuted" numberOfLines={6}>
          {finding}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  headerWithControl: { marginBottom: spacing.sm },
});
