import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';

import { DisplayNameScreen } from '../screens/account/DisplayNameScreen';
import { BlockEditorScreen } from '../screens/blockEditor/BlockEditorScreen';
import { ExportScreen } from '../screens/export/ExportScreen';
import { PdfPreviewScreen } from '../screens/export/PdfPreviewScreen';
import { ImageViewerScreen } from '../screens/imageViewer/ImageViewerScreen';
import { JoinScreen } from '../screens/join/JoinScreen';
import { MapPickerScreen } from '../screens/map/MapPickerScreen';
import { MapViewerScreen } from '../screens/map/MapViewerScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { ChangeCoverScreen } from '../screens/tripForms/ChangeCoverScreen';
import { DuplicateTripScreen } from '../screens/tripForms/DuplicateTripScreen';
import { EditDatesScreen } from '../screens/tripForms/EditDatesScreen';
import { EditDayScreen } from '../screens/tripForms/EditDayScreen';
import { NewTripScreen } from '../screens/tripForms/NewTripScreen';
import { RenameTripScreen } from '../screens/tripForms/RenameTripScreen';
import { useTheme } from '../theme';
import { MainNavigator } from './MainNavigator';
import { getSheetOptions } from './presentations';
import type { RootRoutes } from './routes';

// A JavaScript stack presents no native modal, so menus, dialogs and toasts stay above its sheets.
const Stack = createStackNavigator<RootRoutes>();

export function RootNavigator() {
  const { colors, scheme } = useTheme();
  const sheetOptions = getSheetOptions(colors, useReducedMotion());
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };

  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Main" component={MainNavigator} />
        <Stack.Group screenOptions={sheetOptions}>
          <Stack.Screen name="NewTrip" component={NewTripScreen} />
          <Stack.Screen name="BlockEditor" component={BlockEditorScreen} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="DisplayName" component={DisplayNameScreen} />
          <Stack.Screen name="Join" component={JoinScreen} />
          <Stack.Screen name="Export" component={ExportScreen} />
          <Stack.Screen name="RenameTrip" component={RenameTripScreen} />
          <Stack.Screen name="ChangeCover" component={ChangeCoverScreen} />
          <Stack.Screen name="EditDates" component={EditDatesScreen} />
          <Stack.Screen name="DuplicateTrip" component={DuplicateTripScreen} />
          <Stack.Screen name="EditDay" component={EditDayScreen} />
        </Stack.Group>
        {/* Full-screen views use vertical swipes themselves. */}
        <Stack.Group screenOptions={{ ...sheetOptions, gestureEnabled: false }}>
          <Stack.Screen name="ImageViewer" component={ImageViewerScreen} />
          <Stack.Screen name="MapPicker" component={MapPickerScreen} />
          <Stack.Screen name="MapViewer" component={MapViewerScreen} />
          <Stack.Screen name="PdfPreview" component={PdfPreviewScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
