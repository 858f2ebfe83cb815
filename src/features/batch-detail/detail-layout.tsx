import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TopBar } from '@/components/headers';
import { useContentInsets } from '@/components/screen';
import { spacing } from '@/theme/theme';
import { createThemedStyles } from '@/theme/use-theme';

const COLLAPSE_OFFSET = 48;

interface DetailLayoutProps {
  title: string;
  actions: ReactNode;
  /** Drawn edge to edge, beneath the status bar and the top bar. */
  header: ReactNode;
  children: ReactNode;
}

/** The top bar floats over the header, and gains a background and the title on scroll. */
export function DetailLayout({ title, actions, header, children }: DetailLayoutProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const contentInsets = useContentInsets();
  const [isCollapsed, setIsCollapsed] = useState(false);
  return (
    <View style={styles.screen}>
      <View style={[styles.bar, isCollapsed && styles.collapsedBar, { paddingTop: insets.top }]}>
        <TopBar title={isCollapsed ? title : undefined} trailing={actions} />
      </View>
      <ScrollView
        scrollEventThrottle={32}
        onScroll={(event) => setIsCollapsed(event.nativeEvent.contentOffset.y > COLLAPSE_OFFSET)}
      >
        {header}
        <View style={[styles.content, contentInsets]}>{children}</View>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  bar: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  collapsedBar: {
    backgroundColor: colors.background,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  content: { gap: spacing.md },
}));
