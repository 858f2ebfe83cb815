import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { radius, spacing } from '@/theme/theme';
import { createThemedStyles } from '@/theme/use-theme';

interface BackupRowProps {
  time: string;
  isCurrentSeries: boolean;
  isSelected: boolean;
  onSelect: () => void;
  onDelete: () => void;
}

export function BackupRow({
  time,
  isCurrentSeries,
  isSelected,
  onSelect,
  onDelete,
}: BackupRowProps): ReactNode {
  const styles = useStyles();
  const origin = isCurrentSeries ? 'This phone' : 'Another phone or an earlier log';
  return (
    <View style={[styles.row, isSelected && styles.selectedRow]}>
      <Touchable
        role="radio"
        aria-label={`${time}, ${origin}`}
        aria-checked={isSelected}
        onPress={() => onSelect()}
        style={styles.option}
      >
        <View style={[styles.mark, isSelected && styles.selectedMark]} />
        <View style={styles.text}>
          <Text>{time}</Text>
          <Text variant="caption" color="textMuted">
            {origin}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon={Trash}
        variant="plain"
        label={`Delete backup, ${time}`}
        onPress={onDelete}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.sm,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  selectedRow: { borderColor: colors.accent },
  option: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: 14,
    paddingVertical: 10,
  },
  mark: {
    width: 22,
    height: 22,
    borderRadius: 11,
    borderWidth: 1.5,
    borderColor: colors.textMuted,
  },
  selectedMark: { borderWidth: 7, borderColor: colors.accent },
  text: { flex: 1 },
}));
