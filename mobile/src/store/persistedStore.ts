import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '../services/keyValueStorage';

/**
 * Loads a store that saves itself under `key`. An unreadable value gives `defaults`, so this
 * suits settings and logs, not what a user wrote.
 */
export async function loadPersistedStore<State extends object>(
  storage: KeyValueStorage,
  key: string,
  defaults: State,
): Promise<StoreApi<State>> {
  const store = createStore<State>()(
    persist(() => defaults, {
      name: key,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
  await store.persist.rehydrate();
  return store;
}
