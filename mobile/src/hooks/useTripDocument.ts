import { useStore } from 'zustand';

import type { TripDocument } from '../domain/tripDocument';
import { useRuntime } from './useRuntime';

/** Returns `undefined` once the trip has left this device. Re-renders on each change of the trip. */
export function useTripDocument(tripId: string): TripDocument | undefined {
  return useStore(useRuntime().tripStore.state, state => state.documents[tripId]);
}
