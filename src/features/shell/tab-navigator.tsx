import { Tabs } from 'expo-router/js-tabs';
import { memo, type ReactNode } from 'react';

import { TabBar, TABS } from './tab-bar';

export const TabNavigator = memo(function TabNavigator(): ReactNode {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ routeName, title }) => (
        <Tabs.Screen key={routeName} name={routeName} options={{ title }} />
      ))}
    </Tabs>
  );
});
