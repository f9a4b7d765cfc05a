import { useConfirm } from '../components/Dialog';
import { showRequestError } from '../components/RequestErrorNotice';
import { showToast } from '../components/Toast';
import { formatCount } from '../domain/formatting';
import { countUnsentChanges } from '../sync/server/sharedTrips';
import { leaveTrip } from '../sync/server/tripActions';
import { useRuntime } from './useRuntime';

/** Returns a function that asks for confirmation, and resolves to whether the user has left. */
export function useLeaveTrip(tripId: string): () => Promise<boolean> {
  const runtime = useRuntime();
  const confirm = useConfirm();

  return async () => {
    const document = runtime.tripStore.getDocument(tripId);
    if (!document) {
      return false;
    }
    const unsentCount = countUnsentChanges(document);
    const warning =
      unsentCount > 0 ? `${formatCount(unsentCount, 'unsynced change')} will be lost. ` : '';
    const isConfirmed = await confirm({
      title: `Leave “${document.trip.title}”?`,
      message: `${warning}The trip will be removed from your devices, and you'll need an invite to join again.`,
      confirmLabel: 'Leave trip',
    });
    if (!isConfirmed) {
      return false;
    }
    try {
      await leaveTrip(runtime, tripId);
    } catch (error) {
      showRequestError(error);
      return false;
    }
    showToast(`You left “${document.trip.title}”`);
    return true;
  };
}
