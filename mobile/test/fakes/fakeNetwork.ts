import { createStore } from 'zustand/vanilla';

export function createFakeNetwork() {
  const connection = createStore<boolean>(() => true);
  return {
    isConnected: connection.getState,
    subscribe: connection.subscribe,
    setConnected: (isConnected: boolean) => connection.setState(isConnected),
  };
}
