import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { TripDocument } from '../domain/tripDocument';
import { useRuntime } from './useRuntime';

/**
 * Selects a part of a trip, and re-renders only when that part changes by shallow comparison.
 * Returns `undefined` once the trip has left this device.
 */
export function useTripSelector<Selection>(
  tripId: string,
  selector: (document: TripDocument) => Selection,
): Selection | undefined {
  return useStore(
    useRuntime().tripStore.state,
    useShallow(({ documents }) => documents[tripId] && selector(documents[tripId])),
  );
}
