import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement, ReactNode } from 'react';

import { HoursScreen } from '@/modules/hours/screens/HoursScreen';
import { TodayScreen } from '@/modules/today/screens/TodayScreen';
import { WeekScreen } from '@/modules/week/screens/WeekScreen';

import { BackgroundTab } from './BackgroundTab';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

function renderBackgroundTab({ children }: { children: ReactNode }): ReactElement {
  return <BackgroundTab>{children}</BackgroundTab>;
}

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Group screenOptions={{ lazy: false }} screenLayout={renderBackgroundTab}>
        <Tabs.Screen name="Week" component={WeekScreen} />
        <Tabs.Screen name="Hours" component={HoursScreen} />
      </Tabs.Group>
    </Tabs.Navigator>
  );
}
