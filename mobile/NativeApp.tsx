import { hide as hideLaunchScreen } from 'expo-splash-screen';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from './src/App';
import { createNativeServices } from './src/services/native/nativeServices';

const services = createNativeServices();

export function NativeApp() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} onReady={hideLaunchScreen} />
    </SafeAreaProvider>
  );
}
