import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { HasTabBarContext } from '@/components/ui';
import { HomeScreen } from '@/features/home/screens/HomeScreen';
import { RecordsScreen } from '@/features/records/screens/RecordsScreen';
import { SettingsScreen } from '@/features/settings/screens/SettingsScreen';
import { ToolsScreen } from '@/features/tools/screens/ToolsScreen';
import { WorkScreen } from '@/features/work/screens/WorkScreen';

import { TabBar } from './TabBar';
import type { TabRoutes } from './types';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  return (
    <HasTabBarContext value>
      <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
        <Tab.Screen name="Home" component={HomeScreen} />
        <Tab.Screen name="Tools" getComponent={() => ToolsScreen} />
        <Tab.Screen name="Records" getComponent={() => RecordsScreen} />
        <Tab.Screen name="Work" getComponent={() => WorkScreen} />
        <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
      </Tab.Navigator>
    </HasTabBarContext>
  );
}
