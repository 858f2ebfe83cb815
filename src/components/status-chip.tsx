import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Status } from '@/domain/batch';
import { STATUS_LABELS } from '@/domain/labels';
import { spacing } from '@/theme/theme';
import { useTheme } from '@/theme/use-theme';

import { Text } from './text';

export function StatusChip({ status, hasMenu }: { status: Status; hasMenu?: boolean }): ReactNode {
  const theme = useTheme();
  const color = theme.colors.status[status];
  return (
    <View style={[styles.chip, { backgroundColor: theme.getTint(color) }]}>
      <Text variant={hasMenu ? 'secondary' : 'caption'} isBold style={{ color }}>
        {STATUS_LABELS[status]}
      </Text>
      {hasMenu ? <ChevronDown size={15} color={color} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 9,
    paddingVertical: spacing.xs,
    borderRadius: spacing.sm,
  },
});
