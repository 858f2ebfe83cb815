import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '@/theme/theme';

import { IconButton } from './icon-button';
import { goBack } from './navigation';
import { Text } from './text';

/** The large title of a tab. `children` are its actions. */
export function TabHeader({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  return (
    <View style={[styles.bar, styles.tabBar]}>
      <Text variant="largeTitle" role="heading" style={styles.largeTitle}>
        {title}
      </Text>
      {children}
    </View>
  );
}

interface TopBarProps {
  title?: string;
  /** Defaults to a Back button. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The bar of a pushed screen or a sheet. */
export function TopBar({
  title,
  leading = <IconButton icon={ChevronLeft} label="Back" onPress={goBack} />,
  trailing,
}: TopBarProps): ReactNode {
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        <View style={styles.actions}>{leading}</View>
      </View>
      {title ? (
        <Text
          variant="title"
          role="heading"
          isCentered
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {title}
        </Text>
      ) : null}
      <View style={styles.side}>
        <View style={[styles.actions, styles.trailingActions]}>{trailing}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: MIN_TOUCH_SIZE + spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  tabBar: { flexWrap: 'wrap' },
  largeTitle: { flexGrow: 1 },
  // Sides never shrink, so a long title is truncated instead of covering an action.
  side: { flexGrow: 1 },
  trailingActions: { justifyContent: 'flex-end' },
  actions: { minWidth: 56, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flexShrink: 1 },
});
