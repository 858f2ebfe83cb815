import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { Platform, ScrollView, type ScrollViewProps, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme/theme';
import { createThemedStyles } from '@/theme/use-theme';

interface ScreenProps {
  /** True for a route that is presented modally. On iOS it starts below the status bar. */
  isModal?: boolean;
  children: ReactNode;
}

/** Before iOS 26, a modal screen makes the area behind the status bar black in both themes. */
function hasBlackModalBackdrop(): boolean {
  return Platform.OS === 'ios' && Number.parseInt(Platform.Version, 10) < 26;
}

/** The root of every screen: background and top safe area. */
export function Screen({ isModal = false, children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const paddingTop = isModal && Platform.OS === 'ios' ? spacing.sm : insets.top;
  return (
    // Not collapsable: a form sheet resizes any scroll view that becomes its direct child.
    <View collapsable={false} style={[useStyles().screen, { paddingTop }]}>
      {isModal && hasBlackModalBackdrop() ? <StatusBar style="light" /> : null}
      {children}
    </View>
  );
}

/** The content style of a screen's scroll view or list: side margins and bottom safe area. */
export function useContentInsets(): { paddingHorizontal: number; paddingBottom: number } {
  return { paddingHorizontal: spacing.lg, paddingBottom: useSafeAreaInsets().bottom + spacing.xl };
}

export function ScreenScrollView({ contentContainerStyle, ...props }: ScrollViewProps): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[useStyles().content, useContentInsets(), contentContainerStyle]}
      {...props}
    />
  );
}

/** A row of buttons fixed below the scrolling content. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;
  return <View style={[useStyles().footer, { paddingBottom }]}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.xs },
  footer: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    backgroundColor: colors.background,
  },
}));
