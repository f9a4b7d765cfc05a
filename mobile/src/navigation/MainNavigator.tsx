import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { MainRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<MainRoutes>();

export function MainNavigator() {
  return (
    // Swipe-back starts at the edge only, so that it does not compete with drags and maps.
    <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
    </Stack.Navigator>
  );
}
