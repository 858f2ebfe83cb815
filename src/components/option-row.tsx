import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/theme';
import { useTheme } from '@/theme/use-theme';

import { Text } from './text';
import { Touchable } from './touchable';

interface OptionRowProps {
  role: 'checkbox' | 'radio';
  label: string;
  detail?: string;
  isSelected: boolean;
  isBold?: boolean;
  leading?: ReactNode;
  onPress: () => void;
}

/** One choice in a list. */
export function OptionRow({
  role,
  label,
  detail,
  isSelected,
  isBold,
  leading,
  onPress,
}: OptionRowProps): ReactNode {
  const { colors } = useTheme();
  const markStyle = isSelected
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { borderColor: colors.textMuted };
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={detail}
      onPress={() => onPress()}
      style={styles.row}
    >
      {leading}
      <Text isBold={isBold} style={styles.label}>
        {label}
      </Text>
      {detail ? (
        <Text variant="secondary" color="textMuted">
          {detail}
        </Text>
      ) : null}
      <View style={[styles.mark, role === 'radio' && styles.round, markStyle]}>
        {isSelected ? <Check size={14} strokeWidth={3} color={colors.onAccent} /> : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  label: { flex: 1 },
  mark: {
    width: 22,
    height: 22,
    borderRadius: 6,
    borderWidth: 1.5,
    alignItems: 'center',
    justifyContent: 'center',
  },
  round: { borderRadius: 11 },
});
