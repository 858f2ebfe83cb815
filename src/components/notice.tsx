import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius, spacing } from '@/theme/theme';
import { createThemedStyles, useTheme } from '@/theme/use-theme';

import { Button } from './button';
import { Text } from './text';

const TONES = {
  info: { icon: Info, color: 'accent' },
  success: { icon: CircleCheck, color: 'success' },
  warning: { icon: TriangleAlert, color: 'star' },
  error: { icon: CircleAlert, color: 'danger' },
} as const;

interface NoticeProps {
  tone?: keyof typeof TONES;
  icon?: LucideIcon;
  /** Displayed in bold above the message. */
  title?: string;
  action?: { label: string; onPress: () => void };
  children?: string;
}

/** An inline message. The 'error' tone is announced by screen readers. */
export function Notice({ tone = 'info', icon, title, action, children }: NoticeProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const Icon = icon ?? TONES[tone].icon;
  return (
    <View style={styles.notice}>
      <Icon size={19} color={colors[TONES[tone].color]} />
      <View style={styles.body}>
        <View
          accessible
          role={tone === 'error' ? 'alert' : undefined}
          aria-live={tone === 'error' ? 'assertive' : undefined}
        >
          {title ? (
            <Text variant="secondary" isBold>
              {title}
            </Text>
          ) : null}
          {children ? <Text variant="secondary">{children}</Text> : null}
        </View>
        {action ? <Button variant="link" isCompact style={styles.action} {...action} /> : null}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  notice: {
    flexDirection: 'row',
    gap: 10,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
  body: { flex: 1 },
  action: {
    alignSelf: 'flex-start',
    paddingVertical: spacing.md,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
}));
