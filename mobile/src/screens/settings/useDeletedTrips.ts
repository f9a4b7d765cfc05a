import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { compareTimestamps } from '../../domain/timestamps';
import type { TripDocument } from '../../domain/tripDocument';
import { useRuntime } from '../../hooks/useRuntime';

/** Lists the trips in Recently deleted, latest deletion first. */
export function useDeletedTrips(): TripDocument[] {
  return useStore(
    useRuntime().tripStore.state,
    useShallow(({ documents }) =>
      Object.values(documents)
        .filter(({ trip }) => trip.deletedAt !== null)
        .sort((left, right) =>
          compareTimestamps(right.trip.deletionUpdatedAt, left.trip.deletionUpdatedAt),
        ),
    ),
  );
}
