import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useServices } from '@/services/services-context';
import { radius, spacing } from '@/theme/theme';
import { createThemedStyles, useTheme } from '@/theme/use-theme';

import { Text } from './text';
import { Touchable } from './touchable';

interface ChoiceCardProps {
  title: string;
  description: string;
  /** What a screen reader says in place of `children`. */
  spokenDetail?: string;
  isSelected: boolean;
  onSelect: () => void;
  /** Details below the description. They must not handle presses. */
  children?: ReactNode;
}

/** A radio button for a choice that needs an explanation. */
export function ChoiceCard({
  title,
  description,
  spokenDetail,
  isSelected,
  onSelect,
  children,
}: ChoiceCardProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { haptics } = useServices();
  return (
    <Touchable
      role="radio"
      aria-label={[`${title}.`, description, spokenDetail].filter(Boolean).join(' ')}
      aria-checked={isSelected}
      onPress={() => {
        haptics.play('selection');
        onSelect();
      }}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <View style={styles.header}>
        <View style={styles.text}>
          <Text variant="cardTitle">{title}</Text>
          <Text variant="secondary" color="textMuted">
            {description}
          </Text>
        </View>
        <View style={[styles.mark, isSelected && styles.selectedMark]}>
          {isSelected ? <Check size={14} strokeWidth={3} color={colors.onAccent} /> : null}
        </View>
      </View>
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.md,
    padding: 14,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedCard: { borderColor: colors.accent },
  header: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: 2 },
  mark: {
    width: 22,
    height: 22,
    borderRadius: 11,
    borderWidth: 1.5,
    borderColor: colors.textMuted,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedMark: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
