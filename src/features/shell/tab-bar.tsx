import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Beer from 'lucide-react-native/icons/beer';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Settings from 'lucide-react-native/icons/settings';
import { memo, type ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { createThemedStyles, useTheme } from '@/theme/use-theme';

interface Tab {
  routeName: string;
  title: string;
  icon: LucideIcon;
}

export const TABS: readonly Tab[] = [
  { routeName: 'index', title: 'Batches', icon: Beer },
  { routeName: 'calendar', title: 'Calendar', icon: CalendarDays },
  { routeName: 'stats', title: 'Stats', icon: ChartColumn },
  { routeName: 'settings', title: 'Settings', icon: Settings },
];

/** iOS has no accessibility trait for a tab; its own tab bars are made of buttons. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const TabContent = memo(function TabContent({
  tab,
  isSelected,
}: {
  tab: Tab;
  isSelected: boolean;
}): ReactNode {
  const { colors } = useTheme();
  const color = isSelected ? 'accent' : 'textMuted';
  return (
    <>
      <tab.icon size={23} color={colors[color]} />
      <Text variant="caption" color={color} isBold={isSelected} maxFontSizeMultiplier={1.15}>
        {tab.title}
      </Text>
    </>
  );
});

/** Replaces the router's tab bar, which renders eight icons twice on every navigation in the app. */
export function TabBar({ state, emitter, navigateToTab, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const selectedRoute = state.routes[state.index];

  function selectTab({ routeName }: Tab): void {
    const route = state.routes.find(({ name }) => name === routeName);
    if (!route) return;
    // `useScrollToTop` listens for this event.
    emitter.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (route !== selectedRoute) navigateToTab(route.key);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map((tab) => {
        const isSelected = tab.routeName === selectedRoute?.name;
        return (
          <Touchable
            key={tab.routeName}
            role={TAB_ROLE}
            aria-label={tab.title}
            aria-selected={isSelected}
            onPress={() => selectTab(tab)}
            style={styles.tab}
          >
            <TabContent tab={tab} isSelected={isSelected} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, minHeight: 56, alignItems: 'center', justifyContent: 'center', gap: 2 },
}));
