import './src/services/native/cryptoPolyfill';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { NativeApp } from './NativeApp';

void preventAutoHideAsync();
registerRootComponent(NativeApp);
