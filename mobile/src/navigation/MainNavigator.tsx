import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { CloudSyncScreen } from '../screens/cloudSync/CloudSyncScreen';
import { DayDetailScreen } from '../screens/dayDetail/DayDetailScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { CrashLogScreen } from '../screens/settings/CrashLogScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { RecentlyDeletedScreen } from '../screens/settings/RecentlyDeletedScreen';
import { ShareScreen } from '../screens/share/ShareScreen';
import { TripDetailScreen } from '../screens/tripDetail/TripDetailScreen';
import { useInviteLinks, useResumeSignIn } from './linking';
import type { MainRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<MainRoutes>();

export function MainNavigator() {
  useResumeSignIn();
  useInviteLinks();

  return (
    // Swipe-back starts at the edge only, so that it does not compete with drags and maps.
    <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="TripDetail" component={TripDetailScreen} />
      <Stack.Screen name="DayDetail" component={DayDetailScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="CrashLog" component={CrashLogScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="CloudSync" component={CloudSyncScreen} />
      <Stack.Screen name="Share" component={ShareScreen} />
    </Stack.Navigator>
  );
}
