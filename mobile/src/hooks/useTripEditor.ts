import { useCallback } from 'react';

import { showToast } from '../components/Toast';
import type { TripEdit } from '../domain/edits/edit';
import { LimitError } from '../domain/limits';
import type { RecordChanges } from '../domain/tripDocument';
import { useRuntime } from './useRuntime';

/**
 * Returns a function that applies an edit and returns the changed records. If the edit is
 * refused, the function shows the reason and returns `null`.
 */
export function useTripEditor(tripId: string): (edit: TripEdit) => RecordChanges | null {
  const { tripStore } = useRuntime();
  return useCallback(
    edit => {
      if (!tripStore.getDocument(tripId)) {
        showToast('This trip is no longer on this device');
        return null;
      }
      try {
        return tripStore.editTrip(tripId, edit);
      } catch (error) {
        if (error instanceof LimitError) {
          showToast(error.message);
          return null;
        }
        throw error;
      }
    },
    [tripStore, tripId],
  );
}
