import { useStore } from 'zustand';

import { useNow } from '../../hooks/useNow';
import { useRuntime } from '../../hooks/useRuntime';
import type { CloudState } from '../../sync/icloud/cloudStatus';
import { describeLastSync } from './describeLastSync';

export function useCloudState(): CloudState & { lastSyncText: string } {
  const { cloudSync, formatter } = useRuntime();
  const state = useStore(cloudSync.state);
  const now = useNow();
  return { ...state, lastSyncText: describeLastSync(state.lastSyncedAt, now, formatter) };
}
