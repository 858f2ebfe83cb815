import { Tabs } from 'expo-router/js-tabs';
import Beer from 'lucide-react-native/icons/beer';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Settings from 'lucide-react-native/icons/settings';
import { memo, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/text';
import { useTheme } from '@/theme/use-theme';

const TABS = [
  { name: 'index', title: 'Batches', Icon: Beer },
  { name: 'calendar', title: 'Calendar', Icon: CalendarDays },
  { name: 'stats', title: 'Stats', Icon: ChartColumn },
  { name: 'settings', title: 'Settings', Icon: Settings },
];

const TAB_BAR_HEIGHT = 58;

export const TabNavigator = memo(function TabNavigator(): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2 },
      }}
    >
      {TABS.map(({ name, title, Icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarLabel: ({ focused }) => (
              <Text
                variant="caption"
                color={focused ? 'accent' : 'textMuted'}
                isBold={focused}
                maxFontSizeMultiplier={1.15}
              >
                {title}
              </Text>
            ),
            tabBarIcon: ({ focused }) => (
              <Icon size={23} color={focused ? colors.accent : colors.textMuted} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
});
