import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

import type { NetworkMonitor } from '../networkMonitor';

export function createNetworkMonitor(): NetworkMonitor {
  // The reachability check would poll a Google server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const connection = createStore<boolean>(() => true);
  // `isConnected` is null while the state is unknown, and a request is then worth trying.
  NetInfo.addEventListener(state => connection.setState(state.isConnected !== false));
  return { isConnected: connection.getState, subscribe: connection.subscribe };
}
