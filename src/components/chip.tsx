import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '@/theme/theme';
import { createThemedStyles, useTheme } from '@/theme/use-theme';

import { Text } from './text';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isSelected?: boolean;
  /** Without it the chip is static, and can be the trigger of a `Menu`. */
  onPress?: () => void;
  role?: 'button' | 'radio';
  accessibilityLabel?: string;
}

export function Chip({
  label,
  icon: Icon,
  trailingIcon: TrailingIcon,
  isSelected = false,
  onPress,
  role = 'button',
  accessibilityLabel = label,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onAccent' : 'text';
  const iconColor = useTheme().colors[color];
  const pill = (
    <View style={[styles.pill, isSelected && styles.selected]}>
      {Icon ? <Icon size={15} color={iconColor} /> : null}
      <Text variant="secondary" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {TrailingIcon ? <TrailingIcon size={15} color={iconColor} /> : null}
    </View>
  );
  if (!onPress) return <View style={styles.target}>{pill}</View>;
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'radio' ? isSelected : undefined}
      onPress={() => onPress()}
      style={styles.target}
    >
      {pill}
    </Touchable>
  );
}

/** Lays chips out in wrapping lines. */
export function ChipGroup({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().group}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  target: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  pill: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: 99,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  label: { flexShrink: 1, fontWeight: '500' },
}));
