import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { RouteName, RouteParams, TabParams } from '@/hooks/navigation';
import { ignoreStaleActions } from './ignoreStaleActions';
import { ScreenLayout } from './ScreenLayout';
import { SCREENS } from './screens';
import { SidebarLayout } from './NavigationSidebar';
import { TabBar } from './TabBar';
import { TABS } from './tabs';
import { useAppEvents } from './useAppEvents';

const Stack = createNativeStackNavigator<RouteParams>();
const BottomTabs = createBottomTabNavigator<TabParams>();

/** The first route of the stack, so it stays mounted for as long as the app runs. */
function TabNavigator(): ReactElement {
  useAppEvents();
  return (
    <BottomTabs.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {TABS.map(({ name, component }) => (
        <BottomTabs.Screen key={name} name={name} component={component} />
      ))}
    </BottomTabs.Navigator>
  );
}

export function RootNavigator(): ReactElement {
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <Stack.Navigator
      UNSTABLE_router={ignoreStaleActions}
      // From iOS 26 a swipe anywhere goes back by default, which would take drags from sliders and pages.
      screenOptions={{ headerShown: false, animation, fullScreenGestureEnabled: false }}
      layout={({ state, children }) => <SidebarLayout state={state}>{children}</SidebarLayout>}
      screenLayout={({ route, children }) => <ScreenLayout route={route}>{children}</ScreenLayout>}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {Object.entries(SCREENS).map(([name, component]) => (
        <Stack.Screen key={name} name={name as RouteName} component={component as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}
