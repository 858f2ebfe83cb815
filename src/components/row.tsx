import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/theme';
import { useTheme } from '@/theme/use-theme';

import { Text } from './text';
import { Touchable } from './touchable';

interface RowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  value?: string;
  isDestructive?: boolean;
  /** Makes the row a button and adds a chevron. */
  onPress?: () => void;
  /** A control at the end of a row that has no `onPress`. */
  children?: ReactNode;
}

/** A row of a `RowCard`. */
export function Row({
  title,
  subtitle,
  icon: Icon,
  value,
  isDestructive = false,
  onPress,
  children,
}: RowProps): ReactNode {
  const { colors } = useTheme();
  const content = (
    <>
      {Icon ? <Icon size={20} color={isDestructive ? colors.danger : colors.textMuted} /> : null}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <Text color={isDestructive ? 'danger' : 'text'} style={styles.wrappingText}>
            {title}
          </Text>
          {value ? (
            <Text variant="secondary" color="textMuted" style={styles.wrappingText}>
              {value}
            </Text>
          ) : null}
        </View>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={[title, value, subtitle].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
      <ChevronRight size={18} color={colors.textMuted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  // The value moves below the title when both do not fit on one line.
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  wrappingText: { flexShrink: 1 },
});
