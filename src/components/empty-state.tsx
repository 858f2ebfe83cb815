import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { spacing } from '@/theme/theme';
import { createThemedStyles, useTheme } from '@/theme/use-theme';

import { Text } from './text';

interface EmptyStateProps {
  icon?: LucideIcon;
  /** Displayed instead of `icon`. */
  illustration?: ReactNode;
  title: string;
  message?: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({
  icon: Icon,
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      {illustration}
      {Icon ? (
        <View style={styles.iconCircle}>
          <Icon size={38} strokeWidth={1.6} color={colors.accent} />
        </View>
      ) : null}
      <Text variant="metric" role="heading" isCentered>
        {title}
      </Text>
      {message ? (
        <Text color="textMuted" isCentered style={styles.message}>
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xl,
  },
  iconCircle: {
    width: 96,
    height: 96,
    borderRadius: 48,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    backgroundColor: colors.surfaceMuted,
  },
  message: { maxWidth: 320 },
  actions: { width: '100%', maxWidth: 280, gap: spacing.sm, marginTop: spacing.md },
}));
