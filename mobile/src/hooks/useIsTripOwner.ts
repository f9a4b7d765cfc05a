import { useTripSelector } from './useTripSelector';

/** Also true for a private trip. */
export function useIsTripOwner(tripId: string): boolean {
  const isEditor = useTripSelector(
    tripId,
    ({ trip, sync }) => trip.isShared && trip.ownerId !== sync.accountId,
  );
  return !isEditor;
}
