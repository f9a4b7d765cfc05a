import type { StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '../services/keyValueStorage';
import { loadPersistedStore } from './persistedStore';

export type Appearance = 'system' | 'light' | 'dark';

interface Preferences {
  appearance: Appearance;
}

export type PreferenceStore = StoreApi<Preferences>;

export function loadPreferenceStore(storage: KeyValueStorage): Promise<PreferenceStore> {
  return loadPersistedStore<Preferences>(storage, 'preferences', { appearance: 'system' });
}
