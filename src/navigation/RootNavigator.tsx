import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';

import { stackScreens } from './screens';
import { TabNavigator } from './TabNavigator';
import type { RootRoutes } from './types';

const Stack = createNativeStackNavigator<RootRoutes>();
// From iOS 26 a swipe anywhere goes back, which would take over drawing, signing and sliders.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function RootNavigator(): ReactElement {
  const screenEntries = Object.entries(stackScreens) as [keyof RootRoutes, () => ComponentType][];
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {screenEntries.map(([name, getComponent]) => (
        <Stack.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Stack.Navigator>
  );
}
