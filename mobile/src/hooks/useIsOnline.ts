import { useSyncExternalStore } from 'react';

import { useServices } from './useRuntime';

export function useIsOnline(): boolean {
  const { network } = useServices();
  return useSyncExternalStore(network.subscribe, network.isConnected);
}
