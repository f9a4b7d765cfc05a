import { useStore } from 'zustand';

import { useRuntime } from './useRuntime';

/** Also true for a private trip. */
export function useIsTripOwner(tripId: string): boolean {
  return useStore(useRuntime().tripStore.state, ({ documents }) => {
    const document = documents[tripId];
    return !document?.trip.isShared || document.trip.ownerId === document.sync.accountId;
  });
}
