import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '@/theme/theme';

import { Button } from './button';
import { Text } from './text';

interface SectionProps {
  title: string;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <View>
      <View style={styles.header}>
        <Text variant="title" role="heading" style={styles.title}>
          {title}
        </Text>
        {action ? <Button variant="link" isCompact {...action} /> : null}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  title: { flexShrink: 1, paddingVertical: spacing.xs },
  content: { gap: spacing.md },
});
