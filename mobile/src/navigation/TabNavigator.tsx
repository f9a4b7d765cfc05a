import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TripsScreen } from '../screens/trips/TripsScreen';
import { FloatingTabBar } from './FloatingTabBar';
import type { TabRoutes } from './routes';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => <FloatingTabBar {...props} />}>
      <Tabs.Screen name="Trips" component={TripsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
